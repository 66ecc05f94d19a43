import { after, DAY, hasPayoutLeft, type LiveEvent, type Order } from '@footlight/domain';
import type { Query } from 'firebase-admin/firestore';
import type { Context } from '../../core/context';
import type { Job } from '../../core/feature';
import { fixedId } from '../../core/ids';
import { notify } from '../../core/notify';
import { load, sweepOver } from '../../core/read';
import { findPayout, voidPayout } from '../payments/payouts';
import { processPages } from './processPages';
import { findAll } from '../../core/readAll';
import { releaseHolds } from './releaseHolds';
import { findValidTickets, voidTickets } from './voidTickets';

const CATCH_UP_TIME = 30 * DAY;

function ordersOf(context: Context, eventId: string, state: Order['state']): Query<Order> {
  return context.collection('orders').where('eventId', '==', eventId).where('state', '==', state);
}

function refundPage(context: Context, event: LiveEvent, page: Order[]): Promise<void> {
  const refs = page.map(({ id }) => context.collection('orders').doc(id));
  return context.db.runTransaction(async (transaction) => {
    const orders = (await findAll(transaction, refs)).filter(({ state }) => state === 'paid');
    const tickets = await findValidTickets(context, transaction, orders);
    voidTickets(context, transaction, { orders, tickets, cause: 'eventCancelled' });
    for (const userId of new Set(tickets.map(({ holderId }) => holderId))) {
      notify(context, transaction, {
        id: fixedId('cancelled', event.id, userId),
        userId,
        kind: 'ticketEventCancelled',
        path: `/tickets/${event.id}`,
        details: { title: event.title },
      });
    }
  });
}

/**
 * Voids a cancelled event's payout and tickets, and queues every refund for the sweep to send.
 * A finished order is no longer `paid`, so running it again picks up where it stopped.
 */
export async function unwindEvent(context: Context, eventId: string): Promise<void> {
  const event = await load(context.collection('events').doc(eventId));
  if (event.status !== 'cancelled') return;
  await context.db.runTransaction(async (transaction) => {
    const payout = await findPayout(context, transaction, { kind: 'event', id: eventId });
    if (payout && !hasPayoutLeft(payout)) voidPayout(context, transaction, payout);
  });
  await processPages(ordersOf(context, eventId, 'pending'), (page) =>
    releaseHolds(context, page, 'eventCancelled'),
  );
  await processPages(ordersOf(context, eventId, 'paid'), (page) =>
    refundPage(context, event, page),
  );
}

export const resumeCancellations: Job = (context) =>
  sweepOver(
    context
      .collection('events')
      .where('status', '==', 'cancelled')
      .where('endAt', '>', after(context.now(), -CATCH_UP_TIME)),
    async ({ id }) => {
      const { empty } = await ordersOf(context, id, 'paid').limit(1).get();
      if (!empty) await unwindEvent(context, id);
    },
  );
