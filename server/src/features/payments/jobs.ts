import { nextPaymentCheckAt, type Payment, type Payout } from '@footlight/domain';
import type { Context } from '../../core/context';
import type { Job } from '../../core/feature';
import { sweepOver } from '../../core/read';
import { refreshPayoutAccount } from './payoutAccount';
import { sendPayout } from './sendPayout';
import { sendRefund } from './sendRefund';
import { settlePayment } from './settlePayment';

// Each record waits on the provider, not on the other records.
const SWEEP_OPTIONS = { concurrency: 25 };

async function checkPayment(context: Context, payment: Payment): Promise<void> {
  const { state } = await settlePayment(context, payment);
  const checkAt = state === 'paid' ? null : nextPaymentCheckAt(payment.createdAt, context.now());
  // Settling clears `checkAt` itself, unless another run set it again just afterwards.
  if (state === payment.state && checkAt?.getTime() !== payment.checkAt?.getTime()) {
    await context.collection('payments').doc(payment.id).update({ checkAt });
  }
}

async function sendDuePayout(context: Context, payout: Payout): Promise<void> {
  // The payee may have linked an account and never come back to the app.
  if (payout.waitsFor === 'account') await refreshPayoutAccount(context, payout.payeeId);
  await sendPayout(context, payout.id);
}

export const checkPayments: Job = (context) =>
  sweepOver(
    context.collection('payments').where('checkAt', '<=', context.now()),
    (payment) => checkPayment(context, payment),
    SWEEP_OPTIONS,
  );

export const sendRefunds: Job = (context) =>
  sweepOver(
    context.collection('refunds').where('dueAt', '<=', context.now()),
    ({ id }) => sendRefund(context, id),
    SWEEP_OPTIONS,
  );

export const sendPayouts: Job = (context) =>
  sweepOver(
    context.collection('payouts').where('dueAt', '<=', context.now()),
    (payout) => sendDuePayout(context, payout),
    SWEEP_OPTIONS,
  );
