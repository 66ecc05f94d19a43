import {
  CALENDAR_BOOKING_STATES,
  calendarEntries,
  dayIn,
  firstOfMonth,
  shiftDay,
  spanOfDay,
  type CalendarEntry,
  type Day,
  type Role,
} from '@footlight/domain';
import { orderBy, query, where, type Query } from 'firebase/firestore';
import { useAccount } from '../../provider/account';
import { useNow } from '../../provider/now';
import { useCollections } from '../core/collections';
import { combineLive } from '../core/combineLive';
import { useCompleteLiveList } from '../core/completeLiveList';
import type { Live } from '../core/live';

/** Long enough for whatever starts late in a month to have ended. */
const PAST_MONTH_DAYS = 45;

interface Period {
  /** Stays the same from month to month for the current period, so that its offline copy is found. */
  key: string;
  from: Day;
  until: Day | null;
  timeZone: string;
}

interface Part<Stored> {
  name: string;
  role: Role;
  own: Query<Stored>;
  by: 'endAt' | 'event.endAt' | 'date';
}

function usePart<Stored>(
  { key, from, until, timeZone }: Period,
  { name, role, own, by }: Part<Stored>,
): Live<Stored[]> {
  const applies = useAccount().roles.includes(role);
  const edge = (day: Day): Day | Date => (by === 'date' ? day : spanOfDay(day, timeZone).startAt);
  const range = [where(by, '>=', edge(from)), ...(until ? [where(by, '<', edge(until))] : [])];
  const live = useCompleteLiveList(
    ['calendar', name, key],
    applies ? query(own, ...range, orderBy(by)) : null,
  );
  return applies ? live : { ...live, data: [], isLive: true };
}

/** Everything from the start of this month on, or one earlier month. */
export function useCalendarEntries(
  timeZone: string,
  month?: Day,
): Omit<Live<CalendarEntry[]>, 'updatedAt'> {
  const { id } = useAccount();
  const collection = useCollections();
  const thisMonth = firstOfMonth(dayIn(useNow(), timeZone));
  const period: Period =
    month && month < thisMonth
      ? { key: month, from: shiftDay(month, -1), until: shiftDay(month, PAST_MONTH_DAYS), timeZone }
      : { key: 'current', from: shiftDay(thisMonth, -1), until: null, timeZone };
  const shownEvents = query(collection('events'), where('status', 'in', ['published', 'ended']));

  const parts = {
    bookings: usePart(period, {
      name: 'bookings',
      role: 'member',
      own: query(
        collection('bookings'),
        where('partyIds', 'array-contains', id),
        where('state', 'in', CALENDAR_BOOKING_STATES),
      ),
      by: 'endAt',
    }),
    tickets: usePart(period, {
      name: 'tickets',
      role: 'member',
      own: query(collection('tickets'), where('holderId', '==', id), where('state', '==', 'valid')),
      by: 'event.endAt',
    }),
    played: usePart(period, {
      name: 'played',
      role: 'entertainer',
      own: query(shownEvents, where('lineupIds', 'array-contains', id)),
      by: 'endAt',
    }),
    hosted: usePart(period, {
      name: 'hosted',
      role: 'promoter',
      own: query(shownEvents, where('promoterId', '==', id)),
      by: 'endAt',
    }),
    blockedDates: usePart(period, {
      name: 'blocked',
      role: 'entertainer',
      own: query(collection('blockedDates'), where('entertainerId', '==', id)),
      by: 'date',
    }),
  };
  return combineLive(parts, ({ played, hosted, ...others }) =>
    calendarEntries(id, { ...others, events: [...played, ...hosted] }, timeZone),
  );
}
