import {
  eventSalesStop,
  isHoldLive,
  seatsLeftIn,
  tierSalesStop,
  type LiveEvent,
  type Order,
  type OrderEnding,
} from '@footlight/domain';
import type { Transaction } from 'firebase-admin/firestore';
import type { Context } from '../../core/context';
import { issueTickets } from './issueTickets';
import { readSeating } from './seating';

interface News {
  event: LiveEvent;
  /** Orders without tickets, each with the `paymentId` that now pays for it. */
  paid: Order[];
  declined: Order[];
}

/** Issues the tickets that it can, and says by order id why it can't issue the others. */
export async function settleOrders(
  context: Context,
  transaction: Transaction,
  { event, paid, declined }: News,
): Promise<Map<string, OrderEnding>> {
  const now = context.now();
  // Money that comes in time never touches the tier, so it doesn't compete with new holds.
  const late = paid.filter((order) => !isHoldLive(order, now));
  const seating = await readSeating(context, transaction, {
    wanted: [...late, ...declined.map(({ tierId }) => ({ tierId, qty: 0 }))],
    spared: late,
  });
  for (const order of declined) seating.release(order, 'declined');

  function seat(order: Order): OrderEnding | null {
    const stop = eventSalesStop(event, now);
    if (stop) return stop === 'eventCancelled' ? stop : 'salesClosed';
    if (isHoldLive(order, now)) return null;
    // Only a deleted account leaves an order without a name, and it could open no ticket.
    if (!order.buyerName) return 'salesClosed';
    const tier = seating.tier(order.tierId);
    if (!tier || tierSalesStop(event, tier, now)) return 'salesClosed';
    if (seating.holds(order)) return null;
    if (seatsLeftIn(tier) < order.qty) return 'soldOut';
    seating.take(tier, order.qty);
    return null;
  }

  const refused = new Map<string, OrderEnding>();
  for (const order of paid) {
    const ending = seat(order);
    if (!ending) continue;
    refused.set(order.id, ending);
    seating.release(order, ending);
    const { id, paymentId } = order;
    transaction.update(context.collection('orders').doc(id), { ending, paymentId });
  }
  seating.save();
  const seated = paid.filter(({ id }) => !refused.has(id));
  issueTickets(context, transaction, event, seated);
  return refused;
}
