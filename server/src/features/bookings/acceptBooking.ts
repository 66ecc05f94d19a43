import {
  after,
  bookingsRefusal,
  checkBookingStep,
  commonRefusal,
  dayIn,
  findOverlappingBlocks,
  LONGEST_GIG,
  overlaps,
  padSpan,
  Refusal,
  type Booking,
  type Span,
} from '@footlight/domain';
import type { Transaction } from 'firebase-admin/firestore';
import type { Call, Handler } from '../../core/feature';
import { find, list, load } from '../../core/read';
import { queryBlockedDates } from '../acts/queries';
import { mayPerform } from './bookableAct';
import { releaseUnpaidSlots } from './deadlines';
import { moveBooking } from './moveBooking';
import { takeStep, type Mover } from './takeStep';

/** Bounds the `busy` array of a schedule. */
export const MAX_UPCOMING_GIGS = 1000;
/** Overlapping requests beyond this count aren't declined, but can't be accepted, and expire. */
const MAX_DISPLACED_REQUESTS = 200;

/** Reads the blocked dates themselves, because the schedule's copy follows them by a trigger. */
async function isOnBlockedDate(
  call: Call,
  transaction: Transaction,
  span: Span,
  timeZone: string,
): Promise<boolean> {
  const nextBlocks = await list(
    queryBlockedDates(call, call.uid, dayIn(span.startAt, timeZone)).limit(1),
    transaction,
  );
  return findOverlappingBlocks(nextBlocks, span, timeZone).length > 0;
}

async function findOverlappingRequests(
  call: Call,
  transaction: Transaction,
  span: Span,
): Promise<Booking[]> {
  const candidates = await list(
    call
      .collection('bookings')
      .where('entertainerId', '==', call.uid)
      .where('state', '==', 'requested')
      .where('startAt', '>', after(span.startAt, -LONGEST_GIG))
      .where('startAt', '<', span.endAt)
      .limit(MAX_DISPLACED_REQUESTS),
    transaction,
  );
  return candidates.filter((request) => overlaps(request, span));
}

/** Every accept reads and writes the act's schedule, so two at once can't both find the time free. */
const reserveSlot: Mover = async (call, transaction, booking, change) => {
  const [performer, schedule] = await Promise.all([
    find(call.collection('users').doc(call.uid), transaction),
    load(call.collection('schedules').doc(call.uid), transaction),
  ]);
  if (!mayPerform(performer)) throw commonRefusal('notVerified');
  // The weekly hours aren't checked again: accepting is the act's own exception to them.
  if (await isOnBlockedDate(call, transaction, booking, schedule.timeZone))
    throw bookingsRefusal('dateBlocked');

  const reservedSpan = padSpan(booking, schedule.gapMinutes);
  if (schedule.busy.some((span) => overlaps(span, reservedSpan)))
    throw bookingsRefusal('slotTaken');
  if (schedule.busy.length >= MAX_UPCOMING_GIGS)
    throw bookingsRefusal('scheduleFull', { limit: MAX_UPCOMING_GIGS });

  const overlappingRequests = await findOverlappingRequests(call, transaction, reservedSpan);
  await moveBooking(call, transaction, booking, change);
  for (const request of overlappingRequests.filter(({ id }) => id !== booking.id)) {
    const transition = checkBookingStep(request, 'displace', 'system', call.now());
    if (!(transition instanceof Refusal))
      await moveBooking(call, transaction, request, { transition, by: 'system' });
  }
  return null;
};

export const acceptBooking: Handler<'bookings', 'accept'> = async (call, input) => {
  await releaseUnpaidSlots(call, call.uid);
  await takeStep(call, 'accept', input, reserveSlot);
};
