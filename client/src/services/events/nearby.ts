import {
  eventCellsAround,
  isEventListed,
  spanOfDates,
  type EventCategory,
  type EventDates,
  type LiveEvent,
} from '@footlight/domain';
import { useInfiniteQuery } from '@tanstack/react-query';
import {
  documentId,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  startAfter,
  where,
  type Query,
} from 'firebase/firestore';
import { useEffect } from 'react';
import { useNow } from '../../provider/now';
import { useCollections } from '../core/collections';
import { toRefusal } from '../core/refusals';
import type { SearchArea } from '../places/area';

export interface EventFilters {
  dates: EventDates | null;
  category: EventCategory | null;
}

interface NearbyOptions {
  /** Pages load automatically until this many events are listed. */
  minCount: number;
  /** Stale pages are refetched when this turns true. */
  isFocused: boolean;
}

export interface NearbyEventPages {
  data: LiveEvent[] | undefined;
  error: Error | null;
  hasMore: boolean;
  isLoadingMore: boolean;
  loadMore(): void;
  refetch(): Promise<unknown>;
}

type Cursor = [startAt: Date, endAt: Date, id: string];

const FIRST_PAGE_SIZE = 8;
const PAGE_SIZE = 40;
const STALE_TIME_MS = 30_000;

async function fetchPage(
  sortedEvents: Query<LiveEvent>,
  cursor: Cursor | null,
): Promise<{ events: LiveEvent[]; nextCursor: Cursor | null }> {
  const pageSize = cursor ? PAGE_SIZE : FIRST_PAGE_SIZE;
  const remaining = cursor ? query(sortedEvents, startAfter(...cursor)) : sortedEvents;
  const { docs } = await getDocsFromServer(query(remaining, limit(pageSize)));
  const events = docs.map((doc) => doc.data());
  const last = events[pageSize - 1];
  return { events, nextCursor: last ? [last.startAt, last.endAt, last.id] : null };
}

export function useNearbyEvents(
  { point, city }: SearchArea,
  { dates, category }: EventFilters,
  { minCount, isFocused }: NearbyOptions,
): NearbyEventPages {
  const now = useNow();
  const cells = eventCellsAround(point);
  const span = dates && spanOfDates(dates, now, city.timeZone);
  const sortedEvents = query(
    useCollections()('events'),
    where('status', '==', 'published'),
    where('cell', 'in', cells),
    ...(category ? [where('category', '==', category)] : []),
    ...(span ? [where('startAt', '<', span.endAt), where('endAt', '>', span.startAt)] : []),
    orderBy('startAt'),
    orderBy('endAt'),
    orderBy(documentId()),
  );
  const { data, error, hasNextPage, isFetching, isFetchingNextPage, fetchNextPage, refetch } =
    useInfiniteQuery({
      // Every `events` action invalidates this prefix, so a promoter sees their own change at once.
      queryKey: ['answer', 'events', 'nearby', cells, category, span],
      queryFn: ({ pageParam }) => fetchPage(sortedEvents, pageParam),
      initialPageParam: null as Cursor | null,
      getNextPageParam: ({ nextCursor }) => nextCursor,
      staleTime: STALE_TIME_MS,
      subscribed: isFocused,
    });

  // An event that is rescheduled between two fetches can be on both pages.
  const eventsById = new Map(
    data?.pages.flatMap((page) => page.events).map((event) => [event.id, event]),
  );
  // Cells extend past the radius, so a full page may add few events.
  const listed = [...eventsById.values()].filter(
    (event) => !event.salesStopped && isEventListed(event, { centre: point, span, now }),
  );
  const canLoadMore = hasNextPage && !isFetching;
  const shouldLoadMore = canLoadMore && !error && listed.length < minCount;
  const pageCount = data?.pages.length;
  useEffect(() => {
    if (shouldLoadMore) void fetchNextPage();
  }, [shouldLoadMore, pageCount, fetchNextPage]);

  return {
    data: data && (listed.length > 0 || !hasNextPage) ? listed : undefined,
    error: error && toRefusal(error),
    hasMore: hasNextPage,
    isLoadingMore: isFetchingNextPage,
    loadMore() {
      if (canLoadMore) void fetchNextPage();
    },
    refetch,
  };
}
