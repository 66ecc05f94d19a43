import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Loaded, Screen, Skeleton } from '../../../components';
import { usePublicProfile } from '../../../services/discover/profile';
import { useAppNavigation, type ScreenProps } from '../../navigation';
import { ActPresentation } from './ActPresentation';

export function ActProfileScreen({ route }: ScreenProps<'ActProfile'>): ReactNode {
  const { t } = useTranslation('discover');
  const navigation = useAppNavigation();
  const { actId, eventId } = route.params;
  const profile = usePublicProfile(actId);
  if (profile.data) return <ActPresentation key={actId} act={profile.data} eventId={eventId} />;

  const gone = (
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
    <Screen>
      <Loaded
        source={profile}
        skeleton={<Skeleton heights={[220, 56, 72, 76, 140]} />}
        empty={gone}
      >
        {() => null}
      </Loaded>
    </Screen>
  );
}
