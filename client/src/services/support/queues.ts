import { UNANSWERED_SUPPORT_STATES, type Conversation, type Report } from '@footlight/domain';
import { doc, orderBy, query, where } from 'firebase/firestore';
import { QUEUE_PAGE_SIZE } from '../admin/queues';
import { useCollections } from '../core/collections';
import { useLiveDoc, type Live, UNSAVED } from '../core/live';
import { useLivePages, type LivePages } from '../core/livePages';

export const SUPPORT_QUEUES = ['waiting', 'answered', 'closed'] as const;
export type SupportQueue = (typeof SUPPORT_QUEUES)[number];

export function useSupportQueue(queue: SupportQueue): LivePages<Conversation> {
  const chats = query(useCollections()('conversations'), where('kind', '==', 'support'));
  const inQueue =
    queue === 'waiting'
      ? query(
          chats,
          where('supportState', 'in', UNANSWERED_SUPPORT_STATES),
          orderBy('waitingSince'),
        )
      : query(chats, where('supportState', '==', queue), orderBy('lastMessageAt', 'desc'));
  return useLivePages(['supportQueue', queue], inQueue, QUEUE_PAGE_SIZE, UNSAVED);
}

export function useOpenReports(): LivePages<Report> {
  return useLivePages(
    ['openReports'],
    query(useCollections()('reports'), where('status', '==', 'open'), orderBy('createdAt')),
    QUEUE_PAGE_SIZE,
    UNSAVED,
  );
}

export function useReport(id: string): Live<Report | null> {
  return useLiveDoc(doc(useCollections()('reports'), encodeURIComponent(id)), UNSAVED);
}
