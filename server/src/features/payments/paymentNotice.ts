import type { Payment } from '@footlight/domain';
import type { Notice } from '../../core/notify';

/** Names a booking by its service, so that no copy of a stage name outlives its owner's account. */
export function paymentNotice(payment: Payment, amountCents: number): Omit<Notice, 'kind'> {
  const title = payment.purchase.kind === 'booking' ? payment.itemName : payment.title;
  return {
    userId: payment.payerId,
    path: `/payments/${payment.id}`,
    details: { title, amountCents, currency: payment.currency },
  };
}
