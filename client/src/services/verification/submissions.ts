import type { VerificationSubmission } from '@footlight/domain';
import { doc, limit, orderBy, query, where } from 'firebase/firestore';
import { useAccount } from '../../provider/account';
import { QUEUE_PAGE_SIZE } from '../admin/queues';
import { useCollections } from '../core/collections';
import { UNSAVED, useLiveDoc, useLiveList, type Live } from '../core/live';
import { useLivePages, type LivePages } from '../core/livePages';

export type CaseFilter = Exclude<VerificationSubmission['status'], 'withdrawn'>;

/** The try behind the account's present status, as a list of at most one. */
export function useOwnSubmission(): Live<VerificationSubmission[]> {
  const { id, verification } = useAccount();
  const latest = query(
    useCollections()('verificationSubmissions'),
    where('userId', '==', id),
    where('status', '==', verification),
    orderBy('createdAt', 'desc'),
    limit(1),
  );
  return useLiveList(['ownSubmission', verification], latest, UNSAVED);
}

/** Waiting cases oldest first, decided ones newest first. */
export function useCases(status: CaseFilter): LivePages<VerificationSubmission> {
  const order = status === 'pending' ? orderBy('createdAt') : orderBy('reviewedAt', 'desc');
  return useLivePages(
    ['identityCases', status],
    query(useCollections()('verificationSubmissions'), where('status', '==', status), order),
    QUEUE_PAGE_SIZE,
    UNSAVED,
  );
}

export function useCase(id: string): Live<VerificationSubmission | null> {
  return useLiveDoc(
    doc(useCollections()('verificationSubmissions'), encodeURIComponent(id)),
    UNSAVED,
  );
}
