import type { Order, TicketTier } from '@footlight/domain';
import { doc, limit, query, where } from 'firebase/firestore';
import { useAccount } from '../../provider/account';
import { useCollections } from '../core/collections';
import { useLiveDoc, useLiveList, type Live } from '../core/live';

export function useOrder(orderId: string): Live<Order | null> {
  return useLiveDoc(doc(useCollections()('orders'), encodeURIComponent(orderId)));
}

/** The order with which the person holds seats for an event, if there is one. */
export function usePendingOrder(eventId: string): Order | undefined {
  const pending = query(
    useCollections()('orders'),
    where('buyerId', '==', useAccount().id),
    where('eventId', '==', eventId),
    where('state', '==', 'pending'),
    limit(1),
  );
  return useLiveList(['pendingOrder', eventId], pending, { keepOffline: false }).data?.[0];
}

export function useTiersOnSale(eventId: string): Live<TicketTier[]> {
  const tiers = useCollections()('ticketTiers');
  return useLiveList(
    ['tiersOnSale', eventId],
    query(tiers, where('eventId', '==', eventId), limit(20)),
  );
}
