import { after, DAY, dayIn, minuteIn, type CalendarEntry } from '@footlight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Icon, Picture, Tappable, Text } from '../../components';
import { useFormat } from '../../locales/format';
import { useAppNavigation } from '../navigation';
import { KindLabel } from './KindLabel';

export function EntryCard({ entry }: { entry: CalendarEntry }): ReactNode {
  const { t } = useTranslation('calendar');
  const format = useFormat();
  const { navigate } = useAppNavigation();
  const { kind, opens, startAt, endAt, timeZone } = entry;
  const isBlocked = kind === 'blocked';
  const open = {
    bookings: () => navigate('BookingDetail', { bookingId: opens.id }),
    tickets: () => navigate('EventTickets', { eventId: opens.id }),
    events: () => navigate('EventDetail', { eventId: opens.id }),
    availability: () => navigate('StudioBlockedDates'),
  }[opens.kind];
  const hours =
    endAt < after(startAt, DAY)
      ? `${format.clock(minuteIn(startAt, timeZone))} – ${format.time(endAt, timeZone)}`
      : format.span(entry, timeZone);
  const lastDay = dayIn(after(endAt, -1), timeZone);
  const blockedDays =
    lastDay === entry.day ? t('allDay') : t('until', { day: format.day(lastDay) });
  const label = kind === 'ticket' ? t('tickets', { count: entry.ticketCount }) : t(`kinds.${kind}`);
  return (
    <Tappable onPress={open}>
      <Card isFlush className="flex-row items-center gap-3 p-3">
        {isBlocked ? (
          <View className="h-16 w-16 items-center justify-center rounded-control bg-tint">
            <Icon name="calendar-remove" size={28} />
          </View>
        ) : (
          <Picture mediaKey={entry.pictureKey} className="h-20 w-16 rounded-control" />
        )}
        <View className="flex-1 gap-0.5">
          <KindLabel kind={kind} label={[label, entry.detail].filter(Boolean).join(' · ')} />
          <Text variant="card">
            {entry.title || t(isBlocked ? 'notAvailable' : `kinds.${kind}`)}
          </Text>
          <Text variant="caption" tone="ink">
            {isBlocked ? blockedDays : hours}
          </Text>
          {!isBlocked && (
            <Text variant="caption" numberOfLines={1}>
              {entry.place}
            </Text>
          )}
        </View>
        <Icon name="chevron-right" />
      </Card>
    </Tappable>
  );
}
