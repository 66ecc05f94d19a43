import type { EventSales, LiveEvent } from '@footlight/domain';
import { orderBy, query, where } from 'firebase/firestore';
import { useAccount } from '../../provider/account';
import { useCollections } from '../core/collections';
import { useCompleteLiveList } from '../core/completeLiveList';
import type { Live } from '../core/live';
import { useLivePages, type LivePages } from '../core/livePages';

export function usePromoterEvents(): LivePages<LiveEvent> {
  const mine = where('promoterId', '==', useAccount().id);
  return useLivePages(
    ['promoterEvents'],
    query(useCollections()('events'), mine, orderBy('startAt', 'desc')),
    50,
  );
}

/** The figures of every event that has had a sale. */
export function usePromoterSales(): Live<EventSales[]> {
  const mine = where('promoterId', '==', useAccount().id);
  return useCompleteLiveList(
    ['promoterSales'],
    query(useCollections()('eventSales'), mine, orderBy('lastSaleAt', 'desc')),
  );
}
