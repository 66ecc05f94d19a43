import { commonRefusal, type Order, type OrderEnding } from '@footlight/domain';
import type { Context } from '../../core/context';
import type { Handler, Job } from '../../core/feature';
import { load } from '../../core/read';
import { processPages } from './processPages';
import { findAll } from '../../core/readAll';
import { readSeating } from './seating';

/** Frees the seats of those orders that are still pending. */
export function releaseHolds(context: Context, seen: Order[], ending: OrderEnding): Promise<void> {
  const refs = seen.map(({ id }) => context.collection('orders').doc(id));
  return context.db.runTransaction(async (transaction) => {
    const orders = await findAll(transaction, refs);
    const wanted = orders.map(({ tierId }) => ({ tierId, qty: 0 }));
    const seating = await readSeating(context, transaction, { wanted });
    for (const order of orders) seating.release(order, ending);
    seating.save();
  });
}

export const releaseOrder: Handler<'tickets', 'releaseOrder'> = async (call, { orderId }) => {
  const order = await load(call.collection('orders').doc(orderId));
  if (order.buyerId !== call.uid) throw commonRefusal('notFound');
  await releaseHolds(call, [order], 'released');
};

export const expireHolds: Job = async (context) => {
  const due = context
    .collection('orders')
    .where('state', '==', 'pending')
    .where('holdEndsAt', '<=', context.now());
  await processPages(due, (page) => releaseHolds(context, page, 'expired'));
};
