import { paymentsRefusal, type Payment } from '@footlight/domain';
import { GrpcStatus } from 'firebase-admin/firestore';
import type { Handler } from '../../core/feature';
import { requireAppUrl } from '../../core/guards';
import { askProvider } from './askProvider';
import { findAttempts, progressOf } from './attempts';
import { writeMemo } from './memo';
import { payables } from './payables';
import { settlePayment } from './settlePayment';

export const createPayment: Handler<'payments', 'createPayment'> = async (
  call,
  { returnUrl, ...purchase },
) => {
  const gateway = call.port('payments');
  requireAppUrl(call, returnUrl);
  const { latest, nextId: id } = await findAttempts(call, purchase);
  const earlier = latest && (await settlePayment(call, latest));
  if (earlier?.state === 'paid' && !earlier.returnedBecause) return progressOf(earlier);
  const bill = await payables[purchase.kind].bill(call, purchase.id);
  if (earlier?.state === 'pending') return progressOf(earlier);
  if (!id) throw paymentsRefusal('tooManyAttempts');

  // The provider goes first: nobody learns its address, and so nobody can pay, until we have a record.
  const { gatewayId, url } = await askProvider(
    gateway.createPayment({
      reference: id,
      memo: writeMemo({ ...bill, id, purchase }),
      description: `${bill.title} · ${bill.itemName}`,
      amountCents: bill.amountCents,
      currency: bill.currency,
      returnUrl,
    }),
  );
  const now = call.now();
  const payment: Payment = {
    ...bill,
    id,
    payerId: call.uid,
    purchase,
    state: 'pending',
    returnedBecause: null,
    gatewayId,
    url,
    refundDueCents: 0,
    refundedCents: 0,
    checkAt: now,
    paidAt: null,
    createdAt: now,
  };
  const ref = call.collection('payments').doc(id);
  await ref.create(payment).catch((error: { code?: unknown }) => {
    if (error.code !== GrpcStatus.ALREADY_EXISTS) throw error;
  });
  return progressOf(payment);
};
