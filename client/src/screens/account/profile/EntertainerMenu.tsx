import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow } from '../../../components';
import { useNewRequestCount } from '../../../services/account/newRequests';
import { useAppNavigation } from '../../navigation';
import { EarningsRow } from './EarningsRow';

export function EntertainerMenu(): ReactNode {
  const { t } = useTranslation(['account', 'acts']);
  const { navigate } = useAppNavigation();
  const count = useNewRequestCount();
  return (
    <ListGroup title={t('menu.entertainer')}>
      <ListRow icon="view-dashboard" title={t('menu.studio')} onPress={() => navigate('Studio')} />
      <ListRow
        icon="inbox"
        title={t('menu.requests')}
        value={count > 0 ? t('menu.newRequests', { count }) : undefined}
        onPress={() => navigate('Bookings', { side: 'entertainer' })}
      />
      <ListRow
        icon="account-star"
        title={t('acts:profile.title')}
        onPress={() => navigate('StudioProfile')}
      />
      <ListRow
        icon="image-multiple"
        title={t('menu.media')}
        onPress={() => navigate('StudioMedia')}
      />
      <ListRow icon="tag" title={t('menu.services')} onPress={() => navigate('StudioServices')} />
      <ListRow
        icon="clock-outline"
        title={t('menu.availability')}
        onPress={() => navigate('StudioAvailability')}
      />
      <ListRow
        icon="playlist-star"
        title={t('menu.invitations')}
        onPress={() => navigate('LineupInvitations')}
      />
      <EarningsRow />
    </ListGroup>
  );
}
