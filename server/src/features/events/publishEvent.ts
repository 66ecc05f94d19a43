import { commonRefusal, eventsRefusal } from '@footlight/domain';
import type { Handler } from '../../core/feature';
import { requireRole } from '../../core/guards';
import { loadEditableEvent, tiersOf } from './ownEvent';

export const publishEvent: Handler<'events', 'publish'> = (call, { eventId }) =>
  call.db.runTransaction(async (transaction) => {
    // Read in the transaction, so that a verification revoked meanwhile isn't missed.
    const promoter = await requireRole(call, 'promoter', transaction);
    const event = await loadEditableEvent(call, eventId, transaction);
    if (promoter.verification !== 'verified') throw commonRefusal('notVerified');
    if (event.status === 'published') return;
    if (event.startAt <= call.now()) throw eventsRefusal('startInPast');
    if (!event.venueName || !event.address) throw eventsRefusal('needsVenue');
    if ((await tiersOf(call, eventId, transaction)).length === 0) throw eventsRefusal('needsTier');
    transaction.update(call.collection('events').doc(eventId), {
      status: 'published',
      publishedAt: call.now(),
      promoterName: promoter.displayName,
    });
  });
