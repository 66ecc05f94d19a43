import type { ActFilterName, ActionInput, ActRank, ActSummary } from '@footlight/domain';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useIsOnline } from '../../provider/online';
import { useCall } from '../core/actions';

export interface FoundActs {
  data: ActSummary[] | undefined;
  error: Error | null;
  loosen: ActFilterName[];
  /** The last search's results, shown until this one answers. */
  isOutdated: boolean;
  hasMore: boolean;
  isLoadingMore: boolean;
  loadMore(): void;
  refetch(): unknown;
}

export const RESULTS_FRESH_MS = 15_000;

/** Searches again when it comes back into view. */
export function useActSearch(
  search: ActionInput<'discover', 'search'>,
  isInView = true,
): FoundActs {
  const call = useCall();
  const isOnline = useIsOnline();
  const {
    data,
    error,
    refetch,
    fetchNextPage,
    hasNextPage,
    isFetching,
    isFetchingNextPage,
    isPlaceholderData,
  } = useInfiniteQuery({
    queryKey: ['actSearch', search],
    queryFn: ({ pageParam }) =>
      call('discover', 'search', { ...search, after: pageParam ?? undefined }),
    initialPageParam: null as ActRank | null,
    getNextPageParam: ({ next }) => next,
    placeholderData: isOnline ? keepPreviousData : undefined,
    staleTime: RESULTS_FRESH_MS,
    subscribed: isInView,
    meta: { keepOffline: !search.text },
  });
  // By id, since an act whose rating changes between two pages can be on both.
  const acts = data && [
    ...new Map(data.pages.flatMap((page) => page.acts).map((act) => [act.id, act])).values(),
  ];
  const isStillLooking = acts?.length === 0 && (hasNextPage || isPlaceholderData);
  const canLoadMore = hasNextPage && !isFetching;
  useEffect(() => {
    if (isStillLooking && canLoadMore && !error) void fetchNextPage();
  }, [isStillLooking, canLoadMore, error, fetchNextPage]);
  return {
    data: isStillLooking ? undefined : acts,
    error,
    loosen: data?.pages.at(-1)?.loosen ?? [],
    isOutdated: isPlaceholderData,
    hasMore: hasNextPage,
    isLoadingMore: isFetchingNextPage,
    loadMore: () => canLoadMore && void fetchNextPage(),
    refetch,
  };
}
