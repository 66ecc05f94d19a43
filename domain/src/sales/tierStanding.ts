import type { TicketTier } from '../events/records';
import type { EventSales } from './records';
import { addUpSales } from './totals';

export interface TierStanding {
  sold: number;
  guests: number;
  held: number;
  left: number;
  netCents: number;
  /** Every seat is issued. Held seats may still come back, so they don't count. */
  isSoldOut: boolean;
}

/** A tier's own `sold` counts held and issued seats; the promoter's figure counts only paid ones. */
export function tierStanding(
  tier: Pick<TicketTier, 'id' | 'quantity' | 'sold'>,
  sales: Pick<EventSales, 'tiers'> | null,
): TierStanding {
  const { sold, guests, netCents } = addUpSales([sales?.tiers[tier.id]]);
  const issued = sold + guests;
  // The two documents reach a listener separately, so for a moment either may be the newer.
  const held = Math.max(0, tier.sold - issued);
  const left = Math.max(0, tier.quantity - issued - held);
  return { sold, guests, held, left, netCents, isSoldOut: issued >= tier.quantity };
}
