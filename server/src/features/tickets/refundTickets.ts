import {
  commonRefusal,
  hasPayoutLeft,
  ticketIdsOf,
  ticketsRefusal,
  type Order,
  type Ticket,
  type User,
} from '@footlight/domain';
import type { Transaction } from 'firebase-admin/firestore';
import { audit } from '../../core/audit';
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
  /** Set when support refunds in the promoter's place. */
  admin?: User;
  /** Sees each ticket as the transaction read it, and throws to stop the refund. */
  check?(ticket: Ticket): void;
}

function notifyHolders(
  context: Context,
  transaction: Transaction,
  order: Order,
  tickets: Ticket[],
): void {
  const holderIds = tickets.map(({ holderId }) => holderId).filter((id) => id !== order.promoterId);
  for (const userId of new Set(holderIds)) {
    const qty = holderIds.filter((id) => id === userId).length;
    notify(context, transaction, {
      userId,
      kind: 'ticketsVoided',
      path: `/tickets/${order.eventId}`,
      details: { title: order.event.title, tierName: order.tierName, qty },
    });
  }
}

function recordAdminRefund(
  context: Context,
  transaction: Transaction,
  { admin, order, qty }: { admin: User; order: Order; qty: number },
): void {
  const { id, tierName } = order;
  const note = `${qty} × ${tierName}`;
  audit(context, transaction, admin, {
    feature: 'sales',
    deed: 'refundTickets',
    targetId: id,
    note,
  });
  notify(context, transaction, {
    userId: order.promoterId,
    kind: 'orderRefundedBySupport',
    path: `/promoter/orders/${id}`,
    details: { title: order.event.title, tierName, qty },
  });
}

/** Refunds whoever paid, at the price they paid. The caller checks who is asking. */
export async function refundTickets(
  context: Context,
  { orderId, ticketIds, cause = 'ticketRefunded', admin, check }: TicketRefund,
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
    // With `eventChanged` the holder is the caller, and needs no notification.
    if (cause === 'ticketRefunded') notifyHolders(context, transaction, order, tickets);
    if (admin) recordAdminRefund(context, transaction, { admin, order, qty: tickets.length });
    return {
      refundIds: voidTickets(context, transaction, { orders: [order], tickets, cause }),
      qty: tickets.length,
      refundCents,
    };
  });
  for (const id of refundIds) await sendRefund(context, id);
  return result;
}
