import type { Obligation } from '@footlight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow } from '../../../components';
import { useAccount } from '../../../provider/account';
import { useAppNavigation } from '../../navigation';

/** What deletion waits for, each leading to the screen where it can be settled. */
export function ObligationList({ obligations }: { obligations: Obligation[] }): ReactNode {
  const { t } = useTranslation('account');
  const { navigate } = useAppNavigation();
  const { roles } = useAccount();
  const isPayee = roles.includes('entertainer') || roles.includes('promoter');
  const screens = {
    openBookings: 'Bookings',
    disputeWindow: 'Bookings',
    liveEvents: 'PromoterDashboard',
    unsentMoney: isPayee ? 'Earnings' : 'PaymentHistory',
    upcomingTickets: 'MyTickets',
  } as const;
  return (
    <ListGroup title={t('deletion.waiting')}>
      {obligations.map((obligation) => (
        <ListRow
          key={obligation}
          icon="timer-sand"
          tone="warn"
          title={t(`deletion.obligations.${obligation}`)}
          subtitle={t(`errors.${obligation}`)}
          onPress={() => navigate(screens[obligation])}
        />
      ))}
    </ListGroup>
  );
}
