import type { Payout, Refund } from '@footlight/domain';
import { orderBy, query, where } from 'firebase/firestore';
import { QUEUE_PAGE_SIZE } from '../admin/queues';
import { useCollections } from '../core/collections';
import { combineLive } from '../core/combineLive';
import { UNSAVED } from '../core/live';
import { useLivePages, type LivePages } from '../core/livePages';

export type FailedMoney = (Refund & { kind: 'refund' }) | (Payout & { kind: 'payout' });

// Refunds and payouts share one page.
const PAGE_SIZE = QUEUE_PAGE_SIZE / 2;

/** Support's queue, longest waiting first. */
export function useFailedMoney(): Omit<LivePages<FailedMoney>, 'updatedAt'> {
  const collection = useCollections();
  const failed = [where('state', '==', 'failed'), orderBy('createdAt')];
  const refunds = useLivePages(
    ['failed', 'refunds'],
    query(collection('refunds'), ...failed),
    PAGE_SIZE,
    UNSAVED,
  );
  const payouts = useLivePages(
    ['failed', 'payouts'],
    query(collection('payouts'), ...failed),
    PAGE_SIZE,
    UNSAVED,
  );
  return {
    ...combineLive({ refunds, payouts }, (found): FailedMoney[] =>
      [
        ...found.refunds.map((refund) => ({ ...refund, kind: 'refund' as const })),
        ...found.payouts.map((payout) => ({ ...payout, kind: 'payout' as const })),
      ].sort((a, b) => a.createdAt.getTime() - b.createdAt.getTime()),
    ),
    hasMore: refunds.hasMore || payouts.hasMore,
    loadMore: () => [refunds, payouts].forEach((pages) => pages.loadMore()),
  };
}
