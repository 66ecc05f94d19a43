import {
  bookingsRefusal,
  disputesCloseAt,
  hasPayoutLeft,
  type Booking,
  type Payout,
} from '@footlight/domain';
import type { Transaction } from 'firebase-admin/firestore';
import type { Context } from '../../core/context';
import { changePayout, holdPayout, schedulePayout, type PayoutPlan } from '../payments/payouts';
import { queueRefund } from '../payments/refunds';

export function payoutPlanOf(booking: Booking, now: Date): PayoutPlan {
  const { subtotalCents, payoutCents, earnedCents } = booking;
  const closesAt = disputesCloseAt(booking);
  return {
    payeeId: booking.entertainerId,
    source: { kind: 'booking', id: booking.id },
    title: booking.serviceTitle,
    startAt: booking.startAt,
    timeZone: booking.timeZone,
    currency: booking.currency,
    amountCents: earnedCents,
    commissionCents: Math.round((subtotalCents - payoutCents) * (earnedCents / payoutCents)),
    // A cancelled gig can't be disputed, so its share needn't wait.
    scheduledAt: booking.state === 'completed' && closesAt > now ? closesAt : now,
  };
}

/** Brings the refund and the payout in line with a paid booking's new state. */
export function moveMoney(
  context: Context,
  transaction: Transaction,
  booking: Booking & { paymentId: string },
  payout: Payout | null,
): string | null {
  if (booking.state === 'disputed') {
    // Another server's clock may already have closed the window and sent the money.
    if (hasPayoutLeft(payout)) throw bookingsRefusal('disputesClosed');
    if (payout) holdPayout(context, transaction, payout);
    return null;
  }
  const plan = payoutPlanOf(booking, context.now());
  if (payout) changePayout(context, transaction, payout, plan);
  else schedulePayout(context, transaction, plan);
  return queueRefund(context, transaction, {
    paymentId: booking.paymentId,
    payerId: booking.customerId,
    amountCents: booking.refundedCents,
    currency: booking.currency,
    cause: booking.decision ? 'dispute' : 'bookingCancelled',
  });
}
