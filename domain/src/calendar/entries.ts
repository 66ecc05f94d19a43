import { blockedRanges, getRangeSpan, type BlockedRange } from '../acts/hours';
import type { BlockedDate } from '../acts/records';
import type { Booking, BookingState } from '../bookings/records';
import { formatVenue } from '../bookings/venue';
import { after, DAY, dayIn, type Day, type Span } from '../core';
import type { LiveEvent } from '../events/records';
import type { Ticket } from '../tickets/records';

export const CALENDAR_KINDS = ['booking', 'ticket', 'performance', 'hosting', 'blocked'] as const;
export type CalendarKind = (typeof CALENDAR_KINDS)[number];

export const CALENDAR_BOOKING_STATES: BookingState[] = ['paid', 'completed', 'disputed'];

export interface CalendarEntry extends Span {
  id: string;
  kind: CalendarKind;
  opens: { kind: 'bookings' | 'tickets' | 'events' | 'availability'; id: string };
  /** The day on which it starts, at the venue. */
  day: Day;
  timeZone: string;
  title: string;
  /** The service, or who booked it. */
  detail: string;
  place: string;
  pictureKey: string | null;
  ticketCount: number;
}

export interface CalendarSources {
  bookings: Booking[];
  tickets: Ticket[];
  /** Those that the person promotes, or whose lineup they are on. */
  events: LiveEvent[];
  blockedDates: BlockedDate[];
}

type Described = Pick<CalendarEntry, 'kind' | 'opens' | 'title'> & Partial<CalendarEntry>;

function entry(
  { startAt, endAt, timeZone }: Span & { timeZone: string },
  described: Described,
): CalendarEntry {
  return {
    id: `${described.kind}_${described.opens.id}`,
    day: dayIn(startAt, timeZone),
    startAt,
    endAt,
    timeZone,
    detail: '',
    place: '',
    pictureKey: null,
    ticketCount: 0,
    ...described,
  };
}

function bookingEntry(booking: Booking, uid: string): CalendarEntry {
  return entry(booking, {
    ...(booking.entertainerId === uid
      ? { kind: 'performance', title: booking.serviceTitle, detail: booking.customerName }
      : {
          kind: 'booking',
          title: booking.stageName || booking.serviceTitle,
          detail: booking.serviceTitle,
        }),
    opens: { kind: 'bookings', id: booking.id },
    place: formatVenue(booking),
    pictureKey: booking.actThumbKey,
  });
}

function ticketEntries(tickets: Ticket[]): CalendarEntry[] {
  const events = new Map(tickets.map(({ eventId, event }) => [eventId, event]));
  return [...events].map(([id, event]) =>
    entry(event, {
      kind: 'ticket',
      opens: { kind: 'tickets', id },
      title: event.title,
      place: `${event.venueName}, ${event.address}, ${event.cityName}`,
      pictureKey: event.posterKey,
      ticketCount: tickets.filter(({ eventId }) => eventId === id).length,
    }),
  );
}

export function calendarEntryOfEvent(event: LiveEvent, kind: CalendarKind): CalendarEntry {
  return entry(event, {
    kind,
    opens: { kind: 'events', id: event.id },
    title: event.title,
    place: `${event.venueName}, ${event.address}, ${event.city.name}`,
    pictureKey: event.posterKey,
  });
}

function toBlockedEntry(range: BlockedRange, timeZone: string): CalendarEntry {
  return entry(
    { ...getRangeSpan(range, timeZone), timeZone },
    {
      kind: 'blocked',
      opens: { kind: 'availability', id: range.first },
      title: range.reason ?? '',
    },
  );
}

/** Everything confirmed for one person, in order. `timeZone` is the reader's, for whole days. */
export function calendarEntries(
  uid: string,
  sources: CalendarSources,
  timeZone: string,
): CalendarEntry[] {
  const bookings = sources.bookings.filter(({ state }) => CALENDAR_BOOKING_STATES.includes(state));
  const isBookedFor = ({ id }: LiveEvent): boolean =>
    bookings.some(({ eventId, entertainerId }) => eventId === id && entertainerId === uid);
  const entries = [
    ...bookings.map((booking) => bookingEntry(booking, uid)),
    ...ticketEntries(sources.tickets.filter(({ state }) => state === 'valid')),
    ...sources.events
      .filter((event) => !isBookedFor(event))
      .map((event) =>
        calendarEntryOfEvent(event, event.promoterId === uid ? 'hosting' : 'performance'),
      ),
    ...blockedRanges(sources.blockedDates).map((range) => toBlockedEntry(range, timeZone)),
  ];
  return [...new Map(entries.map((each) => [each.id, each])).values()].sort(
    (a, b) => a.day.localeCompare(b.day) || a.startAt.getTime() - b.startAt.getTime(),
  );
}

/** A night that runs past midnight belongs to its evening alone. Anything longer than a day marks each day. */
export function isOnCalendarDay(
  { day: first, startAt, endAt, timeZone }: CalendarEntry,
  day: Day,
): boolean {
  const last = endAt > after(startAt, DAY) ? dayIn(after(endAt, -1), timeZone) : first;
  return first <= day && day <= last;
}
