import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, KeyboardAvoidingView, Modal, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../button/IconButton';
import { ToastHost } from '../feedback/ToastHost';
import { Text } from '../text/Text';
import { useTheme } from '../theme/theme';
import { FormScrollView } from './FormScrollView';
import { SlideIn } from './SlideIn';
import { useIsScreenFocused } from './useIsScreenFocused';

interface Props extends PropsWithChildren {
  title: string;
  isOpen: boolean;
  onClose(): void;
  footer?: ReactNode;
}

const BOTTOM_PADDING = 16;

function OpenSheet({ title, onClose, footer, children }: Omit<Props, 'isOpen'>): ReactNode {
  const { t } = useTranslation();
  const { variables } = useTheme();
  const insets = useSafeAreaInsets();
  const bottomInset = Math.max(0, insets.bottom - BOTTOM_PADDING);
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    // KeyboardAvoidingView ignores a keyboard that opened before it mounted.
    Keyboard.dismiss();
    // Waits a frame, so that iOS first dismisses a sibling that the same tap closed.
    const frame = requestAnimationFrame(() => setIsReady(true));
    return () => cancelAnimationFrame(frame);
  }, []);

  if (!isReady) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <View className="flex-1 bg-scrim" style={variables} onAccessibilityEscape={onClose}>
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-bottomInset}
          style={{ flex: 1, paddingTop: insets.top }}
        >
          <SlideIn>
            <View className="flex-1 justify-end md:justify-center">
              <Pressable aria-hidden tabIndex={-1} className="absolute inset-0" onPress={onClose} />
              <View
                className="max-h-[92%] w-full max-w-column self-center rounded-t-3xl bg-canvas md:rounded-3xl"
                style={{ paddingBottom: BOTTOM_PADDING + bottomInset }}
              >
                <View className="flex-row items-center gap-2 pb-1 pl-4 pr-2 pt-3">
                  <Text variant="section" maxFontSizeMultiplier={1.5} className="flex-1">
                    {title}
                  </Text>
                  <IconButton icon="close" label={t('close')} onPress={onClose} />
                </View>
                <FormScrollView contentContainerClassName="gap-3 px-4 py-1">
                  {children}
                </FormScrollView>
                {footer && <View className="gap-2 px-4 pt-3">{footer}</View>}
              </View>
            </View>
          </SlideIn>
        </KeyboardAvoidingView>
        <ToastHost />
      </View>
    </Modal>
  );
}

/** Render a second sheet among the first's children: iOS presents no modal over a sibling. */
export function Sheet({ isOpen, ...props }: Props): ReactNode {
  // A modal would also cover a screen that a link or a push opens over its own.
  const isScreenFocused = useIsScreenFocused();
  return isOpen && isScreenFocused && <OpenSheet {...props} />;
}
