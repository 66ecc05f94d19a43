import type { Context } from '../../core/context';
import type { Job } from '../../core/feature';
import { find, sweepOver } from '../../core/read';
import { schedulePromoterPayout } from '../sales/schedulePromoterPayout';

export function endEvent(context: Context, eventId: string): Promise<void> {
  const ref = context.collection('events').doc(eventId);
  return context.db.runTransaction(async (transaction) => {
    const event = await find(ref, transaction);
    if (event?.status !== 'published' || event.endAt > context.now()) return;
    await schedulePromoterPayout(context, transaction, event);
    transaction.update(ref, { status: 'ended' });
  });
}

export const endEvents: Job = (context) =>
  sweepOver(
    context
      .collection('events')
      .where('status', '==', 'published')
      .where('endAt', '<=', context.now()),
    ({ id }) => endEvent(context, id),
  );
