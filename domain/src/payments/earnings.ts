import type { Booking } from '../bookings/records';
import { disputesCloseAt } from '../bookings/transitions';
import { firstOfMonth } from '../calendar/months';
import { dayIn, type Day } from '../core';
import { payoutIdOf, payoutStatus, type PayeeStanding, type PayoutStatus } from './payouts';
import type { Payout } from './records';

/** A payout, or the one that a paid gig will bring. */
export interface Earning extends Pick<
  Payout,
  | 'id'
  | 'source'
  | 'title'
  | 'startAt'
  | 'timeZone'
  | 'amountCents'
  | 'commissionCents'
  | 'currency'
> {
  status: PayoutStatus | 'upcoming';
  /** When it was sent, or else when it is to be. */
  payoutAt: Date;
}

export function earningOf(payout: Payout, standing: PayeeStanding): Earning {
  return {
    ...payout,
    status: payoutStatus(payout, standing),
    payoutAt: payout.sentAt ?? payout.scheduledAt,
  };
}

function expectedFrom(booking: Booking): Earning {
  const source = { kind: 'booking', id: booking.id } as const;
  return {
    id: payoutIdOf(source),
    source,
    title: booking.serviceTitle,
    startAt: booking.startAt,
    timeZone: booking.timeZone,
    amountCents: booking.payoutCents,
    commissionCents: booking.subtotalCents - booking.payoutCents,
    currency: booking.currency,
    status: booking.state === 'disputed' ? 'held' : 'upcoming',
    payoutAt: disputesCloseAt(booking),
  };
}

/** Everything still to come, soonest first. A gig that already has a payout counts once. */
export function pendingEarnings(
  gigs: Booking[],
  payouts: Payout[],
  standing: PayeeStanding,
): Earning[] {
  const all = [...gigs.map(expectedFrom), ...payouts.map((payout) => earningOf(payout, standing))];
  return [...new Map(all.map((earning) => [earning.id, earning])).values()].sort(
    (a, b) => a.payoutAt.getTime() - b.payoutAt.getTime(),
  );
}

export function sumAmounts(records: { amountCents: number }[]): number {
  return records.reduce((sum, { amountCents }) => sum + amountCents, 0);
}

export interface MonthTotal {
  month: Day;
  amountCents: number;
}

export function sentByMonth(payouts: Payout[], months: Day[], timeZone: string): MonthTotal[] {
  return months.map((month) => ({
    month,
    amountCents: sumAmounts(
      payouts.filter(({ sentAt }) => sentAt && firstOfMonth(dayIn(sentAt, timeZone)) === month),
    ),
  }));
}
