import type { Booking } from '../bookings/records';

export interface BreakEven {
  /** Takings less the cost. */
  balanceCents: number;
  /** Null when the tickets still on sale can't close the gap. */
  ticketsToGo: number | null;
}

export function lineupCostOf(
  bookings: readonly Pick<Booking, 'paidAt' | 'totalCents' | 'refundedCents'>[],
): number {
  return bookings
    .filter(({ paidAt }) => paidAt)
    .reduce((cost, { totalCents, refundedCents }) => cost + totalCents - refundedCents, 0);
}

/** Assumes that the cheapest seats sell first, so the count never flatters. */
export function breakEven(
  costCents: number,
  netCents: number,
  unsold: readonly { priceCents: number; seats: number }[],
): BreakEven {
  let gapCents = costCents - netCents;
  let tickets = 0;
  const paying = unsold.filter(({ priceCents }) => priceCents > 0);
  for (const { priceCents, seats } of paying.sort((a, b) => a.priceCents - b.priceCents)) {
    const needed = Math.min(seats, Math.max(0, Math.ceil(gapCents / priceCents)));
    tickets += needed;
    gapCents -= needed * priceCents;
  }
  return { balanceCents: netCents - costCents, ticketsToGo: gapCents > 0 ? null : tickets };
}
