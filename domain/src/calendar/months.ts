import { shiftDay, type Day } from '../core';

export function firstOfMonth(day: Day): Day {
  return `${day.slice(0, 8)}01`;
}

/** The first days of `count` months, ending with this day's. */
export function recentMonths(day: Day, count: number): Day[] {
  const first = firstOfMonth(day);
  return count === 0 ? [] : [...recentMonths(shiftDay(first, -1), count - 1), first];
}
