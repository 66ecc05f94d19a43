import type { Schedule, Service, WeeklyWindow } from '../acts/records';
import { findBookableSpans } from '../bookings/suggestions';
import type { Day } from '../core';

/** The weekdays on which a gig could start: a window past midnight counts for the next day too. */
export function workingWeekdays(rules: WeeklyWindow[]): number[] {
  return [0, 1, 2, 3, 4, 5, 6].filter((day) =>
    rules.some(({ weekday, endMin }) => ((day - weekday + 7) % 7) * 1440 < endMin),
  );
}

/** Whether a free span that starts on `day` is long enough for one of `services`. */
export function canPlayOn(
  schedule: Schedule,
  services: Pick<Service, 'minHours'>[],
  day: Day,
  now: Date,
): boolean {
  return services.some(
    ({ minHours }) => findBookableSpans({ schedule, minHours, now }, day).length > 0,
  );
}
