import { hashKey, type QueryKey } from '@tanstack/react-query';
import { limit, query as refine, type Query } from 'firebase/firestore';
import { useState } from 'react';
import { useLiveList, type Live, type LiveOptions } from './live';

export interface LivePages<Stored> extends Live<Stored[]> {
  hasMore: boolean;
  loadMore(): void;
}

/** A live list that grows a page at a time. Give the query no limit. */
export function useLivePages<Stored>(
  key: QueryKey,
  query: Query<Stored> | null,
  pageSize = 30,
  options?: LiveOptions,
): LivePages<Stored> {
  const id = hashKey(key);
  const [loaded, setLoaded] = useState<{ id: string; records: Stored[] }>();
  const earlier = loaded?.id === id ? loaded.records : undefined;
  const size = (earlier?.length ?? 0) + pageSize;
  const live = useLiveList([...key, size], query && refine(query, limit(size)), options);
  const full = live.data?.length === size ? live.data : null;
  return {
    ...live,
    data: live.data ?? earlier,
    hasMore: full !== null,
    loadMore: () => full && setLoaded({ id, records: full }),
  };
}
