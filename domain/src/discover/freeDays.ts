import { freeSpansOn } from '../acts/availability';
import type { Schedule, Service, WeeklyWindow } from '../acts/records';
import { HOUR, type Day } from '../core';

/** The weekdays on which a gig could start: a window past midnight counts for the next day too. */
export function workingWeekdays(rules: WeeklyWindow[]): number[] {
  return [0, 1, 2, 3, 4, 5, 6].filter((day) =>
    rules.some(({ weekday, endMin }) => ((day - weekday + 7) % 7) * 1440 < endMin),
  );
}

/** Whether a stretch that starts on the day is long enough for one of the services. */
export function canPlayOn(
  schedule: Schedule,
  services: Pick<Service, 'minHours'>[],
  day: Day,
  now: Date,
): boolean {
  return freeSpansOn(schedule, day, now).some(({ startAt, endAt }) =>
    services.some(({ minHours }) => endAt.getTime() - startAt.getTime() >= (minHours ?? 0) * HOUR),
  );
}
