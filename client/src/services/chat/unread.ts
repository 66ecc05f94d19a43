import { limit, query, where } from 'firebase/firestore';
import { useAccount } from '../../provider/account';
import { useCollections } from '../core/collections';
import { useLiveList } from '../core/live';

export function useUnreadCount(): number {
  const { id } = useAccount();
  const unread = useLiveList(
    ['unreadConversations'],
    query(useCollections()('conversations'), where('unreadBy', 'array-contains', id), limit(100)),
  );
  return unread.data?.reduce((sum, conversation) => sum + (conversation.unread[id] ?? 0), 0) ?? 0;
}
