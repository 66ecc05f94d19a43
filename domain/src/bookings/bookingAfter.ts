import type { Booking, BookingActor } from './records';
import type { RefundSplit } from './refundSplit';
import { bookingAlarms } from './reminders';
import type { BookingTransition } from './transitions';

export interface BookingChange extends Partial<Pick<Booking, 'reason' | 'decision' | 'paymentId'>> {
  transition: BookingTransition;
  by: BookingActor;
  split?: RefundSplit;
}

export function bookingAfter(
  before: Booking,
  { transition: { step, to }, by, split, ...fields }: BookingChange,
  now: Date,
): Booking {
  const people = {
    customer: before.customerId,
    entertainer: before.entertainerId,
    admin: null,
    system: null,
  };
  const booking: Booking = {
    ...before,
    ...fields,
    ...(step === 'accept' && { acceptedAt: now }),
    ...(step === 'pay' && { paidAt: now }),
    ...(step === 'complete' && { earnedCents: before.payoutCents }),
    ...(to === 'cancelled' && { cancelledBy: people[by] }),
    ...(split && { refundedCents: split.refundCents, earnedCents: split.payoutCents }),
    state: to,
    history: [...before.history, { step, by, at: now }],
  };
  return { ...booking, ...bookingAlarms(booking, now) };
}
