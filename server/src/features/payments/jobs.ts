import { nextPaymentCheckAt } from '@footlight/domain';
import type { Query } from 'firebase-admin/firestore';
import type { Job } from '../../core/feature';
import { logFailure } from '../../core/log';
import { pagesOf } from '../../core/read';
import { refreshPayoutAccount } from './payoutAccount';
import { sendPayout } from './sendPayout';
import { sendRefund } from './sendRefund';
import { settlePayment } from './settlePayment';

const PROVIDER_CALLS_AT_ONCE = 25;

/** As `sweepOver`, but a page at once: each record waits on the provider, not on the others. */
async function sweepInParallel<Stored extends { id: string }>(
  query: Query<Stored>,
  work: (record: Stored) => Promise<void>,
): Promise<void> {
  for await (const page of pagesOf(query, PROVIDER_CALLS_AT_ONCE)) {
    await Promise.all(
      page.map((record) =>
        work(record).catch((error: unknown) => logFailure(`Sweeping ${record.id}`, error)),
      ),
    );
  }
}

export const checkPayments: Job = (context) => {
  const payments = context.collection('payments');
  return sweepInParallel(payments.where('checkAt', '<=', context.now()), async (payment) => {
    const { state } = await settlePayment(context, payment);
    const checkAt = state === 'paid' ? null : nextPaymentCheckAt(payment.createdAt, context.now());
    // Settling clears `checkAt` itself, unless another run set it again just afterwards.
    if (state === payment.state && checkAt?.getTime() !== payment.checkAt?.getTime()) {
      await payments.doc(payment.id).update({ checkAt });
    }
  });
};

export const sendRefunds: Job = (context) =>
  sweepInParallel(context.collection('refunds').where('dueAt', '<=', context.now()), ({ id }) =>
    sendRefund(context, id),
  );

export const sendPayouts: Job = (context) =>
  sweepInParallel(
    context.collection('payouts').where('dueAt', '<=', context.now()),
    async (payout) => {
      // The payee may have linked an account and never come back to the app.
      if (payout.waitsFor === 'account') await refreshPayoutAccount(context, payout.payeeId);
      await sendPayout(context, payout.id);
    },
  );
