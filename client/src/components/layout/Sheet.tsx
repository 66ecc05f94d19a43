import { useDeferredValue, useEffect, type PropsWithChildren, type ReactNode } from 'react';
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

/** Render a second sheet among the first's children: iOS presents no modal over a sibling. */
export function Sheet({ title, isOpen, onClose, footer, children }: Props): ReactNode {
  const { t } = useTranslation();
  const { variables } = useTheme();
  const insets = useSafeAreaInsets();
  const bottomInset = Math.max(0, insets.bottom - BOTTOM_PADDING);
  // A modal would also cover a screen that a link or a push opens over its own.
  const shouldPresent = useIsScreenFocused() && isOpen;
  // Lags by one commit, so that a sibling that the same tap closes is dismissed first.
  const canPresent = useDeferredValue(shouldPresent, false);

  useEffect(() => {
    // KeyboardAvoidingView ignores a keyboard that opened before it mounted.
    if (shouldPresent) Keyboard.dismiss();
  }, [shouldPresent]);

  if (!shouldPresent || !canPresent) return null;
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
