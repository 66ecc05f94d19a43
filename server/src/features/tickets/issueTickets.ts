import { eventCopyOf, ticketIdsOf, type LiveEvent, type Order } from '@footlight/domain';
import type { Transaction } from 'firebase-admin/firestore';
import type { Context } from '../../core/context';
import { notify } from '../../core/notify';
import { recordSales } from '../sales/figures';
import { newHolder } from './newHolder';

/** Only writes. The orders' seats must already be in their tiers' `sold`. */
export function issueTickets(
  context: Context,
  transaction: Transaction,
  liveEvent: LiveEvent,
  orders: Order[],
): void {
  if (orders.length === 0) return;
  const event = eventCopyOf(liveEvent);
  for (const order of orders) {
    const { id: orderId, buyerId, eventId, tierId, tierName, priceCents, currency, qty } = order;
    transaction.set(context.collection('orders').doc(orderId), {
      ...order,
      event,
      state: 'paid',
      ending: null,
      paidAt: context.now(),
    });
    for (const [index, id] of ticketIdsOf(order).entries()) {
      transaction.create(context.collection('tickets').doc(id), {
        ...{ id, orderId, buyerId, eventId, event, tierId, tierName, priceCents, currency },
        ...newHolder(buyerId, order.buyerName),
        position: index + 1,
        orderQty: qty,
        isGuest: order.isGuest,
        formerCodes: [],
        state: 'valid',
        checkedInAt: null,
        orderedAt: order.createdAt,
      });
    }
    if (order.isGuest) continue;
    notify(context, transaction, {
      userId: buyerId,
      kind: 'ticketsReady',
      path: `/tickets/${eventId}`,
      details: { title: event.title, qty, tierName },
    });
  }
  recordSales(
    context,
    transaction,
    orders.map((order) => ({
      ...order,
      orderId: order.id,
      cents: order.totalCents,
      timeZone: event.timeZone,
    })),
  );
}
