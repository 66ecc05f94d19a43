import { eventPhase, eventPlace, isEventClosed, type LiveEvent } from '@footlight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Notice, Screen } from '../../../components';
import { useNow } from '../../../provider/now';
import { useOwnEvent } from '../../../services/events/events';
import type { ScreenProps } from '../../navigation';
import { PayoutCard } from '../../payments/PayoutCard';
import { EventStatusPill } from '../EventStatusPill';
import { EventSummary } from '../EventSummary';
import { WithEvent } from '../WithEvent';
import { EditRows } from './EditRows';
import { MainAction } from './MainAction';
import { ManageRows } from './ManageRows';
import { ToolRows } from './ToolRows';

function EventOverview({ event }: { event: LiveEvent }): ReactNode {
  const { t } = useTranslation('events');
  const now = useNow();
  const isClosed = isEventClosed(event, now);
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
          <ToolRows event={event} now={now} />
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
