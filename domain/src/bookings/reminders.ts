import { after, HOUR } from '../core';
import type { Booking } from './records';
import { bookingDeadline, type BookingProgress } from './transitions';

export interface BookingReminder {
  about: 'reply' | 'payment' | 'show' | 'wrapUp';
  at: Date;
  /** From here on it would no longer be true. */
  staleAt: Date;
}

function remindersOf(booking: BookingProgress): BookingReminder[] {
  const dueAt = bookingDeadline(booking)?.at;
  if (!dueAt) return [];
  const { state, startAt, endAt } = booking;
  if (state === 'requested')
    return [{ about: 'reply', at: after(dueAt, -12 * HOUR), staleAt: dueAt }];
  if (state === 'accepted')
    return [{ about: 'payment', at: after(dueAt, -6 * HOUR), staleAt: dueAt }];
  return [
    { about: 'show', at: after(startAt, -24 * HOUR), staleAt: startAt },
    { about: 'wrapUp', at: endAt, staleAt: dueAt },
  ];
}

export function currentReminder(booking: BookingProgress, now: Date): BookingReminder | null {
  return remindersOf(booking).find(({ at, staleAt }) => at <= now && now < staleAt) ?? null;
}

/** The stored fields by which the sweep finds a booking. */
export function bookingAlarms(
  booking: BookingProgress,
  now: Date,
): Pick<Booking, 'dueAt' | 'remindAt'> {
  return {
    dueAt: bookingDeadline(booking)?.at ?? null,
    remindAt: remindersOf(booking).find(({ at }) => at > now)?.at ?? null,
  };
}
