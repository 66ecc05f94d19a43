import { bookingStateAt, type ChatPartner } from '@footlight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, ListGroup, ListRow } from '../../components';
import { useFormat } from '../../locales/format';
import { useNow } from '../../provider/now';
import { useBooking } from '../../services/bookings/bookings';
import { BookingStatePill } from '../bookings/BookingStatePill';
import { useAppNavigation } from '../navigation';

export function PinnedBooking({ bookingId }: { bookingId: string }): ReactNode {
  const booking = useBooking(bookingId).data;
  const now = useNow();
  const format = useFormat();
  const navigation = useAppNavigation();
  if (!booking) return null;
  return (
    <ListGroup>
      <ListRow
        leading={<Avatar name={booking.stageName} mediaKey={booking.actThumbKey} size={40} />}
        trailing={<BookingStatePill state={bookingStateAt(booking, now)} />}
        title={booking.serviceTitle}
        subtitle={format.dateTime(booking.startAt, booking.timeZone)}
        onPress={() => navigation.navigate('BookingDetail', { bookingId })}
      />
    </ListGroup>
  );
}

export function PinnedAct({ act }: { act: ChatPartner }): ReactNode {
  const { t } = useTranslation('chat');
  const navigation = useAppNavigation();
  return (
    <ListGroup>
      <ListRow
        leading={<Avatar name={act.name} mediaKey={act.pictureKey} size={40} />}
        title={t('viewAct')}
        onPress={() => navigation.navigate('ActProfile', { actId: act.id })}
      />
    </ListGroup>
  );
}
