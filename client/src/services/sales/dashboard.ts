import type { EventSales, LiveEvent } from '@footlight/domain';
import { limit, orderBy, query, where } from 'firebase/firestore';
import { useAccount } from '../../provider/account';
import { useCollections } from '../core/collections';
import { useLiveList, type Live } from '../core/live';
import { useLivePages, type LivePages } from '../core/livePages';

const EVENTS_IN_TOTALS = 200;

export function usePromoterEvents(): LivePages<LiveEvent> {
  const mine = where('promoterId', '==', useAccount().id);
  return useLivePages(
    ['promoterEvents'],
    query(useCollections()('events'), mine, orderBy('startAt', 'desc')),
    50,
  );
}

/** The figures of the events that sold most recently. */
export function usePromoterSales(): Live<EventSales[]> {
  const mine = where('promoterId', '==', useAccount().id);
  return useLiveList(
    ['promoterSales'],
    query(
      useCollections()('eventSales'),
      mine,
      orderBy('lastSaleAt', 'desc'),
      limit(EVENTS_IN_TOTALS),
    ),
  );
}
