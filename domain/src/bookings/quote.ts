import type { Rate } from '../acts/records';
import { HOUR, type Span } from '../core';
import type { Quote } from './records';

const FEE_PERCENT = 10;
const COMMISSION_PERCENT = 10;

/** Whole minor units, half up. */
export function percentOf(cents: number, percent: number): number {
  return Math.round((cents * percent) / 100);
}

/** Elapsed time, whatever the clocks did, rounded up to a quarter hour. */
export function billedHours({ startAt, endAt }: Span): number {
  return Math.ceil((endAt.getTime() - startAt.getTime()) / (HOUR / 4)) / 4;
}

export function quoteBooking(gig: Rate & Span): Quote {
  const subtotalCents =
    gig.rateType === 'flat' ? gig.rateCents : Math.round(gig.rateCents * billedHours(gig));
  const feeCents = percentOf(subtotalCents, FEE_PERCENT);
  return {
    subtotalCents,
    feeCents,
    totalCents: subtotalCents + feeCents,
    payoutCents: subtotalCents - percentOf(subtotalCents, COMMISSION_PERCENT),
  };
}
