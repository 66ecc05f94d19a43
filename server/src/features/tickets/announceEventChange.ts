import { after, DAY, eventCopyOf, type Ticket } from '@footlight/domain';
import { isDeepStrictEqual } from 'node:util';
import type { Context } from '../../core/context';
import type { Job } from '../../core/feature';
import { fixedId } from '../../core/ids';
import { notify } from '../../core/notify';
import { list, load, sweepOver } from '../../core/read';
import { inPages } from './inPages';

const CATCH_UP_TIME = 2 * DAY;

function updatePage(context: Context, eventId: string, page: Ticket[]): Promise<void> {
  return context.db.runTransaction(async (transaction) => {
    // Read with each page, so that of two quick edits the later one wins.
    const event = eventCopyOf(await load(context.collection('events').doc(eventId), transaction));
    const stale = page.filter((ticket) => !isDeepStrictEqual(ticket.event, event));
    for (const { id } of stale)
      transaction.update(context.collection('tickets').doc(id), { event });
    for (const id of new Set(stale.map(({ orderId }) => orderId))) {
      transaction.update(context.collection('orders').doc(id), { event });
    }
    const { title, startAt, timeZone, venueName, changedAt } = event;
    const untold = stale.filter(
      (ticket) => ticket.state === 'valid' && !isDeepStrictEqual(ticket.event.changedAt, changedAt),
    );
    for (const userId of new Set(untold.map(({ holderId }) => holderId))) {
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

/** Brings the tickets' copies up to date, and tells holders if `changedAt` moved. Safe to repeat. */
export function announceEventChange(context: Context, eventId: string): Promise<void> {
  return inPages(context.collection('tickets').where('eventId', '==', eventId), (page) =>
    updatePage(context, eventId, page),
  );
}

export const resumeAnnouncements: Job = (context) =>
  sweepOver(
    context.collection('events').where('changedAt', '>', after(context.now(), -CATCH_UP_TIME)),
    async ({ id, changedAt }) => {
      const [stalest] = await list(
        context
          .collection('tickets')
          .where('eventId', '==', id)
          .orderBy('event.changedAt')
          .limit(1),
      );
      if (stalest && !isDeepStrictEqual(stalest.event.changedAt, changedAt)) {
        await announceEventChange(context, id);
      }
    },
  );
