import { FieldValue } from 'firebase-admin/firestore';
import type { Context } from '../../core/context';
import { notify } from '../../core/notify';
import { load } from '../../core/read';
import { paymentNotice } from './paymentNotice';
import { trySending } from './trySending';

/** Tries a refund that is due. A provider's failure isn't thrown: the sweep tries again. */
export async function sendRefund(context: Context, id: string): Promise<void> {
  const gateway = context.port('payments');
  const ref = context.collection('refunds').doc(id);
  const { dueAt, failures, paymentId, amountCents, currency } = await load(ref);
  // An overlapping run may have sent it, or failed and set a later `dueAt`.
  if (!dueAt || dueAt > context.now()) return;
  const paymentRef = context.collection('payments').doc(paymentId);
  const payment = await load(paymentRef);
  const { gatewayId } = payment;
  const notice = paymentNotice(payment, amountCents);
  await trySending(context, {
    ref,
    failures,
    send: () => gateway.refund({ gatewayId, amountCents, currency, idempotencyKey: id }),
    onSent(transaction) {
      transaction.update(paymentRef, {
        refundDueCents: FieldValue.increment(-amountCents),
        refundedCents: FieldValue.increment(amountCents),
      });
      notify(context, transaction, { ...notice, kind: 'refundSent' });
    },
    onHandedToSupport: (transaction) =>
      notify(context, transaction, { ...notice, kind: 'refundDelayed', id: `delayed_${id}` }),
  });
}
