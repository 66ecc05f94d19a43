import type { Conversation, Message } from '@footlight/domain';
import { doc, orderBy, query, where } from 'firebase/firestore';
import { useEffect } from 'react';
import { useAccount } from '../../provider/account';
import { useIsOnline } from '../../provider/online';
import { useAction } from '../core/actions';
import { useCollections } from '../core/collections';
import { useLiveDoc, type Live, type LiveOptions } from '../core/live';
import { useLivePages, type LivePages } from '../core/livePages';

export function useInbox(): LivePages<Conversation> {
  const listed = where('listedFor', 'array-contains', useAccount().id);
  return useLivePages(
    ['inbox'],
    query(useCollections()('conversations'), listed, orderBy('lastMessageAt', 'desc')),
  );
}

export function useConversation(id: string, options?: LiveOptions): Live<Conversation | null> {
  return useLiveDoc(doc(useCollections()('conversations'), encodeURIComponent(id)), options);
}

/** Newest first. */
export function useMessages(conversationId: string, options?: LiveOptions): LivePages<Message> {
  const messages = useCollections()('conversations/*/messages', conversationId);
  return useLivePages(
    ['messages', conversationId],
    query(messages, orderBy('sentAt', 'desc')),
    30,
    options,
  );
}

export function useMessage(conversationId: string, messageId: string): Live<Message | null> {
  const messages = useCollections()('conversations/*/messages', encodeURIComponent(conversationId));
  return useLiveDoc(doc(messages, encodeURIComponent(messageId)));
}

export function useReadMark(
  conversation: Conversation | null | undefined,
  isInView: boolean,
): void {
  const { id } = useAccount();
  const isOnline = useIsOnline();
  const { mutate } = useAction('chat', 'markRead', { showsOwnError: true });
  const conversationId = conversation?.id;
  const unread = conversation?.unread[id];
  useEffect(() => {
    if (conversationId && unread && isInView && isOnline) mutate({ conversationId });
  }, [conversationId, unread, isInView, isOnline, mutate]);
}
