import { after, type Span } from '../core';
import { bucketOf, hoursBetween, QUARTER_HOUR, startOfHourIn, sumOverHour } from '../sales/buckets';
import type { Attendance, Turnout } from './records';

const MOST_HOURS = 72;

export interface TurnoutTotals extends Turnout {
  absent: number;
  /** From 0 to 1. */
  share: number;
}

/** What letting one person in at a time adds to the head count, or what taking that back removes. */
export function admissionChange(tierId: string, at: Date, admitted: 1 | -1): Partial<Attendance> {
  return {
    tiers: { [tierId]: { admitted } },
    quarters: { [bucketOf(at, QUARTER_HOUR)]: admitted },
  };
}

/** Of one tier, or of the whole event. */
export function turnoutOf(
  attendance: Attendance | null | undefined,
  tierId?: string,
): TurnoutTotals {
  const tiers = tierId ? [attendance?.tiers[tierId]] : Object.values(attendance?.tiers ?? {});
  const expected = tiers.reduce((sum, tier) => sum + (tier?.expected ?? 0), 0);
  const admitted = tiers.reduce((sum, tier) => sum + (tier?.admitted ?? 0), 0);
  return {
    expected,
    admitted,
    absent: expected - admitted,
    share: expected && admitted / expected,
  };
}

/** Each hour of the event, and any other hour in which someone was let in. */
export function checkInsByHour(
  attendance: Attendance | null,
  { startAt, endAt, timeZone }: Span & { timeZone: string },
): { startAt: Date; admitted: number }[] {
  const quarters = attendance?.quarters ?? {};
  const listed = hoursBetween(startAt, after(endAt, -1), timeZone).slice(0, MOST_HOURS);
  const busy = Object.keys(quarters)
    .filter((key) => quarters[key])
    .map((key) => startOfHourIn(new Date(Number(key) * QUARTER_HOUR), timeZone));
  return [...new Set([...listed, ...busy].map(Number))]
    .sort((a, b) => a - b)
    .map((time) => ({
      startAt: new Date(time),
      admitted: sumOverHour(new Date(time), QUARTER_HOUR, (key) => quarters[key]),
    }));
}
