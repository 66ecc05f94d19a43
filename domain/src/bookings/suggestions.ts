import { freeSpansOn } from '../acts/availability';
import { getDurationMs } from '../acts/spans';
import { after, HOUR, instantAt, type Day, type Span } from '../core';
import type { GigConditions } from './slot';

/** The free spans that start on `day` in `timeZone` and last at least `minHours`. */
export function findBookableSpans(
  { schedule, minHours, now }: GigConditions,
  day: Day,
  timeZone = schedule.timeZone,
): Span[] {
  return freeSpansOn(schedule, day, now, timeZone).filter(
    (span) => getDurationMs(span) >= (minHours ?? 0) * HOUR,
  );
}

interface SuggestionOptions {
  day: Day;
  timeZone: string;
  preferredMs: number;
  minimumMs: number;
}

/** Gigs that start on each hour of `day`, last `preferredMs`, and are truncated to fit a free span. */
export function suggestGigs(
  freeSpans: Span[],
  { day, timeZone, preferredMs, minimumMs }: SuggestionOptions,
): Span[] {
  const startTimes = Array.from({ length: 24 }, (_, hour) => instantAt(day, hour * 60, timeZone));
  return startTimes.flatMap((startAt) => {
    const freeSpan =
      startAt && freeSpans.find((span) => span.startAt <= startAt && startAt < span.endAt);
    if (!freeSpan) return [];
    const remainingMs = getDurationMs({ startAt, endAt: freeSpan.endAt });
    if (remainingMs < minimumMs) return [];
    const durationMs = Math.min(Math.max(preferredMs, minimumMs), remainingMs);
    return [{ startAt, endAt: after(startAt, durationMs) }];
  });
}
