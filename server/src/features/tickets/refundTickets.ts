import {
  commonRefusal,
  hasPayoutLeft,
  ticketIdsOf,
  ticketsRefusal,
  type Ticket,
} from '@footlight/domain';
import type { Context } from '../../core/context';
import { notify } from '../../core/notify';
import { load } from '../../core/read';
import { changePayout, findPayout } from '../payments/payouts';
import { sendRefund } from '../payments/sendRefund';
import { findValidTickets, voidTickets } from './voidTickets';

export interface TicketRefund {
  orderId: string;
  /** Left out, every ticket of the order that is still valid. */
  ticketIds?: string[];
  cause?: 'ticketRefunded' | 'eventChanged';
  /** Sees each ticket as the transaction read it, and throws to stop the refund. */
  check?(ticket: Ticket): void;
}

/** Refunds whoever paid, at the price they paid. The caller checks who is asking. */
export async function refundTickets(
  context: Context,
  { orderId, ticketIds, cause = 'ticketRefunded', check }: TicketRefund,
): Promise<{ qty: number; refundCents: number }> {
  const { refundIds, ...result } = await context.db.runTransaction(async (transaction) => {
    const order = await load(context.collection('orders').doc(orderId), transaction);
    if (!order.paidAt || ticketIds?.some((id) => !ticketIdsOf(order).includes(id))) {
      throw commonRefusal('notFound');
    }
    const valid = await findValidTickets(context, transaction, [order]);
    const tickets = valid.filter(({ id }) => ticketIds?.includes(id) ?? true);
    if (tickets.length === 0) throw ticketsRefusal('alreadyRefunded');
    for (const ticket of tickets) check?.(ticket);

    const refundCents = tickets.length * order.priceCents;
    if (refundCents > 0) {
      context.port('payments');
      const payout = await findPayout(context, transaction, { kind: 'event', id: order.eventId });
      if (hasPayoutLeft(payout)) throw ticketsRefusal('payoutSent');
      const amountCents = Math.max(0, (payout?.amountCents ?? 0) - refundCents);
      if (payout) changePayout(context, transaction, payout, { amountCents });
    }
    // Someone who hands tickets back needs no telling.
    const told = cause === 'ticketRefunded' ? tickets.map(({ holderId }) => holderId) : [];
    for (const userId of new Set(told.filter((id) => id !== order.promoterId))) {
      const qty = told.filter((id) => id === userId).length;
      notify(context, transaction, {
        userId,
        kind: 'ticketsVoided',
        path: `/tickets/${order.eventId}`,
        details: { title: order.event.title, tierName: order.tierName, qty },
      });
    }
    return {
      refundIds: voidTickets(context, transaction, { orders: [order], tickets, cause }),
      qty: tickets.length,
      refundCents,
    };
  });
  for (const id of refundIds) await sendRefund(context, id);
  return result;
}
