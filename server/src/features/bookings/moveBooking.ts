import {
  bookingAfter,
  nextUsualReplyMinutes,
  type Booking,
  type BookingChange,
  type BookingState,
} from '@footlight/domain';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import type { Context } from '../../core/context';
import { find } from '../../core/read';
import { findPayout } from '../payments/payouts';
import { announceMove } from './announce';
import { moveMoney } from './moveMoney';

const holdsSlot = (state: BookingState): boolean => state === 'accepted' || state === 'paid';

/**
 * The only writer of a booking's state, and of all that follows from it: the diary, the act's track
 * record, money and notifications. Returns the id of a refund to send after the commit.
 */
export async function moveBooking(
  context: Context,
  transaction: Transaction,
  before: Booking,
  change: BookingChange,
): Promise<string | null> {
  const { id, entertainerId, startAt, endAt } = before;
  const { step } = change.transition;
  const booking = bookingAfter(before, change, context.now());
  const isAnswer = step === 'accept' || step === 'decline';
  const played = Number(booking.state === 'completed') - Number(before.state === 'completed');
  const profileRef = context.collection('entertainerProfiles').doc(entertainerId);
  const [profile, payout] = await Promise.all([
    isAnswer || played ? find(profileRef, transaction) : null,
    before.paymentId ? findPayout(context, transaction, { kind: 'booking', id }) : null,
  ]);

  transaction.set(context.collection('bookings').doc(id), booking);
  if (holdsSlot(before.state) !== holdsSlot(booking.state)) {
    const slot = { startAt, endAt };
    transaction.update(context.collection('schedules').doc(entertainerId), {
      busy: holdsSlot(booking.state) ? FieldValue.arrayUnion(slot) : FieldValue.arrayRemove(slot),
    });
  }
  if (profile) {
    transaction.update(
      profileRef,
      isAnswer
        ? {
            usualReplyMinutes: nextUsualReplyMinutes(
              profile.usualReplyMinutes,
              before.createdAt,
              context.now(),
            ),
          }
        : { gigsPlayed: profile.gigsPlayed + played },
    );
  }
  announceMove(context, transaction, booking, { step, by: change.by });
  return before.paymentId
    ? moveMoney(context, transaction, { ...booking, paymentId: before.paymentId }, payout)
    : null;
}
