import { MINUTE } from '../core';

export const QUARTER_HOUR = 15 * MINUTE;

/** The key of the stretch of time that holds an instant. Counted from 1970, it ignores clock changes. */
export function bucketOf(instant: Date, length: number): string {
  return String(Math.floor(instant.getTime() / length));
}
