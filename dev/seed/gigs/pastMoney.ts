import type { Booking } from '@footlight/domain';
import type { WriteBatch } from 'firebase-admin/firestore';
import { payoutPlanOf } from '../../../server/src/features/bookings/moveMoney';
import { billFor } from '../../../server/src/features/bookings/payable';
import { payoutRef } from '../../../server/src/features/payments/payouts';
import type { World } from '../../world/world';

/** A finished gig's payment and payout, in our books and the providers'. Returns the payment's id. */
export async function recordPastMoney(
  world: World,
  batch: WriteBatch,
  booking: Booking,
  accountId: string,
): Promise<string> {
  const { payments, payouts } = world.standIns;
  const id = `booking_${booking.id}_1`;
  const bill = billFor(booking);
  const { currency } = bill;
  const charge = await payments.createPayment({
    reference: id,
    memo: '',
    description: bill.title,
    amountCents: bill.amountCents,
    currency,
    returnUrl: 'footlight://',
  });
  batch.set(world.collection('payments').doc(id), {
    ...bill,
    ...charge,
    id,
    payerId: booking.customerId,
    purchase: { kind: 'booking', id: booking.id },
    state: 'paid',
    returnedBecause: null,
    refundDueCents: 0,
    refundedCents: 0,
    checkAt: null,
    paidAt: booking.paidAt,
    createdAt: booking.paidAt ?? booking.createdAt,
  });

  const plan = payoutPlanOf(booking, booking.endAt);
  const ref = payoutRef(world, plan.source);
  batch.set(ref, {
    ...plan,
    id: ref.id,
    state: 'sent',
    waitsFor: null,
    failures: 0,
    dueAt: null,
    sentAt: plan.scheduledAt,
    createdAt: booking.endAt,
  });
  await Promise.all([
    payments.finish(charge.gatewayId, 'paid'),
    payouts.send({ accountId, amountCents: plan.amountCents, currency, idempotencyKey: ref.id }),
  ]);
  return id;
}
