import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { ListGroup, ListRow } from '../../../components';
import { useAppNavigation } from '../../navigation';

export function StaffMenu(): ReactNode {
  const { t } = useTranslation('account');
  const { navigate } = useAppNavigation();
  return (
    <ListGroup title={t('menu.staff')}>
      <ListRow
        icon="forum"
        title={t('menu.supportInbox')}
        onPress={() => navigate('SupportInbox')}
      />
      {Platform.OS === 'web' && (
        <ListRow
          icon="monitor-dashboard"
          title={t('menu.console')}
          onPress={() => navigate('Admin')}
        />
      )}
    </ListGroup>
  );
}
