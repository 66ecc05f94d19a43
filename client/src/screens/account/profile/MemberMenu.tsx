import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow } from '../../../components';
import { useAppNavigation } from '../../navigation';

export function MemberMenu(): ReactNode {
  const { t } = useTranslation(['account', 'payments']);
  const { navigate } = useAppNavigation();
  return (
    <ListGroup title={t('menu.member')}>
      <ListRow
        icon="calendar-check"
        title={t('menu.bookings')}
        onPress={() => navigate('Bookings', { side: 'customer' })}
      />
      <ListRow
        icon="ticket-confirmation"
        title={t('menu.tickets')}
        onPress={() => navigate('MyTickets')}
      />
      <ListRow icon="heart" title={t('menu.savedActs')} onPress={() => navigate('SavedActs')} />
      <ListRow
        icon="receipt-text"
        title={t('payments:history.title')}
        onPress={() => navigate('PaymentHistory')}
      />
      <ListRow
        icon="qrcode-scan"
        title={t('menu.doorShifts')}
        onPress={() => navigate('DoorShifts')}
      />
    </ListGroup>
  );
}
