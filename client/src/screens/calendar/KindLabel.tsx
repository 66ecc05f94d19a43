import type { CalendarKind } from '@footlight/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, Text, type IconName, type Tone } from '../../components';

export const KIND_LOOKS: Record<CalendarKind, { icon: IconName; tone: Tone }> = {
  booking: { icon: 'microphone-variant', tone: 'accent-ink' },
  ticket: { icon: 'ticket-confirmation', tone: 'trust' },
  performance: { icon: 'spotlight-beam', tone: 'good' },
  hosting: { icon: 'bullhorn', tone: 'warn' },
  blocked: { icon: 'cancel', tone: 'muted' },
};

export function KindLabel({ kind, label }: { kind: CalendarKind; label: string }): ReactNode {
  const { icon, tone } = KIND_LOOKS[kind];
  return (
    <View className="flex-row items-center gap-1">
      <Icon name={icon} tone={tone} size={15} />
      <Text variant="label" tone={tone} className="shrink">
        {label}
      </Text>
    </View>
  );
}
