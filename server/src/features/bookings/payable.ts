import { commonRefusal, paymentsRefusal, type ReturnCause } from '@footlight/domain';
import { load } from '../../core/read';
import type { Payable } from '../payments/payable';

export const bookingPayable: Payable = {
  async bill(call, id) {
    const booking = await load(call.collection('bookings').doc(id));
    if (booking.customerId !== call.uid) throw commonRefusal('notAllowed');
    if (booking.state !== 'accepted') throw paymentsRefusal('nothingDue');
    return {
      sellerId: booking.entertainerId,
      groupId: id,
      title: booking.stageName,
      itemId: booking.serviceId,
      itemName: booking.serviceTitle,
      qty: 1,
      feeCents: booking.feeCents,
      amountCents: booking.totalCents,
      currency: booking.currency,
    };
  },

  reads: (context, { purchase }) => [context.collection('bookings').doc(purchase.id)],

  async settle(context, transaction, { paid, stored }) {
    const refused = new Map<string, ReturnCause>();
    for (const { id, purchase } of paid) {
      const ref = context.collection('bookings').doc(purchase.id);
      const booking = stored(ref);
      if (booking?.state === 'accepted') {
        transaction.update(ref, { state: 'paid', paymentId: id, paidAt: context.now() });
      } else refused.set(id, booking?.paymentId ? 'alreadyPaid' : 'tooLate');
    }
    return refused;
  },
};
