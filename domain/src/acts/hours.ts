import { DAY, overlaps, shiftDay, spanOfDay, type Day, type Span } from '../core';
import { actsRefusal } from './actions';
import { ACT_LIMITS } from './limits';
import type { BlockedDate, WeeklyWindow } from './records';

/** From clock times. An end at or before the start is on the next day. */
export function weeklyWindow(weekday: number, from: number, until: number): WeeklyWindow {
  return { weekday, startMin: from, endMin: until > from ? until : until + 1440 };
}

export interface DayRange {
  first: Day;
  last: Day;
}

export function countDays({ first, last }: DayRange): number {
  return (Date.parse(last) - Date.parse(first)) / DAY + 1;
}

export function getRangeSpan({ first, last }: DayRange, timeZone: string): Span {
  return { startAt: spanOfDay(first, timeZone).startAt, endAt: spanOfDay(last, timeZone).endAt };
}

export function daysToBlock({ first, last }: DayRange, today: Day): Day[] {
  const { blockedDaysAhead, blockedDaysAtOnce } = ACT_LIMITS;
  const length = countDays({ first, last });
  if (first < today || last > shiftDay(today, blockedDaysAhead))
    throw actsRefusal('dateOutOfReach', { days: blockedDaysAhead });
  if (length > blockedDaysAtOnce) throw actsRefusal('tooManyDates', { days: blockedDaysAtOnce });
  return Array.from({ length }, (_, index) => shiftDay(first, index));
}

export interface BlockedRange extends DayRange {
  reason: string | null;
  ids: string[];
}

/** Days in a row with the same reason, as one range. `blocks` are in date order. */
export function blockedRanges(blocks: BlockedDate[]): BlockedRange[] {
  const ranges: BlockedRange[] = [];
  for (const { id, date, reason } of blocks) {
    const open = ranges.at(-1);
    if (open?.reason === reason && shiftDay(open.last, 1) === date) {
      open.last = date;
      open.ids.push(id);
    } else ranges.push({ first: date, last: date, reason, ids: [id] });
  }
  return ranges;
}

/** The `blocks` whose calendar day in `timeZone` overlaps `span`. */
export function findOverlappingBlocks(
  blocks: BlockedDate[],
  span: Span,
  timeZone: string,
): BlockedDate[] {
  return blocks.filter(({ date }) => overlaps(spanOfDay(date, timeZone), span));
}
