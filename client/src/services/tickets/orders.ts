import type { Order } from '@footlight/domain';
import { doc, limit, query, where } from 'firebase/firestore';
import { useAccount } from '../../provider/account';
import { useCollections } from '../core/collections';
import { UNSAVED, useLiveDoc, useLiveList, type Live } from '../core/live';

/** Never saved: after a restart, an old copy would ask for a payment that has since been made. */
export function useOrder(orderId: string | null): Live<Order | null> {
  const orders = useCollections()('orders');
  return useLiveDoc(orderId ? doc(orders, encodeURIComponent(orderId)) : null, UNSAVED);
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
  return useLiveList(['pendingOrder', eventId], pending, UNSAVED).data?.[0];
}
