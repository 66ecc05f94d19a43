import type { QueryKey } from '@tanstack/react-query';
import { limit, query as refine, type Query } from 'firebase/firestore';
import { useState } from 'react';
import { useLiveList, type Live } from './live';

const INITIAL_LIMIT = 200;

/**
 * Every match of `query`, for totals and other results that a truncated list would make wrong.
 * The limit doubles while the result fills it. Use it only for the user's own records.
 */
export function useCompleteLiveList<Stored>(
  key: QueryKey,
  query: Query<Stored> | null,
): Live<Stored[]> {
  const [maxCount, setMaxCount] = useState(INITIAL_LIMIT);
  const live = useLiveList([...key, maxCount], query && refine(query, limit(maxCount)));
  // Setting state here discards this render, so the truncated list is never shown.
  if (live.data?.length === maxCount) setMaxCount(maxCount * 2);
  return live;
}
