import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow } from '../../../components';
import { useAppNavigation } from '../../navigation';
import { EarningsRow } from './EarningsRow';

export function PromoterMenu(): ReactNode {
  const { t } = useTranslation('account');
  const { navigate } = useAppNavigation();
  return (
    <ListGroup title={t('menu.promoter')}>
      <ListRow
        icon="view-dashboard"
        title={t('menu.dashboard')}
        onPress={() => navigate('PromoterDashboard')}
      />
      <ListRow
        icon="calendar-plus"
        title={t('menu.newEvent')}
        onPress={() => navigate('EventEditor')}
      />
      <EarningsRow />
    </ListGroup>
  );
}
