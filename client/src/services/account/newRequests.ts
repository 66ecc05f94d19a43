import { limit, query, where } from 'firebase/firestore';
import { useAccount } from '../../provider/account';
import { useCollections } from '../core/collections';
import { useLiveList } from '../core/live';

const MOST_COUNTED = 99;

export function useNewRequestCount(): number {
  const requests = query(
    useCollections()('bookings'),
    where('entertainerId', '==', useAccount().id),
    where('state', '==', 'requested'),
    limit(MOST_COUNTED),
  );
  return useLiveList(['newRequests'], requests).data?.length ?? 0;
}
