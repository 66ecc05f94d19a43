import type { EventStatus } from '@footlight/domain';
import type { Context } from '../../core/context';
import { find } from '../../core/read';
import { unwindEvent } from '../tickets/unwindEvent';
import { callOffLineup, invitationsTo } from './invitations';

/** Cancels a published event and refunds its orders. Safe to repeat. Gives the status it ends in. */
export async function takeDownEvent(
  context: Context,
  eventId: string,
): Promise<EventStatus | undefined> {
  const ref = context.collection('events').doc(eventId);
  const status = await context.db.runTransaction(async (transaction) => {
    const event = await find(ref, transaction);
    if (event?.status !== 'published') return event?.status;
    callOffLineup(context, transaction, event, await invitationsTo(context, eventId, transaction));
    transaction.update(ref, { status: 'cancelled' });
    return 'cancelled';
  });
  if (status === 'cancelled') await unwindEvent(context, eventId);
  return status;
}
