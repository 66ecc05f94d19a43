import { after, DAY } from '../core';
import type { EventSales, TierSales } from './records';

export interface SalesTotals extends TierSales {
  /** Bought and not refunded. */
  sold: number;
  netCents: number;
}

export function addUpSales(tiers: readonly (Partial<TierSales> | undefined)[]): SalesTotals {
  const sum = (name: keyof TierSales): number =>
    tiers.reduce((total, tier) => total + (tier?.[name] ?? 0), 0);
  return {
    bought: sum('bought'),
    refunded: sum('refunded'),
    guests: sum('guests'),
    grossCents: sum('grossCents'),
    refundedCents: sum('refundedCents'),
    sold: sum('bought') - sum('refunded'),
    netCents: sum('grossCents') - sum('refundedCents'),
  };
}

export function salesTotalsOf(...events: (EventSales | null | undefined)[]): SalesTotals {
  return addUpSales(events.flatMap((sales) => Object.values(sales?.tiers ?? {})));
}

export function promoterPayoutAt({ endAt }: { endAt: Date }): Date {
  return after(endAt, 2 * DAY);
}
