import {
  after,
  bookingsRefusal,
  checkBookingStep,
  commonRefusal,
  LONGEST_GIG,
  overlaps,
  Refusal,
  spanWithGap,
} from '@footlight/domain';
import type { Handler } from '../../core/feature';
import { find, list, load } from '../../core/read';
import { mayPerform } from './bookableAct';
import { releaseUnpaidSlots } from './deadlines';
import { moveBooking } from './moveBooking';
import { takeStep, type Mover } from './takeStep';

const MAX_UPCOMING_GIGS = 1000;
/** Any beyond these can't be accepted, and expire. */
const MAX_RIVALS = 200;

/** Every accept reads and writes the act's schedule, so two at once can't both find the time free. */
const takeSlot: Mover = async (call, transaction, booking, change) => {
  const [performer, { busy, gapMinutes }] = await Promise.all([
    find(call.collection('users').doc(call.uid), transaction),
    load(call.collection('schedules').doc(call.uid), transaction),
  ]);
  if (!mayPerform(performer)) throw commonRefusal('notVerified');
  const taken = spanWithGap(booking, gapMinutes);
  if (busy.some((gig) => overlaps(gig, taken))) throw bookingsRefusal('slotTaken');
  if (busy.length >= MAX_UPCOMING_GIGS)
    throw bookingsRefusal('diaryFull', { limit: MAX_UPCOMING_GIGS });
  const nearby = await list(
    call
      .collection('bookings')
      .where('entertainerId', '==', call.uid)
      .where('state', '==', 'requested')
      .where('startAt', '>', after(taken.startAt, -LONGEST_GIG))
      .where('startAt', '<', taken.endAt)
      .limit(MAX_RIVALS),
    transaction,
  );

  await moveBooking(call, transaction, booking, change);
  for (const rival of nearby.filter((other) => other.id !== booking.id && overlaps(other, taken))) {
    const transition = checkBookingStep(rival, 'displace', 'system', call.now());
    if (!(transition instanceof Refusal))
      await moveBooking(call, transaction, rival, { transition, by: 'system' });
  }
  return null;
};

export const acceptBooking: Handler<'bookings', 'accept'> = async (call, input) => {
  await releaseUnpaidSlots(call, call.uid);
  await takeStep(call, 'accept', input, takeSlot);
};
