import { geohashForLocation } from 'geofire-common';
import {
  after,
  boundaryAt,
  dayIn,
  DEFAULT_RADIUS_KM,
  distanceKm,
  MINUTE,
  minuteIn,
  overlaps,
  shiftDay,
  weekdayOf,
  type Day,
  type Point,
  type Span,
} from '../core';

const KM_PER_DEGREE = 111;
/** The size of a four-character geohash, in degrees. */
const CELL = { lat: 180 / 1024, lng: 360 / 1024 };
/** The most values that Firestore takes in one `in` filter. */
const MAX_CELLS = 30;
/** The small hours belong to the night before. */
const NIGHT_ENDS_MIN = 6 * 60;

export type EventDates = 'tonight' | 'weekend' | { day: Day };

export function eventCell({ lat, lng }: Point): string {
  return geohashForLocation([Math.max(-90, Math.min(90, lat)), ((lng + 540) % 360) - 180], 4);
}

function offsetsWithin(reach: number, step: number): number[] {
  const count = Math.ceil((2 * reach) / step);
  return Array.from({ length: count + 1 }, (_, index) => reach * ((2 * index) / count - 1));
}

export function eventCellsAround({ lat, lng }: Point): string[] {
  const reach = DEFAULT_RADIUS_KM / KM_PER_DEGREE;
  const width = Math.min(180, reach / Math.cos((lat * Math.PI) / 180));
  const cells = offsetsWithin(width, CELL.lng)
    .sort((a, b) => Math.abs(a) - Math.abs(b))
    .flatMap((east) =>
      offsetsWithin(reach, CELL.lat).map((north) =>
        eventCell({ lat: lat + north, lng: lng + east }),
      ),
    );
  return [...new Set(cells)].slice(0, MAX_CELLS).sort();
}

function daysOf(dates: EventDates, now: Date, timeZone: string): [Day, Day] {
  if (typeof dates === 'object') return [dates.day, dates.day];
  const night = shiftDay(dayIn(now, timeZone), minuteIn(now, timeZone) < NIGHT_ENDS_MIN ? -1 : 0);
  if (dates === 'tonight') return [night, dayIn(now, timeZone)];
  const sunday = shiftDay(night, (7 - weekdayOf(night)) % 7);
  return [shiftDay(sunday, -2), sunday];
}

/** From the first day's midnight to the end of the last day's night. */
export function spanOfDates(dates: EventDates, now: Date, timeZone: string): Span {
  const [first, last] = daysOf(dates, now, timeZone);
  return {
    startAt: boundaryAt(first, 0, timeZone),
    endAt: boundaryAt(last, 1440 + NIGHT_ENDS_MIN, timeZone),
  };
}

export function isEventListed(
  event: Span & Point,
  { centre, span, now }: { centre: Point; span: Span | null; now: Date },
): boolean {
  if (event.endAt <= now || distanceKm(centre, event) > DEFAULT_RADIUS_KM) return false;
  if (!span) return true;
  const isNightBefore =
    event.startAt < span.startAt && event.endAt <= after(span.startAt, NIGHT_ENDS_MIN * MINUTE);
  return overlaps(event, span) && !isNightBefore;
}
