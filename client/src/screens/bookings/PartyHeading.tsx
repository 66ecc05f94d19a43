import type { Booking, BookingSide, BookingState } from '@footlight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, Text } from '../../components';
import { BookingStatePill } from './BookingStatePill';
import { usePartyName } from './usePartyName';

export interface PartyHeadingProps {
  booking: Booking;
  /** Whose name and picture to show. */
  party: BookingSide;
  state?: BookingState;
}

export function PartyHeading({ booking, party, state }: PartyHeadingProps): ReactNode {
  const { t } = useTranslation('bookings');
  const name = usePartyName()(booking, party);
  return (
    <View className="flex-row items-center gap-3">
      <Avatar
        name={name}
        mediaKey={party === 'entertainer' ? booking.actThumbKey : null}
        size={52}
      />
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <View className="shrink grow basis-[140px] gap-0.5">
          <Text variant="card">{name}</Text>
          <Text variant="caption">
            {booking.serviceTitle} · {t(`occasions.${booking.eventType}`)}
          </Text>
        </View>
        {state && <BookingStatePill state={state} />}
      </View>
    </View>
  );
}
