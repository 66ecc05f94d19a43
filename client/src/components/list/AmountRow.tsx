import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../text/Text';
import type { Tone } from '../theme/theme';

export function AmountRow({
  label,
  amount,
  isTotal,
  tone,
}: {
  label: string;
  amount: string;
  isTotal?: boolean;
  tone?: Tone;
}): ReactNode {
  const variant = isTotal ? 'card' : 'body';
  return (
    <View
      accessible
      role="group"
      aria-label={`${label} ${amount}`}
      className="flex-row justify-between gap-3"
    >
      <Text variant={variant} className="flex-1">
        {label}
      </Text>
      <Text variant={variant} tone={tone} tabular>
        {amount}
      </Text>
    </View>
  );
}
