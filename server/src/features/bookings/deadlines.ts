import { bookingDeadline, bookingStateAt, type Booking } from '@footlight/domain';
import type { Context } from '../../core/context';
import type { Job } from '../../core/feature';
import { load, sweepOver } from '../../core/read';
import { moveBooking } from './moveBooking';

/** Writes down a deadline that has passed. It commits by itself, so a refusal afterwards keeps it. */
export async function catchUp(context: Context, seen: Booking): Promise<void> {
  if (bookingStateAt(seen, context.now()) === seen.state) return;
  await context.db.runTransaction(async (transaction) => {
    const booking = await load(context.collection('bookings').doc(seen.id), transaction);
    const deadline = bookingDeadline(booking);
    if (!deadline || deadline.at > context.now()) return;
    await moveBooking(context, transaction, booking, {
      transition: deadline.transition,
      by: 'system',
    });
  });
}

/** Nobody is told that a time is taken by a booking that has run out. */
export function releaseUnpaidSlots(context: Context, entertainerId: string): Promise<void> {
  const overdue = context
    .collection('bookings')
    .where('entertainerId', '==', entertainerId)
    .where('state', '==', 'accepted')
    .where('dueAt', '<=', context.now());
  return sweepOver(overdue, (booking) => catchUp(context, booking));
}

export const passBookingDeadlines: Job = (context) =>
  sweepOver(context.collection('bookings').where('dueAt', '<=', context.now()), (booking) =>
    catchUp(context, booking),
  );
