import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '../theme/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export function Pill({
  label,
  tone = 'muted',
  icon,
}: {
  label: string;
  tone?: Tone;
  icon?: IconName;
}): ReactNode {
  return (
    <View className="flex-row">
      <View className="shrink flex-row items-center gap-1 rounded-full bg-tint px-2.5 py-1">
        {icon && <Icon name={icon} size={14} tone={tone} />}
        <Text variant="label" tone={tone} className="shrink">
          {label}
        </Text>
      </View>
    </View>
  );
}
