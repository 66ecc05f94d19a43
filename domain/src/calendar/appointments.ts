import { refusalsOf, type Span } from '../core';

/** An entry as another calendar holds it. */
export interface Appointment extends Span {
  /** The way back into the app, and what identifies it. */
  link: string;
  title: string;
  place: string;
  timeZone: string;
}

export interface CalendarChanges<Copy> {
  add: Appointment[];
  update: { copy: Copy; to: Appointment }[];
  remove: Copy[];
}

function differ(a: Appointment, b: Appointment): boolean {
  const shown = ({ title, place, startAt, endAt }: Appointment): string =>
    JSON.stringify([title, place, startAt, endAt]);
  return shown(a) !== shown(b);
}

/** What brings the copies in another calendar in step. Copies of what is over stay, as a diary. */
export function planCalendarSync<Copy extends Appointment>(
  wanted: Appointment[],
  copies: Copy[],
  now: Date,
): CalendarChanges<Copy> {
  const missing = new Map(wanted.map((appointment) => [appointment.link, appointment]));
  const changes: Omit<CalendarChanges<Copy>, 'add'> = { update: [], remove: [] };
  for (const copy of copies) {
    const to = missing.get(copy.link);
    missing.delete(copy.link);
    if (to && differ(copy, to)) changes.update.push({ copy, to });
    if (!to && copy.endAt > now) changes.remove.push(copy);
  }
  return { ...changes, add: [...missing.values()] };
}

export const calendarRefusal = refusalsOf('calendar', ['denied', 'unavailable']);
