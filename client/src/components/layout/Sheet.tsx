import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../button/IconButton';
import { Text } from '../text/Text';
import { useTheme } from '../theme/theme';

interface Props extends PropsWithChildren {
  title: string;
  isOpen: boolean;
  onClose(): void;
  footer?: ReactNode;
}

/** Covers toasts, so a sheet shows its errors itself. */
export function Sheet({ title, isOpen, onClose, footer, children }: Props): ReactNode {
  const { t } = useTranslation();
  const { variables } = useTheme();
  const insets = useSafeAreaInsets();
  if (!isOpen) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <View className="flex-1 justify-end bg-scrim md:justify-center" style={variables}>
          <Pressable aria-hidden tabIndex={-1} className="absolute inset-0" onPress={onClose} />
          <View
            className="max-h-[88%] w-full max-w-column self-center rounded-t-3xl bg-canvas md:rounded-3xl"
            style={{ paddingBottom: Math.max(insets.bottom, 16) }}
          >
            <View className="flex-row items-center gap-2 pb-1 pl-4 pr-2 pt-3">
              <Text variant="section" className="flex-1">
                {title}
              </Text>
              <IconButton icon="close" label={t('close')} onPress={onClose} />
            </View>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerClassName="gap-3 px-4 py-1"
            >
              {children}
            </ScrollView>
            {footer && <View className="gap-2 px-4 pt-3">{footer}</View>}
          </View>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}
