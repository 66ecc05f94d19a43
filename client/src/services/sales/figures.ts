import {
  EVENT_LIMITS,
  lineupCostOf,
  salesDayIds,
  type Counters,
  type EventSales,
  type LiveEvent,
  type Takings,
} from '@footlight/domain';
import { doc, limit, orderBy, query, where } from 'firebase/firestore';
import { useCollections } from '../core/collections';
import { useLiveDoc, useLiveList, type Live } from '../core/live';

/** Null until the event's first ticket. */
export function useEventSales(eventId: string): Live<EventSales | null> {
  return useLiveDoc(doc(useCollections()('eventSales'), eventId));
}

/** Sales by the minute, for the 24 hours up to `until`. */
export function useSalesMinutes(eventId: string, until: Date): Counters<Takings> | undefined {
  const days = useCollections()('eventSales/*/salesDays', eventId);
  const [earlierId, laterId] = salesDayIds(until);
  const earlier = useLiveDoc(doc(days, earlierId)).data;
  const later = useLiveDoc(doc(days, laterId)).data;
  if (earlier === undefined || later === undefined) return undefined;
  return { ...earlier?.minutes, ...later?.minutes };
}

/** What the promoter paid for the event's acts, less refunds. */
export function useLineupCost({ id, promoterId }: LiveEvent): number {
  const paid = query(
    useCollections()('bookings'),
    where('customerId', '==', promoterId),
    where('eventId', '==', id),
    orderBy('paidAt', 'desc'),
    limit(EVENT_LIMITS.bookings),
  );
  return lineupCostOf(useLiveList(['lineupCost', id], paid).data ?? []);
}
