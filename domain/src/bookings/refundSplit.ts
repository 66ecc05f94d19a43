import { after, DAY, HOUR } from '../core';
import { percentOf } from './quote';
import type { Booking, BookingSide, Quote } from './records';

export interface RefundSplit {
  refundCents: number;
  payoutCents: number;
  platformCents: number;
}

/** The refund rounds half up and the payout down, so the platform's rest is never negative. */
export function splitRefund(quote: Quote, refundPercent: number): RefundSplit {
  const refundCents = percentOf(quote.totalCents, refundPercent);
  const payoutCents = Math.floor((quote.payoutCents * (100 - refundPercent)) / 100);
  return { refundCents, payoutCents, platformCents: quote.totalCents - refundCents - payoutCents };
}

/** The entertainer's payout: as quoted, or what a refund left of it. */
export function getNetPayoutCents({ payoutCents, refundedCents, earnedCents }: Booking): number {
  return refundedCents > 0 ? earnedCents : payoutCents;
}

export function refundDeadlines(startAt: Date): { fullBefore: Date; halfUntil: Date } {
  return { fullBefore: after(startAt, -7 * DAY), halfUntil: after(startAt, -48 * HOUR) };
}

interface Cancellation {
  quote: Quote;
  startAt: Date;
  now: Date;
  by: BookingSide;
}

export function splitCancellation({ quote, startAt, now, by }: Cancellation): RefundSplit {
  const { fullBefore, halfUntil } = refundDeadlines(startAt);
  if (by === 'entertainer' || now < fullBefore) return splitRefund(quote, 100);
  return splitRefund(quote, now <= halfUntil ? 50 : 0);
}
