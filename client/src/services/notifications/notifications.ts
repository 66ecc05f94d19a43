import type { AppNotification } from '@footlight/domain';
import { doc, limit, orderBy, query, serverTimestamp, updateDoc, where } from 'firebase/firestore';
import { useAccount } from '../../provider/account';
import { useWrite, type Write } from '../core/actions';
import { useCollections } from '../core/collections';
import { useLiveList } from '../core/live';
import { useLivePages, type LivePages } from '../core/livePages';

// The badge reads "99+" from here on.
const MOST_COUNTED = 100;

export function useNotifications(): LivePages<AppNotification> {
  const { id } = useAccount();
  return useLivePages(
    ['notifications'],
    query(
      useCollections()('notifications'),
      where('userId', '==', id),
      orderBy('createdAt', 'desc'),
    ),
  );
}

export function useUnreadNotificationCount(): number {
  const { id } = useAccount();
  const unread = query(
    useCollections()('notifications'),
    where('userId', '==', id),
    where('readAt', '==', null),
    limit(MOST_COUNTED),
  );
  return useLiveList(['unreadNotifications'], unread).data?.length ?? 0;
}

/** A mark that fails stays quiet: it must not get in the way of opening the screen. */
export function useMarkNotificationRead(): Write<string> {
  const notifications = useCollections()('notifications');
  return useWrite(
    (id: string) => updateDoc(doc(notifications, id), { readAt: serverTimestamp() }),
    {
      showsOwnError: true,
    },
  );
}
