import type { Payout, Refund } from '@footlight/domain';
import { orderBy, query, where } from 'firebase/firestore';
import { useCollections } from '../core/collections';
import { combineLive } from '../core/combineLive';
import { UNSAVED } from '../core/live';
import { useLivePages, type LivePages } from '../core/livePages';

export type FailedMoney = (Refund & { kind: 'refund' }) | (Payout & { kind: 'payout' });

const PAGE = 50;

/** Support's queue, longest waiting first. */
export function useFailedMoney(): Omit<LivePages<FailedMoney>, 'updatedAt'> {
  const collection = useCollections();
  const failed = [where('state', '==', 'failed'), orderBy('createdAt')];
  const refunds = useLivePages(
    ['failed', 'refunds'],
    query(collection('refunds'), ...failed),
    PAGE,
    UNSAVED,
  );
  const payouts = useLivePages(
    ['failed', 'payouts'],
    query(collection('payouts'), ...failed),
    PAGE,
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
