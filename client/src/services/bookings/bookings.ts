import {
  OPEN_BOOKING_STATES,
  type Booking,
  type BookingSide,
  type BookingState,
} from '@footlight/domain';
import { doc, limit, orderBy, query, where } from 'firebase/firestore';
import { useAccount } from '../../provider/account';
import { QUEUE_PAGE_SIZE } from '../admin/queues';
import { useCollections } from '../core/collections';
import { UNSAVED, useLiveDoc, useLiveList, type Live } from '../core/live';
import { useLivePages, type LivePages } from '../core/livePages';

export const SHELVES = ['open', 'done', 'off'] as const;
export type Shelf = (typeof SHELVES)[number];

const MAX_UNCONFIRMED_BOOKINGS = 10;

const STATES: Record<Shelf, BookingState[]> = {
  open: OPEN_BOOKING_STATES,
  done: ['completed'],
  off: ['cancelled', 'declined', 'expired'],
};

export function useBooking(id: string, keepOffline = true): Live<Booking | null> {
  return useLiveDoc(doc(useCollections()('bookings'), encodeURIComponent(id)), { keepOffline });
}

export function useOwnBookings(side: BookingSide, shelf: Shelf): LivePages<Booking> {
  return useLivePages(
    ['bookings', side, shelf],
    query(
      useCollections()('bookings'),
      where(`${side}Id`, '==', useAccount().id),
      where('state', 'in', STATES[shelf]),
      orderBy('startAt', shelf === 'open' ? 'asc' : 'desc'),
    ),
  );
}

/** The soonest requested or accepted bookings, on either side. */
export function useUnconfirmedBookings(): Live<Booking[]> {
  return useLiveList(
    ['bookings', 'unconfirmed'],
    query(
      useCollections()('bookings'),
      where('partyIds', 'array-contains', useAccount().id),
      where('state', 'in', ['requested', 'accepted']),
      orderBy('endAt'),
      limit(MAX_UNCONFIRMED_BOOKINGS),
    ),
  );
}

export function useDisputes(view: 'open' | 'decided'): LivePages<Booking> {
  const bookings = useCollections()('bookings');
  return useLivePages(
    ['disputes', view],
    view === 'open'
      ? query(bookings, where('state', '==', 'disputed'), orderBy('startAt'))
      : query(bookings, orderBy('decision.at', 'desc')),
    QUEUE_PAGE_SIZE,
    UNSAVED,
  );
}
