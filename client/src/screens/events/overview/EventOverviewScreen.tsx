import { eventPhase, eventPlace, isEventClosed, type LiveEvent } from '@footlight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, ListGroup, ListRow, Notice, Screen } from '../../../components';
import { useNow } from '../../../provider/now';
import { useOwnEvent } from '../../../services/events/events';
import { useAppNavigation, type ScreenProps } from '../../navigation';
import { PayoutCard } from '../../payments/PayoutCard';
import { useShare } from '../../useShare';
import { EventStatusPill } from '../EventStatusPill';
import { EventSummary } from '../EventSummary';
import { WithEvent } from '../WithEvent';
import { EditRows } from './EditRows';
import { ManageRows } from './ManageRows';

const TOOLS = [
  { screen: 'Sales', icon: 'chart-bar' },
  { screen: 'DoorScanner', icon: 'qrcode-scan' },
  { screen: 'DoorStaff', icon: 'account-group-outline' },
  { screen: 'GuestList', icon: 'clipboard-list-outline' },
  { screen: 'EventDetail', icon: 'eye-outline' },
] as const;
const TOOLS_ONCE_CLOSED = ['Sales', 'EventDetail'];

function MainAction({ event, now }: { event: LiveEvent; now: Date }): ReactNode {
  const { t } = useTranslation('events');
  const navigation = useAppNavigation();
  const share = useShare();
  const eventId = event.id;
  switch (eventPhase(event, now)) {
    case 'draft':
      return (
        <Button
          label={t('overview.finish')}
          onPress={() => navigation.navigate('EventEditor', { eventId, step: 'preview' })}
        />
      );
    case 'paused':
      return (
        <Button label={t('verify.confirm')} onPress={() => navigation.navigate('Verification')} />
      );
    case 'running':
      return (
        <Button
          icon="qrcode-scan"
          label={t('overview.scan')}
          onPress={() => navigation.navigate('DoorScanner', { eventId })}
        />
      );
    default:
      return (
        <Button
          icon="export-variant"
          label={t('share')}
          onPress={() => void share(event.title, `/events/${eventId}`)}
        />
      );
  }
}

function EventOverview({ event }: { event: LiveEvent }): ReactNode {
  const { t } = useTranslation('events');
  const navigation = useAppNavigation();
  const now = useNow();
  const isClosed = isEventClosed(event, now);
  const tools = TOOLS.filter(({ screen }) => !isClosed || TOOLS_ONCE_CLOSED.includes(screen));
  return (
    <Screen
      title={t('overview.title')}
      actions={<EventStatusPill event={event} />}
      footer={!isClosed && <MainAction event={event} now={now} />}
    >
      <Card>
        <EventSummary event={event} place={eventPlace(event)} />
      </Card>
      {eventPhase(event, now) === 'paused' && (
        <Notice icon="pause-circle" tone="warn" text={t('overview.paused')} />
      )}
      {event.status !== 'draft' && (
        <>
          <ListGroup>
            {tools.map(({ screen, icon }) => (
              <ListRow
                key={screen}
                icon={icon}
                title={t(`overview.tools.${screen}`)}
                onPress={() => navigation.navigate(screen, { eventId: event.id })}
              />
            ))}
          </ListGroup>
          <PayoutCard source={{ kind: 'event', id: event.id }} />
        </>
      )}
      {!isClosed && <EditRows event={event} />}
      <ManageRows event={event} isClosed={isClosed} />
    </Screen>
  );
}

export function EventOverviewScreen({ route }: ScreenProps<'EventOverview'>): ReactNode {
  return (
    <WithEvent source={useOwnEvent(route.params.eventId)}>
      {(event) => <EventOverview key={event.id} event={event} />}
    </WithEvent>
  );
}
