import type { QueueCounts } from '@footlight/domain';
import { useIsMutating } from '@tanstack/react-query';
import { useAnswer, type Read } from '../core/actions';
import { UNSAVED } from '../core/live';

/** About as many rows as a phone or a 1280 × 800 window shows. */
export const QUEUE_PAGE_SIZE = 8;

const REFETCH_INTERVAL_MS = 30_000;

export function useQueueCounts(isFocused: boolean): Read<QueueCounts> {
  // Re-enabling a query refetches it, so the counts follow each decision.
  const isMutating = useIsMutating() > 0;
  return useAnswer(
    'admin',
    'countQueues',
    {},
    { enabled: isFocused && !isMutating, refetchInterval: REFETCH_INTERVAL_MS, meta: UNSAVED },
  );
}
