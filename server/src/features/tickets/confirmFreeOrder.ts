import type { Order, OrderState } from '@footlight/domain';
import { load } from '../../core/read';
import { takingTurns } from '../../core/turns';
import { findAll } from '../../core/readAll';
import { settleOrders } from './settleOrders';

/** Settles a held order as a payment would, without the gateway. */
export const confirmFreeOrder = takingTurns<Order, OrderState>({
  size: 100,
  groupOf: ({ eventId }) => eventId,
  keyOf: ({ id }) => id,
  run: (context, held) =>
    context.db.runTransaction(async (transaction) => {
      if (!held[0]) return [];
      const event = await load(context.collection('events').doc(held[0].eventId), transaction);
      const orders = await findAll(
        transaction,
        held.map(({ id }) => context.collection('orders').doc(id)),
      );
      const paid = orders.filter(({ state }) => state === 'pending');
      const refused = await settleOrders(context, transaction, { event, paid, declined: [] });
      return orders.map(({ id, state }) => {
        if (state !== 'pending') return state;
        return refused.has(id) ? 'failed' : 'paid';
      });
    }),
});
