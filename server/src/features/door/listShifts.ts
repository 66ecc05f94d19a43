import { hasDoorWork } from '@footlight/domain';
import type { Handler } from '../../core/feature';
import { find, list } from '../../core/read';
import { doorEventOf } from './doorAccess';

const LATEST_SHIFTS = 40;

/** Reads the events themselves, so that a new date or a cancellation shows at once. */
export const listShifts: Handler<'door', 'shifts'> = async (call) => {
  const mine = call.collection('doorShifts').where('userId', '==', call.uid);
  const shifts = await list(mine.orderBy('createdAt', 'desc').limit(LATEST_SHIFTS));
  const events = await Promise.all(
    shifts.map(({ eventId }) => find(call.collection('events').doc(eventId))),
  );
  return events
    .flatMap((event) => (event && hasDoorWork(event, call.now()) ? [doorEventOf(event)] : []))
    .sort((a, b) => a.startAt.getTime() - b.startAt.getTime());
};
