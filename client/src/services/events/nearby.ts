import {
  eventCellsAround,
  isEventListed,
  spanOfDates,
  type EventCategory,
  type EventDates,
  type LiveEvent,
} from '@footlight/domain';
import { orderBy, query, where } from 'firebase/firestore';
import { useEffect } from 'react';
import { useNow } from '../../provider/now';
import { useCollections } from '../core/collections';
import { useLivePages, type LivePages } from '../core/livePages';
import type { SearchArea } from '../places/area';

export interface EventFilters {
  dates: EventDates | null;
  category: EventCategory | null;
}

const PAGE = 40;
const SCREENFUL = 6;

export function useNearbyEvents(
  { point, city }: SearchArea,
  { dates, category }: EventFilters,
): LivePages<LiveEvent> {
  const collection = useCollections();
  const now = useNow();
  const cells = eventCellsAround(point);
  const span = dates && spanOfDates(dates, now, city.timeZone);
  const pages = useLivePages(
    ['nearbyEvents', cells, category, span],
    query(
      collection('events'),
      where('status', '==', 'published'),
      where('cell', 'in', cells),
      ...(category ? [where('category', '==', category)] : []),
      ...(span ? [where('startAt', '<', span.endAt), where('endAt', '>', span.startAt)] : []),
      orderBy('startAt'),
      orderBy('endAt'),
    ),
    PAGE,
  );
  const listed = pages.data?.filter(
    (event) => !event.salesStopped && isEventListed(event, { centre: point, span, now }),
  );
  // Cells reach past the radius, so a full page may leave little to show.
  const needsMore = pages.hasMore && (listed?.length ?? 0) < SCREENFUL;
  const { loadMore } = pages;
  useEffect(() => {
    if (needsMore) loadMore();
  }, [needsMore, loadMore]);
  return { ...pages, data: listed };
}
