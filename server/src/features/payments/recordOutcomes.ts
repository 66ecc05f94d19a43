import { commonRefusal, type NoticeKind, type Payment, type ReturnCause } from '@footlight/domain';
import type { Transaction } from 'firebase-admin/firestore';
import type { Context } from '../../core/context';
import { notify } from '../../core/notify';
import { readAll } from '../../core/readAll';
import type { PaymentStatus } from '../../ports';
import { writeMemo, type PaymentMemo } from './memo';
import type { Settlement } from './payable';
import { payables } from './payables';
import { paymentNotice } from './paymentNotice';
import { queueRefund } from './refunds';

/** A payment as a caller describes it. */
export type ClaimedPayment = PaymentMemo &
  Pick<Payment, 'gatewayId'> &
  Partial<Pick<Payment, 'state'>>;

export interface Outcome<Known = Payment> {
  payment: Known;
  status: PaymentStatus;
}

export interface Recorded {
  payment: Payment;
  refundId: string | null;
}

const RETURN_NOTICES: Record<ReturnCause, NoticeKind> = {
  tooLate: 'paymentTooLate',
  soldOut: 'paymentAfterSellOut',
  alreadyPaid: 'paymentRepeated',
  wrongAmount: 'paymentMismatched',
};

/** Otherwise a forged webhook could credit one paid charge to another payment. */
function asClaimed(stored: Payment | null, claimed: ClaimedPayment): Payment {
  if (!stored || stored.gatewayId !== claimed.gatewayId || writeMemo(stored) !== writeMemo(claimed))
    throw commonRefusal('notFound');
  return stored;
}

function isNews({ payment, status }: Outcome): boolean {
  return payment.state !== 'paid' && payment.state !== status.state;
}

function isRightAmount({ payment, status }: Outcome): boolean {
  return payment.amountCents === status.amountCents && payment.currency === status.currency;
}

function record(
  context: Context,
  transaction: Transaction,
  outcome: Outcome,
  refusedBecause: ReturnCause | null,
): Recorded {
  const { state, amountCents, currency } = outcome.status;
  const returnedBecause = isRightAmount(outcome) ? refusedBecause : 'wrongAmount';
  const changes = {
    state,
    ...(state === 'paid' && {
      amountCents,
      currency,
      returnedBecause,
      checkAt: null,
      paidAt: context.now(),
    }),
  };
  const payment = { ...outcome.payment, ...changes };
  transaction.update(context.collection('payments').doc(payment.id), changes);
  const cause = payment.returnedBecause;
  if (!cause) return { payment, refundId: null };
  notify(context, transaction, {
    ...paymentNotice(payment, amountCents),
    kind: RETURN_NOTICES[cause],
  });
  return {
    payment,
    refundId: queueRefund(context, transaction, { ...payment, paymentId: payment.id, cause }),
  };
}

/** Records what the provider said about one group's payments, with one read and one commit. */
export async function recordOutcomes(
  context: Context,
  outcomes: Outcome<ClaimedPayment>[],
): Promise<Recorded[]> {
  if (!outcomes[0]) return [];
  const payable = payables[outcomes[0].payment.purchase.kind];
  const payments = context.collection('payments');
  const refs = outcomes.flatMap(({ payment }) => [
    payments.doc(payment.id),
    ...payable.reads(context, payment),
  ]);
  return context.db.runTransaction(async (transaction) => {
    const stored = await readAll(transaction, refs);
    const current = outcomes.map(({ payment, status }) => ({
      payment: asClaimed(stored(payments.doc(payment.id)), payment),
      status,
    }));
    const settlement: Settlement = { paid: [], failed: [], stored };
    for (const outcome of current.filter(isNews)) {
      if (outcome.status.state === 'failed') settlement.failed.push(outcome.payment);
      else if (isRightAmount(outcome)) settlement.paid.push(outcome.payment);
    }
    const hasWork = settlement.paid.length + settlement.failed.length > 0;
    const refused = hasWork ? await payable.settle(context, transaction, settlement) : null;
    return current.map((outcome) =>
      isNews(outcome)
        ? record(context, transaction, outcome, refused?.get(outcome.payment.id) ?? null)
        : { payment: outcome.payment, refundId: null },
    );
  });
}
