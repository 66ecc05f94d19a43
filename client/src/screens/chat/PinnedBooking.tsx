import type { ReactNode } from 'react';
import { ListGroup, ListRow } from '../../components';
import { useFormat } from '../../locales/format';
import { usePinnedBooking } from '../../services/chat/conversations';
import { useAppNavigation } from '../navigation';

export function PinnedBooking({ bookingId }: { bookingId: string }): ReactNode {
  const booking = usePinnedBooking(bookingId);
  const format = useFormat();
  const navigation = useAppNavigation();
  if (!booking) return null;
  return (
    <ListGroup>
      <ListRow
        icon="pin"
        title={booking.serviceTitle}
        subtitle={format.dateTime(booking.startAt, booking.timeZone)}
        onPress={() => navigation.navigate('BookingDetail', { bookingId })}
      />
    </ListGroup>
  );
}
