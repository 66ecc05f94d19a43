import { eventCopyOf, type EventCopy, type Order, type Ticket } from '@footlight/domain';
import type { Transaction } from 'firebase-admin/firestore';
import { isDeepStrictEqual } from 'node:util';
import type { Context } from '../../core/context';
import type { Job } from '../../core/feature';
import { fixedId } from '../../core/ids';
import { notify } from '../../core/notify';
import { load, sweepOver } from '../../core/read';
import { processPages } from './processPages';

/** Called for each page, so that the later of two concurrent edits wins. */
async function loadEventCopy(
  context: Context,
  transaction: Transaction,
  eventId: string,
): Promise<EventCopy> {
  return eventCopyOf(await load(context.collection('events').doc(eventId), transaction));
}

function updateOrders(context: Context, eventId: string, orders: Order[]): Promise<void> {
  return context.db.runTransaction(async (transaction) => {
    const event = await loadEventCopy(context, transaction, eventId);
    const stale = orders.filter((order) => !isDeepStrictEqual(order.event, event));
    for (const { id } of stale) transaction.update(context.collection('orders').doc(id), { event });
  });
}

function updateTickets(context: Context, eventId: string, tickets: Ticket[]): Promise<void> {
  return context.db.runTransaction(async (transaction) => {
    const event = await loadEventCopy(context, transaction, eventId);
    const stale = tickets.filter((ticket) => !isDeepStrictEqual(ticket.event, event));
    for (const { id } of stale)
      transaction.update(context.collection('tickets').doc(id), { event });
    const { title, startAt, timeZone, venueName, changedAt } = event;
    const unnotified = stale.filter(
      (ticket) => ticket.state === 'valid' && !isDeepStrictEqual(ticket.event.changedAt, changedAt),
    );
    for (const userId of new Set(unnotified.map(({ holderId }) => holderId))) {
      notify(context, transaction, {
        id: fixedId('changed', eventId, String(changedAt?.getTime()), userId),
        userId,
        kind: 'ticketEventChanged',
        path: `/tickets/${eventId}`,
        details: { title, startAt, timeZone, venueName },
      });
    }
  });
}

/** Updates the event's copy on orders and tickets, and notifies holders of a new `changedAt`. Idempotent. */
export async function announceEventChange(context: Context, eventId: string): Promise<void> {
  const eventRef = context.collection('events').doc(eventId);
  const copyAtStart = eventCopyOf(await load(eventRef));
  const areOrdersUpdated = await processPages(
    context.collection('orders').where('eventId', '==', eventId),
    (orders) => updateOrders(context, eventId, orders),
  );
  const areTicketsUpdated = await processPages(
    context.collection('tickets').where('eventId', '==', eventId),
    (tickets) => updateTickets(context, eventId, tickets),
  );
  if (!areOrdersUpdated || !areTicketsUpdated) return;
  await context.db.runTransaction(async (transaction) => {
    // After a concurrent edit the earlier pages are stale again, so the flag stays.
    if (isDeepStrictEqual(await loadEventCopy(context, transaction, eventId), copyAtStart))
      transaction.update(eventRef, { hasStaleCopies: false });
  });
}

export const resumeAnnouncements: Job = (context) =>
  sweepOver(context.collection('events').where('hasStaleCopies', '==', true), ({ id }) =>
    announceEventChange(context, id),
  );
