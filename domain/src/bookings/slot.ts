import { LEAD_TIME, slotProblem } from '../acts/availability';
import type { EntertainerProfile, Schedule } from '../acts/records';
import { getDurationMs } from '../acts/spans';
import {
  after,
  DAY,
  distanceKm,
  HOUR,
  instantAt,
  type Day,
  type Refusal,
  type Span,
} from '../core';
import type { City } from '../places/records';
import { bookingsRefusal } from './actions';

export const LONGEST_GIG = 24 * HOUR;
const BOOKING_HORIZON = 730 * DAY;

/** An end at or before the start is on the next day. Null where the clocks skip either time. */
export function gigSpan(day: Day, startMin: number, endMin: number, timeZone: string): Span | null {
  const startAt = instantAt(day, startMin, timeZone);
  const endAt = instantAt(day, endMin > startMin ? endMin : endMin + 1440, timeZone);
  return startAt && endAt && { startAt, endAt };
}

export interface GigConditions {
  schedule: Schedule;
  minHours: number | null;
  now: Date;
}

/** Why a time can't be requested. The form and the server ask the same question. */
export function gigTimeRefusal({
  span,
  schedule,
  minHours,
  now,
}: GigConditions & { span: Span }): Refusal | null {
  const duration = getDurationMs(span);
  if (duration <= 0) return bookingsRefusal('endsBeforeStart');
  if (duration > LONGEST_GIG) return bookingsRefusal('tooLong');
  if (span.startAt < after(now, LEAD_TIME)) return bookingsRefusal('tooSoon');
  if (span.startAt > after(now, BOOKING_HORIZON)) return bookingsRefusal('tooFarAhead');
  const problem = slotProblem(schedule, span);
  if (problem) return bookingsRefusal(problem);
  return minHours && duration < minHours * HOUR
    ? bookingsRefusal('tooShort', { hours: minHours })
    : null;
}

export function gigVenueRefusal(
  { baseCity, position, travelRadiusKm }: EntertainerProfile,
  venue: City,
): Refusal | null {
  const km = distanceKm(position, venue);
  // The position is rounded, so a small radius could otherwise shut out the act's own city.
  if (venue.id === baseCity.id || km <= travelRadiusKm) return null;
  return bookingsRefusal('tooFarAway', {
    city: venue.name,
    km: Math.ceil(km),
    radiusKm: travelRadiusKm,
  });
}
