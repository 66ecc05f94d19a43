import type { ChatPartner } from '@footlight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, ListGroup, ListRow } from '../../components';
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

export function PinnedAct({ act }: { act: ChatPartner }): ReactNode {
  const { t } = useTranslation('chat');
  const navigation = useAppNavigation();
  return (
    <ListGroup>
      <ListRow
        leading={<Avatar name={act.name} mediaKey={act.pictureKey} size={32} />}
        title={t('viewAct')}
        onPress={() => navigation.navigate('ActProfile', { actId: act.id })}
      />
    </ListGroup>
  );
}
