import { tzOffset } from '@date-fns/tz';

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** A calendar day, as `2027-06-12`. */
export type Day = string;

export interface Span {
  startAt: Date;
  endAt: Date;
}

export function after(instant: Date, milliseconds: number): Date {
  return new Date(instant.getTime() + milliseconds);
}

/** Spans that only touch don't overlap. */
export function overlaps(a: Span, b: Span): boolean {
  return a.startAt < b.endAt && b.startAt < a.endAt;
}

export function shiftDay(day: Day, days: number): Day {
  return new Date(Date.parse(day) + days * DAY).toISOString().slice(0, 10);
}

/** 0 is Sunday. */
export function weekdayOf(day: Day): number {
  return new Date(day).getUTCDay();
}

function wallClock(instant: Date, timeZone: string): Date {
  return after(instant, tzOffset(timeZone, instant) * MINUTE);
}

export function dayIn(instant: Date, timeZone: string): Day {
  return wallClock(instant, timeZone).toISOString().slice(0, 10);
}

/** What the clock on the wall shows, in minutes after midnight. */
export function minuteIn(instant: Date, timeZone: string): number {
  return Math.floor((wallClock(instant, timeZone).getTime() % DAY) / MINUTE);
}

function readings(day: Day, minute: number, timeZone: string): { exact?: Date; unchanged: Date } {
  const shown = new Date(Date.parse(day) + minute * MINUTE);
  const withOffsetAt = (shift: number): Date =>
    after(shown, -tzOffset(timeZone, after(shown, shift)) * MINUTE);
  const unchanged = withOffsetAt(-DAY);
  const exact = [unchanged, withOffsetAt(DAY)].find(
    (instant) => wallClock(instant, timeZone).getTime() === shown.getTime(),
  );
  return { exact, unchanged };
}

/**
 * When a clock in the zone shows this time: the first such moment if the clocks go back, and null
 * if they skip it. `minute` may pass 1440.
 */
export function instantAt(day: Day, minute: number, timeZone: string): Date | null {
  return readings(day, minute, timeZone).exact ?? null;
}

/** As `instantAt`, for the edge of a day or a window: a skipped time moves on with the clocks. */
export function boundaryAt(day: Day, minute: number, timeZone: string): Date {
  const { exact, unchanged } = readings(day, minute, timeZone);
  return exact ?? unchanged;
}

export function spanOfDay(day: Day, timeZone: string): Span {
  return { startAt: boundaryAt(day, 0, timeZone), endAt: boundaryAt(day, 1440, timeZone) };
}
