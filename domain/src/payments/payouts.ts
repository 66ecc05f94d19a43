import type { Payout, PayoutSource } from './records';

export function payoutIdOf({ kind, id }: PayoutSource): string {
  return `${kind}_${id}`;
}

/** True from the first try on, since a try that failed may have moved the money all the same. */
export function hasPayoutLeft(payout: Pick<Payout, 'state'> | null): boolean {
  return payout !== null && ['sending', 'sent', 'failed'].includes(payout.state);
}

export interface PayeeStanding {
  hasAccount: boolean;
  isVerified: boolean;
}

export function payoutObstacle({ hasAccount, isVerified }: PayeeStanding): Payout['waitsFor'] {
  if (!isVerified) return 'verification';
  return hasAccount ? null : 'account';
}

export type PayoutStatus = Payout['state'] | NonNullable<Payout['waitsFor']>;

/** What to tell the payee. It names an obstacle before the payout is due, while there is time to act. */
export function payoutStatus(payout: Pick<Payout, 'state'>, standing: PayeeStanding): PayoutStatus {
  const isUnderWay = payout.state === 'scheduled' || payout.state === 'sending';
  return (isUnderWay && payoutObstacle(standing)) || payout.state;
}
