import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '../text/Icon';
import { Text } from '../text/Text';
import type { Tone } from '../theme/theme';

export function Notice({
  icon,
  tone = 'trust',
  title,
  text,
  children,
}: PropsWithChildren<{ icon: IconName; tone?: Tone; title?: string; text?: string }>): ReactNode {
  return (
    <View className="flex-row items-center gap-3 rounded-card bg-tint px-4 py-3">
      <Icon name={icon} tone={tone} />
      <View className="flex-1 gap-0.5">
        {title ? (
          <Text variant="label" tone={tone}>
            {title}
          </Text>
        ) : null}
        {text ? <Text variant="caption">{text}</Text> : null}
        {children}
      </View>
    </View>
  );
}
