import type { LiveEvent } from '@footlight/domain';
import type { Query } from 'firebase-admin/firestore';
import type { Context } from '../../core/context';
import { deleteAll } from '../../core/deleteAll';
import type { Departure } from '../../core/departure';
import { find, pagesOf } from '../../core/read';
import { commitmentsOf } from './commitments';
import { eraseEvent } from './removeEvent';
import { takeDownEvent } from './takeDownEvent';

function promotedBy(context: Context, uid: string): Query<LiveEvent> {
  return context.collection('events').where('promoterId', '==', uid);
}

/** An event with orders stays for its buyers' records, without the name. */
async function leaveEvent(context: Context, event: LiveEvent): Promise<void> {
  // An order may have come in since the account was cleared for deletion.
  if (event.status === 'published') await takeDownEvent(context, event.id);
  const ref = context.collection('events').doc(event.id);
  await context.db.runTransaction(async (transaction) => {
    const current = await find(ref, transaction);
    if (!current) return;
    const { hasOrders } = await commitmentsOf(context, current, transaction);
    if (hasOrders)
      transaction.update(ref, {
        promoterName: '',
        description: '',
        posterKey: null,
        hasStaleCopies: true,
      });
    else await eraseEvent(context, transaction, current);
  });
}

function leaveLineup(context: Context, eventId: string, uid: string): Promise<void> {
  const ref = context.collection('events').doc(eventId);
  return context.db.runTransaction(async (transaction) => {
    const event = await find(ref, transaction);
    if (!event) return;
    transaction.update(ref, {
      lineup: event.lineup.filter(({ entertainerId }) => entertainerId !== uid),
      lineupIds: event.lineupIds.filter((id) => id !== uid),
    });
  });
}

export const departure: Departure = {
  async waitsFor(context, uid) {
    for await (const page of pagesOf(promotedBy(context, uid).where('status', '==', 'published'))) {
      const commitments = await Promise.all(page.map((event) => commitmentsOf(context, event)));
      if (commitments.some(({ hasOrders }) => hasOrders)) return ['liveEvents'];
    }
    return [];
  },

  async erase(context, uid) {
    const invitations = context.collection('lineupInvitations');
    await deleteAll(invitations.where('entertainerId', '==', uid));
    await deleteAll(invitations.where('promoterId', '==', uid));
    for await (const page of pagesOf(promotedBy(context, uid))) {
      for (const event of page) await leaveEvent(context, event);
    }
    const played = context.collection('events').where('lineupIds', 'array-contains', uid);
    for await (const page of pagesOf(played)) {
      for (const { id } of page) await leaveLineup(context, id, uid);
    }
  },
};
