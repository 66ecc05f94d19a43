import { z } from 'zod';
import { currencyDigits, instantSchema, type Span } from '../core';
import { EVENT_LIMITS } from './details';
import type { TicketTier } from './records';

export const tierDetailsSchema = z.object({
  name: z.string().trim().min(1).max(EVENT_LIMITS.tierName),
  priceCents: z.int().min(0),
  quantity: z.int().min(1).max(EVENT_LIMITS.tierSeats),
  /** Left out, the tier sells until the event ends. */
  salesEndAt: instantSchema.optional(),
});

export type TierDetailsInput = z.input<typeof tierDetailsSchema>;

export function maxTicketPriceCents(currency: string): number {
  return EVENT_LIMITS.price * 10 ** currencyDigits(currency);
}

export function lowestTierPrice(tiers: Pick<TicketTier, 'priceCents'>[]): number | null {
  return tiers.length > 0 ? Math.min(...tiers.map(({ priceCents }) => priceCents)) : null;
}

/** A deadline set to the event's start or end moves with it. Any other stays, up to the new end. */
export function movedSalesEnd(salesEndAt: Date, before: Span, next: Span): Date {
  if (salesEndAt.getTime() === before.startAt.getTime()) return next.startAt;
  return salesEndAt >= before.endAt || salesEndAt > next.endAt ? next.endAt : salesEndAt;
}
