import { ticketIdsOf, type Order, type RefundCause, type Ticket } from '@footlight/domain';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import type { Context } from '../../core/context';
import { queueRefund } from '../payments/refunds';
import { recordRefunds } from '../sales/figures';
import { findAll } from '../../core/readAll';

export type VoidCause = Extract<RefundCause, 'eventCancelled' | 'eventChanged' | 'ticketRefunded'>;

export async function findValidTickets(
  context: Context,
  transaction: Transaction,
  orders: Order[],
): Promise<Ticket[]> {
  const refs = orders.flatMap(ticketIdsOf).map((id) => context.collection('tickets').doc(id));
  return (await findAll(transaction, refs)).filter(({ state }) => state === 'valid');
}

/** Only writes: voids the tickets, frees their seats and queues the refunds, whose ids it returns. */
export function voidTickets(
  context: Context,
  transaction: Transaction,
  { orders, tickets, cause }: { orders: Order[]; tickets: Ticket[]; cause: VoidCause },
): string[] {
  const isCancelled = cause === 'eventCancelled';
  for (const { id } of tickets) {
    transaction.update(context.collection('tickets').doc(id), {
      state: isCancelled ? 'cancelled' : 'refunded',
      claimToken: null,
    });
  }
  for (const id of new Set(tickets.map(({ tierId }) => tierId))) {
    const seats = tickets.filter(({ tierId }) => tierId === id).length;
    transaction.update(context.collection('ticketTiers').doc(id), {
      sold: FieldValue.increment(-seats),
    });
  }
  const shares = orders.map((order) => ({
    order,
    voided: tickets.filter(({ orderId }) => orderId === order.id),
  }));
  recordRefunds(
    context,
    transaction,
    shares.map(({ order, voided }) => ({
      ...order,
      orderId: order.id,
      qty: voided.length,
      cents: voided.length * order.priceCents,
      checkIns: voided.flatMap(({ checkedInAt }) => checkedInAt ?? []),
    })),
  );
  return shares.flatMap(({ order, voided }) => {
    const refundedQty = order.refundedQty + voided.length;
    transaction.update(context.collection('orders').doc(order.id), {
      refundedQty,
      state: refundedQty === order.qty ? 'refunded' : 'paid',
      ending: isCancelled ? cause : null,
    });
    if (!order.paymentId) return [];
    const refundId = queueRefund(context, transaction, {
      paymentId: order.paymentId,
      payerId: order.buyerId,
      amountCents: voided.length * order.priceCents,
      currency: order.currency,
      cause,
      key: voided.map(({ id }) => id).join(),
    });
    return refundId ?? [];
  });
}
