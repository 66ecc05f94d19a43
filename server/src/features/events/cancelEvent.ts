import { eventPhase, eventsRefusal } from '@footlight/domain';
import type { Handler } from '../../core/feature';
import { loadOwnEvent } from './ownEvent';
import { takeDownEvent } from './takeDownEvent';

/** Needs no role or verification: whoever sold the tickets can always give the money back. */
export const cancelEvent: Handler<'events', 'cancel'> = async (call, { eventId }) => {
  const phase = eventPhase(await loadOwnEvent(call, eventId), call.now());
  if (phase === 'draft') throw eventsRefusal('notPublished');
  if (phase === 'ended' || (await takeDownEvent(call, eventId)) !== 'cancelled')
    throw eventsRefusal('closed');
};
