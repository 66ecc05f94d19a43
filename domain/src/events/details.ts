import { addMonths } from 'date-fns/addMonths';
import { z } from 'zod';
import {
  boundaryAt,
  DAY,
  dayIn,
  distanceKm,
  foldText,
  instantSchema,
  isVideoKey,
  mediaKeySchema,
  minuteIn,
  pointSchema,
  shiftDay,
  type Span,
} from '../core';
import { EVENT_CATEGORIES, type LiveEvent } from './records';

export const EVENT_LIMITS = {
  title: 80,
  description: 2000,
  venueName: 80,
  address: 160,
  days: 14,
  /** From publication to the end. Keeps `EventSales.days` and `Attendance.quarters` under 1 MiB. */
  monthsOnSale: 18,
  pinKm: 60,
  tiers: 8,
  tierName: 40,
  tierSeats: 100_000,
  /** In whole units of the currency. */
  price: 1_000_000,
  invitations: 20,
  bookings: 40,
};

/** Nudging the pin to the right door isn't a new venue. */
const SAME_VENUE_KM = 0.5;

/** A draft may lack its venue; publishing asks for it. */
export const eventDetailsSchema = pointSchema.extend({
  title: z.string().trim().min(1).max(EVENT_LIMITS.title),
  description: z.string().trim().max(EVENT_LIMITS.description),
  category: z.enum(EVENT_CATEGORIES),
  posterKey: mediaKeySchema.refine((key) => !isVideoKey(key)).nullable(),
  startAt: instantSchema,
  endAt: instantSchema,
  cityId: z.string().max(20),
  venueName: z.string().trim().max(EVENT_LIMITS.venueName),
  address: z.string().trim().max(EVENT_LIMITS.address),
});

export type EventDetails = z.output<typeof eventDetailsSchema>;
export type EventTimeProblem =
  'endBeforeStart' | 'tooLong' | 'tooFarAhead' | 'startInPast' | 'endInPast';
type WhenAndWhere = Pick<LiveEvent, 'startAt' | 'endAt' | 'venueName' | 'address' | 'lat' | 'lng'>;

export function detailsOfEvent(event: LiveEvent): EventDetails {
  const { title, description, category, posterKey, startAt, endAt, venueName, address, lat, lng } =
    event;
  const cityId = event.city.id;
  return {
    title,
    description,
    category,
    posterKey,
    startAt,
    endAt,
    venueName,
    address,
    lat,
    lng,
    cityId,
  };
}

/** `saved.startAt` may be in the past, so that a running event can still be edited. */
export function eventTimeProblem(
  { startAt, endAt }: Span,
  now: Date,
  saved?: Pick<LiveEvent, 'startAt' | 'publishedAt'> | null,
): EventTimeProblem | null {
  if (endAt <= startAt) return 'endBeforeStart';
  if (endAt.getTime() - startAt.getTime() > EVENT_LIMITS.days * DAY) return 'tooLong';
  if (endAt > addMonths(saved?.publishedAt ?? now, EVENT_LIMITS.monthsOnSale)) return 'tooFarAhead';
  if (startAt <= now && startAt.getTime() !== saved?.startAt.getTime()) return 'startInPast';
  return endAt <= now ? 'endInPast' : null;
}

/** Whether people now get another date or venue than they agreed to. A later end takes nothing away. */
export function isEventMoved(before: WhenAndWhere, next: WhenAndWhere): boolean {
  return (
    next.startAt.getTime() !== before.startAt.getTime() ||
    next.endAt < before.endAt ||
    foldText(next.venueName) !== foldText(before.venueName) ||
    foldText(next.address) !== foldText(before.address) ||
    distanceKm(before, next) > SAME_VENUE_KM
  );
}

/** The same weekday and clock times, in the first later week that is still ahead. */
export function nextEdition({ startAt, endAt }: Span, timeZone: string, now: Date): Span {
  const weeks = Math.max(1, Math.ceil((now.getTime() + DAY - startAt.getTime()) / (7 * DAY)));
  const later = (instant: Date): Date =>
    boundaryAt(
      shiftDay(dayIn(instant, timeZone), 7 * weeks),
      minuteIn(instant, timeZone),
      timeZone,
    );
  return { startAt: later(startAt), endAt: later(endAt) };
}

export function eventPlace(event: Pick<LiveEvent, 'venueName' | 'address' | 'city'>): string {
  return [event.venueName, event.address, event.city.name].filter(Boolean).join(', ');
}
