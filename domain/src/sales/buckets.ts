import { after, HOUR, MINUTE, minuteIn } from '../core';

export const QUARTER_HOUR = 15 * MINUTE;

/** The key of the stretch of time that holds an instant. Counted from 1970, it ignores clock changes. */
export function bucketOf(instant: Date, length: number): string {
  return String(Math.floor(instant.getTime() / length));
}

/** Sums `getCount` over the buckets of the hour that begins at `startAt`. */
export function sumOverHour(
  startAt: Date,
  bucketMs: number,
  getCount: (bucketKey: string) => number | undefined,
): number {
  let sum = 0;
  for (let offset = 0; offset < HOUR; offset += bucketMs) {
    sum += getCount(bucketOf(after(startAt, offset), bucketMs)) ?? 0;
  }
  return sum;
}

export function startOfHourIn(instant: Date, timeZone: string): Date {
  const minutesPast = minuteIn(instant, timeZone) % 60;
  return after(instant, -(instant.getTime() % MINUTE) - minutesPast * MINUTE);
}

/** The start of each hour from the one that holds `first` to the one that holds `last`. */
export function hoursBetween(first: Date, last: Date, timeZone: string): Date[] {
  const hours: Date[] = [];
  for (let hour = startOfHourIn(first, timeZone); hour <= last; hour = after(hour, HOUR)) {
    hours.push(hour);
  }
  return hours;
}
