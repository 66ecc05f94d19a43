import { eventPhase, isEventClosed, type LiveEvent } from '@footlight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, ListGroup, ListRow, Picture, Screen, Text } from '../../../components';
import { useAccount } from '../../../provider/account';
import { useNow } from '../../../provider/now';
import { useEvent } from '../../../services/events/events';
import { useAddToCalendar } from '../../calendar/useAddToCalendar';
import { useAppNavigation, type ScreenProps } from '../../navigation';
import { BuyButton } from '../../tickets/purchase/BuyButton';
import { OwnSeats } from '../../tickets/purchase/OwnSeats';
import { TierList } from '../../tickets/purchase/TierList';
import { usePurchase } from '../../tickets/purchase/usePurchase';
import { useShare } from '../../useShare';
import { WithEvent } from '../WithEvent';
import { EventAbout } from './EventAbout';
import { EventHeading } from './EventHeading';
import { EventNotice } from './EventNotice';

function EventDetail({ event }: { event: LiveEvent }): ReactNode {
  const { t } = useTranslation('events');
  const navigation = useAppNavigation();
  const now = useNow();
  const share = useShare();
  const addToCalendar = useAddToCalendar();
  const purchase = usePurchase(event);
  const isOwn = useAccount().id === event.promoterId;
  const isAhead = event.status === 'published' && !isEventClosed(event, now);
  const actions = isAhead && (
    <>
      <IconButton
        look="overPicture"
        icon="export-variant"
        label={t('share')}
        onPress={() => void share(event.title, `/events/${event.id}`)}
      />
      <IconButton
        look="overPicture"
        icon="calendar-plus"
        label={t('detail.addToCalendar')}
        onPress={() => addToCalendar(event)}
      />
    </>
  );
  return (
    <Screen
      title={event.title}
      hero={<Picture mediaKey={event.posterKey} className="aspect-[5/3]" />}
      actions={actions}
      footer={isAhead && purchase.tiers.data && <BuyButton purchase={purchase} />}
    >
      <EventHeading event={event} />
      <EventNotice event={event} phase={eventPhase(event, now)} />
      {isAhead && (
        <>
          <Text variant="section">{t('steps.tickets')}</Text>
          <OwnSeats eventId={event.id} hold={purchase.hold} />
          <TierList purchase={purchase} />
        </>
      )}
      <EventAbout event={event} />
      <ListGroup>
        {isOwn ? (
          <ListRow
            icon="tune-variant"
            title={t('detail.manage')}
            onPress={() => navigation.navigate('EventOverview', { eventId: event.id })}
          />
        ) : (
          <ListRow
            icon="flag-outline"
            title={t('detail.report')}
            onPress={() =>
              navigation.navigate('Report', { targetType: 'event', targetId: event.id })
            }
          />
        )}
      </ListGroup>
    </Screen>
  );
}

export function EventDetailScreen({ route }: ScreenProps<'EventDetail'>): ReactNode {
  return (
    <WithEvent source={useEvent(route.params.eventId)}>
      {(event) => <EventDetail key={event.id} event={event} />}
    </WithEvent>
  );
}
