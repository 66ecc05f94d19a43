import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Skeleton } from '../../../components';
import { LoadedScreen } from '../../../components/layout/LoadedScreen';
import { usePublicProfile } from '../../../services/discover/profile';
import { useAppNavigation, type ScreenProps } from '../../navigation';
import { ActPresentation } from './ActPresentation';

export function ActProfileScreen({ route }: ScreenProps<'ActProfile'>): ReactNode {
  const { t } = useTranslation('discover');
  const navigation = useAppNavigation();
  const { actId, ...requestParams } = route.params;
  const profile = usePublicProfile(actId);

  const notFound = (
    <EmptyState
      icon="account-off-outline"
      title={t('profile.goneTitle')}
      body={t('profile.goneBody')}
      action={{
        label: t('findActs'),
        onPress: () => navigation.popTo('Tabs', { screen: 'Discover' }),
      }}
    />
  );
  return (
    <LoadedScreen
      title=""
      source={profile}
      skeleton={<Skeleton heights={[220, 56, 72, 76, 140]} />}
      empty={notFound}
    >
      {(act) => <ActPresentation key={actId} act={act} {...requestParams} />}
    </LoadedScreen>
  );
}
