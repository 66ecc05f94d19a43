import {
  EVENT_LIMITS,
  OPEN_BOOKING_STATES,
  type Booking,
  type LineupInvitation,
  type LiveEvent,
} from '@footlight/domain';
import { limit, orderBy, query, where } from 'firebase/firestore';
import { useAccount } from '../../provider/account';
import { useNow } from '../../provider/now';
import { useCollections } from '../core/collections';
import { useLiveList, type Live } from '../core/live';
import { useLivePages, type LivePages } from '../core/livePages';

export function useSentInvitations({ id, promoterId }: LiveEvent): Live<LineupInvitation[]> {
  const invitations = useCollections()('lineupInvitations');
  return useLiveList(
    ['sentInvitations', id],
    query(
      invitations,
      where('eventId', '==', id),
      where('promoterId', '==', promoterId),
      limit(EVENT_LIMITS.invitations),
    ),
  );
}

export function useOpenLineupBookings({ id, promoterId }: LiveEvent): Live<Booking[]> {
  const bookings = useCollections()('bookings');
  return useLiveList(
    ['openLineupBookings', id],
    query(
      bookings,
      where('eventId', '==', id),
      where('customerId', '==', promoterId),
      where('state', 'in', OPEN_BOOKING_STATES),
      limit(EVENT_LIMITS.bookings),
    ),
  );
}

export function useReceivedInvitations(): LivePages<LineupInvitation> {
  const { id } = useAccount();
  const now = useNow();
  const invitations = useCollections()('lineupInvitations');
  return useLivePages(
    ['receivedInvitations'],
    query(
      invitations,
      where('entertainerId', '==', id),
      where('endAt', '>', now),
      orderBy('endAt'),
    ),
  );
}
