import {
  after,
  boundaryAt,
  DAY,
  dayIn,
  HOUR,
  overlaps,
  shiftDay,
  spanOfDay,
  weekdayOf,
  type Day,
  type Span,
} from '../core';
import type { Schedule } from './records';
import { cutSpans, joinSpans, padSpan } from './spans';

/** How far ahead a booking must start. */
export const LEAD_TIME = 24 * HOUR;

type Hours = Pick<Schedule, 'rules' | 'blockedDates' | 'timeZone'>;
type ScheduleData = Omit<Schedule, 'id'>;

/** The weekly hours as instants, less blocked days, on every day that can reach into the span. */
function openSpans({ rules, blockedDates, timeZone }: Hours, { startAt, endAt }: Span): Span[] {
  const reach = Math.floor(Math.max(0, ...rules.map(({ endMin }) => endMin)) / 1440);
  const [first, last] = [shiftDay(dayIn(startAt, timeZone), -reach), dayIn(endAt, timeZone)];
  const windows: Span[] = [];
  for (let day = first; day <= last; day = shiftDay(day, 1)) {
    for (const { weekday, startMin, endMin } of rules) {
      if (weekday !== weekdayOf(day)) continue;
      windows.push({
        startAt: boundaryAt(day, startMin, timeZone),
        endAt: boundaryAt(day, endMin, timeZone),
      });
    }
  }
  const blocked = blockedDates.filter((day) => day >= first && day <= last);
  return cutSpans(
    joinSpans(windows),
    blocked.map((day) => spanOfDay(day, timeZone)),
  );
}

function getBusySpans({ busy, gapMinutes }: ScheduleData): Span[] {
  return busy.map((span) => padSpan(span, gapMinutes));
}

export function fitsAvailability(slot: Hours & Span): boolean {
  const { startAt, endAt } = slot;
  return (
    startAt < endAt &&
    openSpans(slot, slot).some((open) => open.startAt <= startAt && endAt <= open.endAt)
  );
}

export function slotProblem(
  schedule: ScheduleData,
  { startAt, endAt }: Span,
): 'outsideAvailability' | 'slotTaken' | null {
  if (!fitsAvailability({ ...schedule, startAt, endAt })) return 'outsideAvailability';
  return getBusySpans(schedule).some((taken) => overlaps(taken, { startAt, endAt }))
    ? 'slotTaken'
    : null;
}

/** Bookable stretches in which a gig can start on a day in `timeZone`. They run up to 24 h past its end. */
export function freeSpansOn(
  schedule: ScheduleData,
  day: Day,
  now: Date,
  timeZone = schedule.timeZone,
): Span[] {
  const { startAt: dawn, endAt: midnight } = spanOfDay(day, timeZone);
  const from = new Date(Math.max(dawn.getTime(), now.getTime() + LEAD_TIME));
  const until = after(midnight, DAY);
  if (from >= midnight) return [];
  return cutSpans(openSpans(schedule, { startAt: from, endAt: until }), getBusySpans(schedule))
    .filter((free) => overlaps(free, { startAt: from, endAt: midnight }))
    .map(({ startAt, endAt }) => ({
      startAt: startAt < from ? from : startAt,
      endAt: endAt > until ? until : endAt,
    }));
}
