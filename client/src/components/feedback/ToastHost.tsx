import { useEffect, type ReactNode } from 'react';
import { Platform, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { Icon, type IconName } from '../text/Icon';
import { Text } from '../text/Text';
import { useTheme, type Tone } from '../theme/theme';
import { restoreToast } from './toast';
import { useAnnouncement } from './useAnnouncement';

function ToastCard({
  tone,
  icon,
  text1,
  text2,
  isVisible,
  props,
}: ToastConfigParams<{ onPress?(): void }> & { tone: Tone; icon: IconName }): ReactNode {
  const { colors } = useTheme();
  useAnnouncement(isVisible ? text1 : null);
  if (!isVisible) return null;
  const open = (): void => {
    Toast.hide();
    props.onPress?.();
  };
  return (
    <Pressable
      role="alert"
      onPress={open}
      className="w-[92%] max-w-[520px] flex-row items-center gap-3 rounded-control border-l-[6px] bg-surface p-3.5"
      style={{ borderLeftColor: colors[tone], boxShadow: '0 6px 20px rgba(12, 12, 16, 0.28)' }}
    >
      <Icon name={icon} tone={tone} />
      <View className="flex-1">
        <Text variant="strong">{text1}</Text>
        {text2 ? <Text variant="caption">{text2}</Text> : null}
      </View>
    </Pressable>
  );
}

const CONFIG: ToastConfig = {
  success: (params) => <ToastCard {...params} tone="good" icon="check-circle" />,
  info: (params) => <ToastCard {...params} tone="trust" icon="bell" />,
  error: (params) => <ToastCard {...params} tone="accent-ink" icon="alert-circle" />,
};

// A browser drops a click on Back if the toast slides across it before the button is released.
const ANIMATION = Platform.select({ web: { type: 'timing', duration: 0 } as const });

/** Toasts appear in the host that mounted last. A modal covers the app's, so it needs its own. */
export function ToastHost(): ReactNode {
  useEffect(() => () => restoreToast(), []);
  return (
    <Toast config={CONFIG} animationConfig={ANIMATION} topOffset={useSafeAreaInsets().top + 60} />
  );
}
