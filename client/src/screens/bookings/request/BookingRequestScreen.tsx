import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Loaded, Screen, Skeleton } from '../../../components';
import { useAccount } from '../../../provider/account';
import { useOffer } from '../../../services/bookings/offer';
import { useAppNavigation, type ScreenProps } from '../../navigation';
import { RequestSteps } from './RequestSteps';

export function BookingRequestScreen({ route }: ScreenProps<'BookingRequest'>): ReactNode {
  const { actId, eventId, ...preset } = route.params;
  const { t } = useTranslation('bookings');
  const navigation = useAppNavigation();
  const isOwnAct = useAccount().id === actId;
  const source = useOffer(actId, eventId);
  if (source.data?.services.length && !isOwnAct)
    return <RequestSteps key={actId} offer={source.data} preset={preset} />;

  const closed = (
    <EmptyState
      icon="calendar-remove"
      title={t('request.closed')}
      body={t(isOwnAct ? 'errors.ownAct' : 'errors.actUnavailable')}
      action={{
        label: t('list.findAct'),
        onPress: () => navigation.popTo('Tabs', { screen: 'Discover' }),
      }}
    />
  );
  return (
    <Screen title={t('request.title')}>
      <Loaded source={source} skeleton={<Skeleton heights={[56, 130, 320]} />} empty={closed}>
        {() => closed}
      </Loaded>
    </Screen>
  );
}
