import { hasPayoutLeft, payoutIdOf, type Payout, type PayoutSource } from '@footlight/domain';
import type { DocumentReference, Transaction } from 'firebase-admin/firestore';
import type { Context } from '../../core/context';
import { find } from '../../core/read';

export type PayoutPlan = Pick<
  Payout,
  | 'payeeId'
  | 'source'
  | 'title'
  | 'startAt'
  | 'timeZone'
  | 'amountCents'
  | 'commissionCents'
  | 'currency'
  | 'scheduledAt'
>;

export function payoutRef(context: Context, source: PayoutSource): DocumentReference<Payout> {
  return context.collection('payouts').doc(payoutIdOf(source));
}

/** Read it in the transaction that changes it, and ask `hasPayoutLeft` before promising anything. */
export function findPayout(
  context: Context,
  transaction: Transaction,
  source: PayoutSource,
): Promise<Payout | null> {
  return find(payoutRef(context, source), transaction);
}

/** Only writes, and nothing for zero. A source has one payout, so a second fails the transaction. */
export function schedulePayout(context: Context, transaction: Transaction, plan: PayoutPlan): void {
  if (plan.amountCents === 0) return;
  const ref = payoutRef(context, plan.source);
  transaction.create(ref, {
    ...plan,
    id: ref.id,
    state: 'scheduled',
    waitsFor: null,
    failures: 0,
    dueAt: plan.scheduledAt,
    sentAt: null,
    createdAt: context.now(),
  });
}

function revise(
  context: Context,
  transaction: Transaction,
  payout: Payout,
  changes: Partial<Payout>,
): void {
  if (hasPayoutLeft(payout)) throw new Error('A payout that has left cannot change.');
  transaction.update(payoutRef(context, payout.source), changes);
}

/** It stays until `changePayout` or `voidPayout`. */
export function holdPayout(context: Context, transaction: Transaction, payout: Payout): void {
  revise(context, transaction, payout, { state: 'held', dueAt: null, waitsFor: null });
}

export function voidPayout(context: Context, transaction: Transaction, payout: Payout): void {
  revise(context, transaction, payout, {
    state: 'void',
    amountCents: 0,
    commissionCents: 0,
    dueAt: null,
    waitsFor: null,
  });
}

/** Sets a new amount and ends any hold. Zero voids it. */
export function changePayout(
  context: Context,
  transaction: Transaction,
  payout: Payout,
  changes: Pick<Payout, 'amountCents'> & Partial<Pick<Payout, 'commissionCents' | 'scheduledAt'>>,
): void {
  if (changes.amountCents === 0) return voidPayout(context, transaction, payout);
  const dueAt = changes.scheduledAt ?? payout.scheduledAt;
  revise(context, transaction, payout, { ...changes, state: 'scheduled', dueAt });
}
