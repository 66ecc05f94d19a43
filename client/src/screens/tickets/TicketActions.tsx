import { returnRefusal, transferRefusal, type Ticket } from '@footlight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { ListGroup, ListRow, toast, useTheme } from '../../components';
import { useNow } from '../../provider/now';
import { useAction } from '../../services/core/actions';
import { useOrder } from '../../services/tickets/orders';
import { DirectionsRow } from '../events/DirectionsRow';
import { useAppNavigation } from '../navigation';
import { useGiveBack } from './useGiveBack';
import { useSendTicket } from './useSendTicket';

export function TicketActions({ ticket }: { ticket: Ticket }): ReactNode {
  const { t } = useTranslation('tickets');
  const navigation = useAppNavigation();
  const { colors } = useTheme();
  const now = useNow();
  const send = useSendTicket(ticket);
  const withdraw = useAction('tickets', 'withdrawOffer');
  const returning = useGiveBack();
  const { id: ticketId, eventId, orderId, event } = ticket;
  const isBuyer = ticket.buyerId === ticket.holderId;
  const hasReceipt = isBuyer && ticket.priceCents > 0;
  const paymentId = useOrder(hasReceipt ? orderId : null).data?.paymentId;
  const canSend = !transferRefusal(ticket, now);
  const sendLabelKey = ticket.isGuest && isBuyer ? 'send.toGuest' : 'send.action';
  const isOffered = ticket.claimToken !== null;

  const renderSpinner = ({ isPending }: { isPending: boolean }): ReactNode =>
    isPending ? <ActivityIndicator color={colors.muted} /> : undefined;

  return (
    <ListGroup>
      {canSend && (
        <ListRow
          icon="send"
          title={t(isOffered ? 'send.again' : sendLabelKey)}
          subtitle={t('send.explained')}
          trailing={renderSpinner(send)}
          onPress={send.mutate}
        />
      )}
      {canSend && isOffered && (
        <ListRow
          icon="link-variant-off"
          title={t('send.withdraw')}
          trailing={renderSpinner(withdraw)}
          onPress={() =>
            withdraw.mutate({ ticketId }, { onSuccess: () => toast.done(t('send.withdrawn')) })
          }
        />
      )}
      <DirectionsRow event={event} title={t('ticket.directions')} />
      {hasReceipt && (
        <ListRow
          icon="receipt-text"
          title={t('ticket.receipt')}
          onPress={() =>
            paymentId
              ? navigation.navigate('Receipt', { paymentId })
              : navigation.navigate('Order', { orderId })
          }
        />
      )}
      <ListRow
        icon="calendar-star"
        title={t('ticket.event')}
        onPress={() => navigation.navigate('EventDetail', { eventId })}
      />
      <ListRow
        icon="lifebuoy"
        title={t('ticket.help')}
        onPress={() => navigation.navigate('Support', isBuyer ? { orderId } : undefined)}
      />
      {!returnRefusal(ticket, now) && (
        <ListRow
          icon="undo-variant"
          tone="accent-ink"
          title={t(ticket.priceCents > 0 ? 'giveBack.paid' : 'giveBack.free')}
          trailing={renderSpinner(returning)}
          onPress={() => void returning.giveBack([ticket])}
        />
      )}
    </ListGroup>
  );
}
