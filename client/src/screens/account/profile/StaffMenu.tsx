import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow } from '../../../components';
import { useQueueCounts } from '../../../services/admin/queues';
import { useAppNavigation } from '../../navigation';

export function StaffMenu(): ReactNode {
  const { t } = useTranslation(['account', 'admin']);
  const { navigate } = useAppNavigation();
  const count = useQueueCounts(useIsFocused()).data?.support;
  return (
    <ListGroup title={t('menu.staff')}>
      <ListRow
        icon="forum"
        title={t('admin:sections.support')}
        value={count ? t('admin:waitingCount', { count }) : undefined}
        onPress={() => navigate('SupportInbox')}
      />
      <ListRow
        icon="monitor-dashboard"
        title={t('admin:title')}
        onPress={() => navigate('Admin')}
      />
    </ListGroup>
  );
}
