import {
  checkBookingStep,
  commonRefusal,
  Refusal,
  requireBookingStep,
  type Bill,
  type Booking,
  type ReturnCause,
} from '@footlight/domain';
import { load } from '../../core/read';
import type { Payable } from '../payments/payable';
import { mayPerform, requirePerformer } from './bookableAct';
import { catchUp } from './deadlines';
import { moveBooking } from './moveBooking';

export function billFor(booking: Booking): Bill {
  return {
    sellerId: booking.entertainerId,
    groupId: booking.id,
    title: booking.stageName,
    itemId: booking.serviceId,
    itemName: booking.serviceTitle,
    qty: 1,
    feeCents: booking.feeCents,
    amountCents: booking.totalCents,
    currency: booking.currency,
  };
}

export const bookingPayable: Payable = {
  async bill(call, id) {
    const booking = await load(call.collection('bookings').doc(id));
    if (booking.customerId !== call.uid) throw commonRefusal('notAllowed');
    await catchUp(call, booking);
    requireBookingStep(booking, 'pay', 'customer', call.now());
    await requirePerformer(call, booking.entertainerId);
    return billFor(booking);
  },

  reads: (context, { purchase, sellerId }) => [
    context.collection('bookings').doc(purchase.id),
    context.collection('users').doc(sellerId),
  ],

  /** A booking is a group of its own, so there is one payment at most. A failed one changes nothing. */
  async settle(context, transaction, { paid: [payment], stored }) {
    const refused = new Map<string, ReturnCause>();
    if (!payment) return refused;
    const booking = stored(context.collection('bookings').doc(payment.purchase.id));
    if (booking?.paymentId) return refused.set(payment.id, 'alreadyPaid');
    if (!booking || !mayPerform(stored(context.collection('users').doc(payment.sellerId)))) {
      return refused.set(payment.id, 'tooLate');
    }
    const transition = checkBookingStep(booking, 'pay', 'customer', context.now());
    if (transition instanceof Refusal) return refused.set(payment.id, 'tooLate');
    await moveBooking(context, transaction, booking, {
      transition,
      by: 'customer',
      paymentId: payment.id,
    });
    return refused;
  },
};
