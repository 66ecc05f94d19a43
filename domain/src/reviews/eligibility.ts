import type { Booking } from '../bookings/records';
import { bookingStateAt, type BookingProgress } from '../bookings/transitions';
import { after, DAY, type Refusal } from '../core';
import { reviewsRefusal } from './actions';

export function reviewsCloseAt({ endAt }: Pick<Booking, 'endAt'>): Date {
  return after(endAt, 30 * DAY);
}

/** Why the customer can't review this booking. */
export function reviewRefusal(
  booking: BookingProgress & Pick<Booking, 'rating'>,
  now: Date,
): Refusal | null {
  if (booking.rating !== null) return reviewsRefusal('alreadyReviewed');
  if (bookingStateAt(booking, now) !== 'completed') return reviewsRefusal('notCompleted');
  return now > reviewsCloseAt(booking) ? reviewsRefusal('tooLate') : null;
}
