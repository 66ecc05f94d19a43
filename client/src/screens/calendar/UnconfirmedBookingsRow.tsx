import type { Booking, BookingSide } from '@footlight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow } from '../../components';
import { useAccount } from '../../provider/account';
import { useNow } from '../../provider/now';
import { useUnconfirmedBookings } from '../../services/bookings/bookings';
import { nextTask } from '../bookings/nextTask';
import { useAppNavigation } from '../navigation';

/** Links to the bookings that the calendar leaves out because they aren't paid yet. */
export function UnconfirmedBookingsRow(): ReactNode {
  const { t } = useTranslation('calendar', { keyPrefix: 'unconfirmed' });
  const { navigate } = useAppNavigation();
  const { id: uid } = useAccount();
  const now = useNow();
  const bookings = useUnconfirmedBookings().data ?? [];

  const getSide = ({ customerId }: Booking): BookingSide =>
    customerId === uid ? 'customer' : 'entertainer';
  const actionableBooking = bookings.find((each) => nextTask(each, getSide(each), now));
  const booking = actionableBooking ?? bookings[0];
  if (!booking) return null;

  const side = getSide(booking);
  return (
    <ListGroup>
      <ListRow
        icon="timer-sand"
        tone={actionableBooking ? 'accent-ink' : undefined}
        title={t(actionableBooking ? side : 'waiting')}
        subtitle={t('hint')}
        onPress={() =>
          bookings.length === 1
            ? navigate('BookingDetail', { bookingId: booking.id })
            : navigate('Bookings', { side })
        }
      />
    </ListGroup>
  );
}
