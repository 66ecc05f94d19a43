import { after, DAY, dayIn, HOUR, MINUTE, shiftDay, type Day } from '../core';
import { hoursBetween, sumOverHour } from './buckets';
import type { Counters, Takings } from './records';

const FEWEST_DAYS = 7;
const MOST_BARS = 45;

export interface DaysTakings extends Takings {
  firstDay: Day;
  lastDay: Day;
}

function takingsOfHour(minutes: Counters<Takings>, startAt: Date): Takings {
  return {
    tickets: sumOverHour(startAt, MINUTE, (key) => minutes[key]?.tickets),
    cents: sumOverHour(startAt, MINUTE, (key) => minutes[key]?.cents),
  };
}

/** The sixty minutes that end with the current one. */
export function lastHourOfSales(minutes: Counters<Takings>, now: Date): Takings {
  return takingsOfHour(minutes, after(now, MINUTE - HOUR));
}

/** The 24 hours that end with the one holding `until`. */
export function salesByHour(
  minutes: Counters<Takings>,
  until: Date,
  timeZone: string,
): (Takings & { startAt: Date })[] {
  return hoursBetween(after(until, HOUR - DAY), until, timeZone).map((startAt) => ({
    startAt,
    ...takingsOfHour(minutes, startAt),
  }));
}

/** The ids of the `SalesDay` documents that hold those 24 hours. */
export function salesDayIds(until: Date): [Day, Day] {
  const today = dayIn(until, 'UTC');
  return [shiftDay(today, -1), today];
}

/** By default from the first sale of any of the events. A long on-sale gets several days a bar. */
export function salesByDay(
  events: readonly Counters<Takings>[],
  until: Day,
  since?: Day,
): DaysTakings[] {
  const entries = events.flatMap((days) => Object.entries(days));
  const first =
    since ??
    entries.reduce(
      (earliest, [day]) => (day < earliest ? day : earliest),
      shiftDay(until, 1 - FEWEST_DAYS),
    );
  const dayCount = (Date.parse(until) - Date.parse(first)) / DAY + 1;
  const width = Math.ceil(dayCount / MOST_BARS);
  return Array.from({ length: Math.ceil(dayCount / width) }, (_, barsBack) => {
    const lastDay = shiftDay(until, -barsBack * width);
    const firstDay = shiftDay(lastDay, 1 - width);
    const within = entries.filter(([day]) => day >= firstDay && day <= lastDay);
    const sum = (name: keyof Takings): number =>
      within.reduce((total, [, takings]) => total + (takings?.[name] ?? 0), 0);
    return { firstDay, lastDay, tickets: sum('tickets'), cents: sum('cents') };
  }).reverse();
}
