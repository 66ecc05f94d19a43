import {
  ACT_LIMITS,
  type AvailabilityRule,
  type BlockedDate,
  type Booking,
  type Day,
  type EntertainerProfile,
  type Service,
} from '@footlight/domain';
import { doc, limit, orderBy, query, where } from 'firebase/firestore';
import { useAccount } from '../../provider/account';
import { useCollections } from '../core/collections';
import { useLiveDoc, useLiveList, type Live } from '../core/live';

export function useOwnAct(): Live<EntertainerProfile | null> {
  return useLiveDoc(doc(useCollections()('entertainerProfiles'), useAccount().id));
}

export function useOwnServices(): Live<Service[]> {
  const own = where('entertainerId', '==', useAccount().id);
  return useLiveList(
    ['studio', 'services'],
    query(useCollections()('services'), own, limit(ACT_LIMITS.services)),
  );
}

export function useOwnHours(): Live<AvailabilityRule[]> {
  const own = where('entertainerId', '==', useAccount().id);
  return useLiveList(
    ['studio', 'hours'],
    query(useCollections()('availabilityRules'), own, limit(ACT_LIMITS.weeklyWindows)),
  );
}

export function useOwnBlocks(today: Day): Live<BlockedDate[]> {
  const own = where('entertainerId', '==', useAccount().id);
  return useLiveList(
    ['studio', 'blocks'],
    query(
      useCollections()('blockedDates'),
      own,
      where('date', '>=', today),
      orderBy('date'),
      limit(ACT_LIMITS.blockedDaysAhead + 1),
    ),
  );
}

/** The soonest few. A paid gig that is over stays among them for two days, until it completes. */
export function useSoonestGigs(state: 'requested' | 'paid'): Live<Booking[]> {
  const own = where('entertainerId', '==', useAccount().id);
  return useLiveList(
    ['studio', state],
    query(
      useCollections()('bookings'),
      own,
      where('state', '==', state),
      orderBy('startAt'),
      limit(10),
    ),
  );
}
