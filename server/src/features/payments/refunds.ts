import type { Refund } from '@footlight/domain';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import type { Context } from '../../core/context';
import { fixedId } from '../../core/ids';

export interface RefundRequest extends Pick<
  Refund,
  'paymentId' | 'payerId' | 'amountCents' | 'currency' | 'cause'
> {
  /** Tells apart several refunds of one payment with one cause: the tickets' ids, say. */
  key?: string;
}

/**
 * Only writes. The sweep sends the refund; `sendRefund` after the commit does so sooner.
 * Returns its id, or null where the amount is zero.
 */
export function queueRefund(
  context: Context,
  transaction: Transaction,
  { key = '', paymentId, payerId, amountCents, currency, cause }: RefundRequest,
): string | null {
  if (amountCents === 0) return null;
  const id = fixedId(paymentId, cause, key);
  const now = context.now();
  transaction.create(context.collection('refunds').doc(id), {
    id,
    paymentId,
    payerId,
    amountCents,
    currency,
    cause,
    state: 'sending',
    failures: 0,
    dueAt: now,
    sentAt: null,
    createdAt: now,
  });
  transaction.update(context.collection('payments').doc(paymentId), {
    refundDueCents: FieldValue.increment(amountCents),
  });
  return id;
}
