import type { EntertainerProfile } from '@footlight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen, Skeleton } from '../../../components';
import { LoadedScreen } from '../../../components/layout/LoadedScreen';
import { useAccount } from '../../../provider/account';
import { useOffer } from '../../../services/bookings/offer';
import { usePublicProfile } from '../../../services/discover/profile';
import { useAppNavigation, type ScreenProps } from '../../navigation';
import { RequestSteps } from './RequestSteps';
import type { Preset } from './useRequestForm';

const SKELETON = <Skeleton heights={[56, 130, 320]} />;

function NotBookable({ reason }: { reason: 'ownAct' | 'actUnavailable' }): ReactNode {
  const { t } = useTranslation('bookings');
  const navigation = useAppNavigation();
  return (
    <EmptyState
      icon="calendar-remove"
      title={t('request.closed')}
      body={t(`errors.${reason}`)}
      action={{
        label: t('list.findAct'),
        onPress: () => navigation.popTo('Tabs', { screen: 'Discover' }),
      }}
    />
  );
}

function ActRequest({
  act,
  eventId,
  ...preset
}: Preset & { act: EntertainerProfile; eventId?: string }): ReactNode {
  const title = useTranslation('bookings').t('request.title');
  const isOwnAct = useAccount().id === act.id;
  const source = useOffer(act, eventId);

  if (isOwnAct)
    return (
      <Screen title={title}>
        <NotBookable reason="ownAct" />
      </Screen>
    );
  return (
    <LoadedScreen
      title={title}
      source={source}
      skeleton={SKELETON}
      empty={<NotBookable reason="actUnavailable" />}
    >
      {(offer) => <RequestSteps offer={offer} preset={preset} />}
    </LoadedScreen>
  );
}

export function BookingRequestScreen({ route }: ScreenProps<'BookingRequest'>): ReactNode {
  const { actId, ...params } = route.params;
  const { t } = useTranslation('bookings');
  return (
    <LoadedScreen
      title={t('request.title')}
      source={usePublicProfile(actId)}
      skeleton={SKELETON}
      empty={<NotBookable reason="actUnavailable" />}
    >
      {(act) => <ActRequest key={actId} act={act} {...params} />}
    </LoadedScreen>
  );
}
