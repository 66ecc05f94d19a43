import type { Order } from '@footlight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, ListGroup, ListRow } from '../../../components';
import { useHeldTickets } from '../../../services/tickets/heldTickets';
import { useAppNavigation } from '../../navigation';
import { HoldCountdown } from '../HoldCountdown';

/** What the person already has for an event: tickets, or seats that wait for payment. */
export function OwnSeats({ eventId, hold }: { eventId: string; hold: Order | null }): ReactNode {
  const { t } = useTranslation('tickets');
  const navigation = useAppNavigation();
  const count =
    useHeldTickets().data?.filter(
      (ticket) => ticket.eventId === eventId && ticket.state === 'valid',
    ).length ?? 0;
  return (
    <>
      {count > 0 && (
        <ListGroup>
          <ListRow
            icon="ticket-confirmation"
            tone="good"
            title={t('youHave', { count })}
            onPress={() => navigation.navigate('EventTickets', { eventId })}
          />
        </ListGroup>
      )}
      {hold && (
        <Card>
          <HoldCountdown order={hold} />
          <Button
            look="quiet"
            label={t('hold.resume')}
            onPress={() => navigation.navigate('Order', { orderId: hold.id })}
          />
        </Card>
      )}
    </>
  );
}
