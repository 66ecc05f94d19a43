import type { Booking, BookingActor } from '@footlight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Icon, Text, type IconName, type Tone } from '../../components';
import { useTimeline, type TimelineRow } from './useTimeline';

const MARKS: Record<TimelineRow['mark'], { name: IconName; tone: Tone }> = {
  done: { name: 'check-circle', tone: 'good' },
  stopped: { name: 'close-circle', tone: 'muted' },
  flagged: { name: 'alert-circle', tone: 'warn' },
  current: { name: 'radiobox-marked', tone: 'accent-ink' },
  ahead: { name: 'radiobox-blank', tone: 'muted' },
};

export function Timeline({
  booking,
  viewer,
  now,
}: {
  booking: Booking;
  viewer: BookingActor;
  now: Date;
}): ReactNode {
  const { t } = useTranslation('bookings');
  const rows = useTimeline(booking, viewer, now);
  return (
    <Card role="list" aria-label={t('timeline.label')}>
      {rows.map(({ mark, title, when }) => (
        <View key={title} role="listitem" className="min-h-[26px] flex-row items-center gap-3">
          <Icon {...MARKS[mark]} />
          <Text variant="strong" tone={mark === 'ahead' ? 'muted' : 'ink'} className="flex-1">
            {title}
          </Text>
          <Text variant="caption" className="max-w-[40%] text-right">
            {when}
          </Text>
        </View>
      ))}
    </Card>
  );
}
