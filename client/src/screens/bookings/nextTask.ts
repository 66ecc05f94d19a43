import {
  canTakeBookingStep,
  reviewRefusal,
  type Booking,
  type BookingSide,
} from '@footlight/domain';

const FORWARD_STEPS = ['accept', 'pay', 'complete'] as const;

/** The one thing that a booking waits for from this person. */
export function nextTask(
  booking: Booking,
  side: BookingSide,
  now: Date,
): (typeof FORWARD_STEPS)[number] | 'review' | null {
  if (side === 'customer' && booking.stageName && !reviewRefusal(booking, now)) return 'review';
  return FORWARD_STEPS.find((step) => canTakeBookingStep(booking, step, side, now)) ?? null;
}
