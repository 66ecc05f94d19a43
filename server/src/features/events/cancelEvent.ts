import { eventsRefusal, isEventClosed } from '@footlight/domain';
import type { Handler } from '../../core/feature';
import { unwindEvent } from '../tickets/unwindEvent';
import { callOffLineup, invitationsTo } from './invitations';
import { loadOwnEvent } from './ownEvent';

/** Needs no role or verification: whoever sold the tickets can always give the money back. */
export const cancelEvent: Handler<'events', 'cancel'> = async (call, { eventId }) => {
  await call.db.runTransaction(async (transaction) => {
    const event = await loadOwnEvent(call, eventId, transaction);
    if (event.status === 'cancelled') return;
    if (event.status === 'draft') throw eventsRefusal('notPublished');
    if (isEventClosed(event, call.now())) throw eventsRefusal('closed');
    callOffLineup(call, transaction, event, await invitationsTo(call, eventId, transaction));
    transaction.update(call.collection('events').doc(eventId), { status: 'cancelled' });
  });
  await unwindEvent(call, eventId);
};
