import { returnRefusal, transferRefusal, type Ticket } from '@footlight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { ListGroup, ListRow, toast, useTheme } from '../../components';
import { useNow } from '../../provider/now';
import { useAction } from '../../services/core/actions';
import { useOrder } from '../../services/tickets/orders';
import { useAppNavigation } from '../navigation';
import { useShare } from '../useShare';
import { DirectionsRow } from './DirectionsRow';
import { useGiveBack } from './useGiveBack';

export function TicketActions({ ticket }: { ticket: Ticket }): ReactNode {
  const { t } = useTranslation('tickets');
  const navigation = useAppNavigation();
  const { colors } = useTheme();
  const now = useNow();
  const share = useShare();
  const offer = useAction('tickets', 'offerTicket');
  const withdraw = useAction('tickets', 'withdrawOffer');
  const returning = useGiveBack();
  const { id: ticketId, eventId, orderId, event } = ticket;
  const hasReceipt = ticket.buyerId === ticket.holderId && ticket.priceCents > 0;
  const paymentId = useOrder(hasReceipt ? orderId : null).data?.paymentId;
  const canSend = !transferRefusal(ticket, now);
  const isOffered = ticket.claimToken !== null;

  const spinnerWhile = ({ isPending }: { isPending: boolean }): ReactNode =>
    isPending ? <ActivityIndicator color={colors.muted} /> : undefined;
  const shareLink = ({ token }: { token: string }): void =>
    void share(t('send.message', { title: event.title }), `/claim/${ticketId}/${token}`).catch(
      toast.refusal,
    );

  return (
    <ListGroup>
      <DirectionsRow event={event} />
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
      {canSend && (
        <ListRow
          icon="send"
          title={t(isOffered ? 'send.again' : 'send.action')}
          subtitle={t('send.explained')}
          trailing={spinnerWhile(offer)}
          onPress={() =>
            ticket.claimToken
              ? shareLink({ token: ticket.claimToken })
              : offer.mutate({ ticketId }, { onSuccess: shareLink })
          }
        />
      )}
      {canSend && isOffered && (
        <ListRow
          icon="link-variant-off"
          title={t('send.withdraw')}
          trailing={spinnerWhile(withdraw)}
          onPress={() =>
            withdraw.mutate({ ticketId }, { onSuccess: () => toast.done(t('send.withdrawn')) })
          }
        />
      )}
      <ListRow
        icon="calendar-star"
        title={t('ticket.event')}
        onPress={() => navigation.navigate('EventDetail', { eventId })}
      />
      {!returnRefusal(ticket, now) && (
        <ListRow
          icon="undo-variant"
          tone="accent-ink"
          title={t(ticket.priceCents > 0 ? 'giveBack.paid' : 'giveBack.free')}
          trailing={spinnerWhile(returning)}
          onPress={() => void returning.giveBack([ticket])}
        />
      )}
    </ListGroup>
  );
}
