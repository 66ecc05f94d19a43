import { bookingStateAt, getNetPayoutCents } from '@footlight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Divider, Icon, Tappable, Text, useTimeWords } from '../../components';
import { useFormat } from '../../locales/format';
import { useAppNavigation } from '../navigation';
import type { BookingViewProps } from './BookingViewProps';
import { nextTask } from './nextTask';
import { PartyHeading } from './PartyHeading';
import { OTHER_SIDE } from './usePartyName';

export function BookingCard({ booking, side, now }: BookingViewProps): ReactNode {
  const { t } = useTranslation('bookings');
  const format = useFormat();
  const { duration } = useTimeWords();
  const { navigate } = useAppNavigation();
  const task = nextTask(booking, side, now);
  const amountCents = side === 'customer' ? booking.totalCents : getNetPayoutCents(booking);
  return (
    <Tappable onPress={() => navigate('BookingDetail', { bookingId: booking.id })}>
      <Card>
        <PartyHeading
          booking={booking}
          party={OTHER_SIDE[side]}
          state={bookingStateAt(booking, now)}
        />
        <View className="flex-row gap-3">
          <Text className="flex-1">{format.span(booking, booking.timeZone)}</Text>
          <Text variant="strong" tabular>
            {format.money(amountCents, booking.currency)}
          </Text>
        </View>
        {task && (
          <>
            <Divider />
            <View className="flex-row items-center">
              <Text variant="strong" tone="accent-ink" className="flex-1">
                {t(`list.todo.${task}`, {
                  time: duration((booking.dueAt ?? now).getTime() - now.getTime()),
                })}
              </Text>
              <Icon name="chevron-right" tone="accent-ink" />
            </View>
          </>
        )}
      </Card>
    </Tappable>
  );
}
