import {
  bookingSideOf,
  commonRefusal,
  maskContacts,
  requireBookingStep,
  type Booking,
  type BookingChange,
  type BookingSide,
  type BookingStep,
} from '@footlight/domain';
import type { Transaction } from 'firebase-admin/firestore';
import type { Call } from '../../core/feature';
import { load } from '../../core/read';
import { sendRefund } from '../payments/sendRefund';
import { catchUp } from './deadlines';
import { moveBooking } from './moveBooking';

export type Mover = (
  call: Call,
  transaction: Transaction,
  booking: Booking,
  change: BookingChange & { by: BookingSide },
) => Promise<string | null>;

/** A step by one of the two parties. One with conditions of its own passes a `move` that checks them. */
export async function takeStep(
  call: Call,
  step: BookingStep,
  { bookingId, reason = '' }: { bookingId: string; reason?: string },
  move: Mover = moveBooking,
): Promise<void> {
  const ref = call.collection('bookings').doc(bookingId);
  const seen = await load(ref);
  const by = bookingSideOf(seen, call.uid);
  if (!by) throw commonRefusal('notAllowed');
  await catchUp(call, seen);

  const refundId = await call.db.runTransaction(async (transaction) => {
    const booking = await load(ref, transaction);
    const last = booking.history.at(-1);
    // A call that timed out may have committed.
    if (last?.step === step && last.by === by) return null;
    const transition = requireBookingStep(booking, step, by, call.now());
    return move(call, transaction, booking, {
      transition,
      by,
      reason: booking.paidAt ? reason : maskContacts(reason, booking.venueCity.country),
    });
  });
  if (refundId) await sendRefund(call, refundId);
}
