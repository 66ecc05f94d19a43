import type { Conversation, Report } from '@footlight/domain';
import { doc, orderBy, query, where } from 'firebase/firestore';
import { useCollections } from '../core/collections';
import { useLiveDoc, type Live, UNSAVED } from '../core/live';
import { useLivePages, type LivePages } from '../core/livePages';

export const SUPPORT_QUEUES = ['waiting', 'answered', 'closed'] as const;
export type SupportQueue = (typeof SUPPORT_QUEUES)[number];

const PAGE = 50;

export function useSupportQueue(queue: SupportQueue): LivePages<Conversation> {
  const chats = query(useCollections()('conversations'), where('kind', '==', 'support'));
  const inQueue =
    queue === 'waiting'
      ? query(chats, where('supportState', 'in', ['waiting', 'taken']), orderBy('waitingSince'))
      : query(chats, where('supportState', '==', queue), orderBy('lastMessageAt', 'desc'));
  return useLivePages(['supportQueue', queue], inQueue, PAGE, UNSAVED);
}

export function useOpenReports(): LivePages<Report> {
  return useLivePages(
    ['openReports'],
    query(useCollections()('reports'), where('status', '==', 'open'), orderBy('createdAt')),
    PAGE,
    UNSAVED,
  );
}

export function useReport(id: string): Live<Report | null> {
  return useLiveDoc(doc(useCollections()('reports'), id), UNSAVED);
}
