import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable, View } from 'react-native';
import { useIsOnline } from '../../provider/online';
import { Icon, type IconName } from '../text/Icon';
import { Text } from '../text/Text';
import { useTheme } from '../theme/theme';

const LOOKS = {
  main: { box: 'bg-accent active:bg-accent-pressed', tone: 'white' },
  quiet: { box: 'bg-tint active:opacity-60', tone: 'ink' },
  danger: { box: 'bg-tint active:opacity-60', tone: 'accent-ink' },
  link: { box: 'bg-transparent active:opacity-60', tone: 'accent-ink' },
} as const;

interface Props {
  label: string;
  onPress(): void;
  look?: keyof typeof LOOKS;
  icon?: IconName;
  isBusy?: boolean;
  /** True, or better the reason, which is shown under the button. */
  disabled?: boolean | string;
  /** Disables it offline, with the reason. */
  needsNetwork?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  look = 'main',
  icon,
  isBusy = false,
  disabled = false,
  needsNetwork,
  className = '',
}: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const blocked = needsNetwork && !isOnline ? t('offline.action') : disabled;
  const tone = blocked ? 'muted' : LOOKS[look].tone;
  const { box } = LOOKS[blocked && look === 'main' ? 'quiet' : look];
  return (
    <View className={`gap-1.5 ${className}`}>
      <Pressable
        role="button"
        aria-label={label}
        aria-busy={isBusy}
        disabled={Boolean(blocked) || isBusy}
        onPress={() => onPress()}
        className={`min-h-[50px] flex-row items-center justify-center gap-2 rounded-control px-4 py-2 ${box}`}
      >
        {isBusy ? (
          <ActivityIndicator aria-hidden color={colors[tone]} />
        ) : (
          icon && <Icon name={icon} size={20} tone={tone} />
        )}
        <Text
          variant="strong"
          tone={tone}
          className="shrink text-center"
          style={{ fontSize: 16, fontFamily: 'InterBold' }}
        >
          {label}
        </Text>
      </Pressable>
      {typeof blocked === 'string' && blocked !== '' && (
        <Text variant="caption" className="text-center">
          {blocked}
        </Text>
      )}
    </View>
  );
}
