import { shiftDay, type Format } from '@footlight/domain';

/** From Monday, so that a performer's weekend stays together. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0];

const A_SUNDAY = '2023-01-01';

export function weekdayName(
  format: Format,
  weekday: number,
  length: 'long' | 'short' = 'long',
): string {
  return format.day(shiftDay(A_SUNDAY, weekday), { weekday: length });
}
