import { idSchema, nameSearchFor, type LiveEvent, type SalesRow } from '@footlight/domain';
import { doc, limit, orderBy, query, where, type Query } from 'firebase/firestore';
import { useEffect } from 'react';
import { useCollections } from '../core/collections';
import { useLiveDoc, useLiveList, type Live } from '../core/live';
import { useLivePages, type LivePages } from '../core/livePages';

const FEED_LENGTH = 5;
const PAGE = 30;
const SCREENFUL = 10;

function useNewestRows({ id, promoterId }: LiveEvent): Query<SalesRow> {
  return query(
    useCollections()('salesRows'),
    where('promoterId', '==', promoterId),
    where('eventId', '==', id),
    orderBy('soldAt', 'desc'),
  );
}

export function useSalesFeed(event: LiveEvent): Live<SalesRow[]> {
  const bought = query(useNewestRows(event), where('isGuest', '==', false), limit(FEED_LENGTH));
  return useLiveList(['salesFeed', event.id], bought);
}

export function useGuestRows(event: LiveEvent): LivePages<SalesRow> {
  return useLivePages(
    ['guestRows', event.id],
    query(useNewestRows(event), where('isGuest', '==', true)),
    PAGE,
  );
}

/** Every order, or those whose buyer matches the typed name. */
export function useSalesRows(event: LiveEvent, name: string): LivePages<SalesRow> {
  const all = useNewestRows(event);
  const search = nameSearchFor(name);
  const pages = useLivePages(
    ['salesRows', event.id, search?.key],
    search ? query(all, where('nameKeys', 'array-contains', search.key)) : all,
    PAGE,
    { keepOffline: !search },
  );
  const data = search ? pages.data?.filter(search.matches) : pages.data;
  // The query matches one word, so a full page may hold few who match them all.
  const needsMore = pages.hasMore && (data?.length ?? 0) < SCREENFUL;
  const { loadMore } = pages;
  useEffect(() => {
    if (needsMore) loadMore();
  }, [needsMore, loadMore]);
  return { ...pages, data };
}

export function useSalesRow(orderId: string): Live<SalesRow | null> {
  const rows = useCollections()('salesRows');
  const id = idSchema.safeParse(orderId).data;
  const row = useLiveDoc(id ? doc(rows, id) : null);
  return id ? row : { ...row, data: null };
}
