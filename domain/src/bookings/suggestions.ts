import { freeSpansOn } from '../acts/availability';
import { HOUR, instantAt, type Day, type Span } from '../core';
import type { GigConditions } from './slot';

/** The free stretches of a day that are long enough for the service. */
export function roomForGig(
  { schedule, minHours, now }: GigConditions,
  day: Day,
  timeZone: string,
): Span[] {
  return freeSpansOn(schedule, day, now, timeZone).filter(
    ({ startAt, endAt }) => endAt.getTime() - startAt.getTime() >= (minHours ?? 0) * HOUR,
  );
}

/** Gigs that start on the hour and fit a free stretch: as long as `wanted`, or cut short by its end. */
export function suggestGigs(
  free: Span[],
  {
    day,
    timeZone,
    wanted,
    shortest,
  }: { day: Day; timeZone: string; wanted: number; shortest: number },
): Span[] {
  return Array.from({ length: 24 }, (_, hour) => instantAt(day, hour * 60, timeZone)).flatMap(
    (startAt) => {
      const room = startAt && free.find((span) => span.startAt <= startAt && startAt < span.endAt);
      if (!room) return [];
      const length = Math.min(Math.max(wanted, shortest), room.endAt.getTime() - startAt.getTime());
      return length < shortest ? [] : [{ startAt, endAt: new Date(startAt.getTime() + length) }];
    },
  );
}
