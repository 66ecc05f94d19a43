import type { Refusal } from '@footlight/domain';
import { hashKey, skipToken, useQuery, useQueryClient, type QueryKey } from '@tanstack/react-query';
import {
  onSnapshot,
  type DocumentReference,
  type Query,
  type SnapshotMetadata,
  type Unsubscribe,
} from 'firebase/firestore';
import { useEffect, useEffectEvent, useState } from 'react';
import { useIsOnline } from '../../provider/online';
import { toRefusal } from './refusals';

export interface Live<Data> {
  /** The last value from the server, kept offline and across restarts. */
  data: Data | undefined;
  error: Refusal | null;
  /** False while the listener is down. */
  isLive: boolean;
  updatedAt: Date | null;
  refetch(): void;
}

export interface LiveOptions {
  /** False for what must not be stored on the device. */
  keepOffline?: boolean;
}

/** For other people's data, and for data that is misleading once outdated. */
export const UNSAVED = { keepOffline: false };

type Listen<Data> = (
  onData: (data: Data, metadata: SnapshotMetadata) => void,
  onError: (error: unknown) => void,
) => Unsubscribe;

const WITH_METADATA = { includeMetadataChanges: true };
const LONGEST_WAIT_MS = 30_000;

function useLive<Data>(
  key: QueryKey,
  listen: Listen<Data> | null,
  { keepOffline = true }: LiveOptions = {},
): Live<Data> {
  const queries = useQueryClient();
  const isOnline = useIsOnline();
  const id = listen ? hashKey(key) : null;
  const { data, dataUpdatedAt } = useQuery<Data>({
    queryKey: ['live', id],
    queryFn: skipToken,
    meta: { keepOffline },
  });
  const [status, setStatus] = useState<{ id: string; isLive: boolean; error: Refusal | null }>();
  const [restarts, setRestarts] = useState(0);
  const subscribe = useEffectEvent((...listeners: Parameters<Listen<Data>>) =>
    listen?.(...listeners),
  );

  useEffect(() => {
    if (!id) return undefined;
    let failures = 0;
    let retry: ReturnType<typeof setTimeout> | undefined;
    let unsubscribe: Unsubscribe | undefined;
    const connect = (): void => {
      unsubscribe = subscribe(
        (next, { fromCache }) => {
          // Firestore's own cache starts empty, and would overwrite what was saved.
          if (!fromCache) {
            failures = 0;
            queries.setQueryData(['live', id], next);
          }
          setStatus((last) => ({
            id,
            isLive: !fromCache,
            error: fromCache && last?.id === id ? last.error : null,
          }));
        },
        (error) => {
          setStatus({ id, isLive: false, error: toRefusal(error) });
          retry = setTimeout(connect, Math.min(1000 * 2 ** failures++, LONGEST_WAIT_MS));
        },
      );
    };
    connect();
    return () => {
      clearTimeout(retry);
      unsubscribe?.();
    };
  }, [id, queries, restarts]);

  const current = status?.id === id ? status : { isLive: false, error: null };
  return {
    data: current.error?.reason === 'notAllowed' ? undefined : data,
    error: current.error,
    isLive: current.isLive && isOnline,
    updatedAt: dataUpdatedAt ? new Date(dataUpdatedAt) : null,
    refetch: () => setRestarts((count) => count + 1),
  };
}

/** `data` is null for a document that doesn't exist. A null `ref` listens to nothing. */
export function useLiveDoc<Stored>(
  ref: DocumentReference<Stored> | null,
  options?: LiveOptions,
): Live<Stored | null> {
  return useLive<Stored | null>(
    [ref?.path],
    ref &&
      ((onData, onError) =>
        onSnapshot(
          ref,
          WITH_METADATA,
          (snapshot) => onData(snapshot.data() ?? null, snapshot.metadata),
          onError,
        )),
    options,
  );
}

/** `key` names the query: the listener restarts only when it changes, and the offline copy is found by it. */
export function useLiveList<Stored>(
  key: QueryKey,
  query: Query<Stored> | null,
  options?: LiveOptions,
): Live<Stored[]> {
  return useLive<Stored[]>(
    key,
    query &&
      ((onData, onError) =>
        onSnapshot(
          query,
          WITH_METADATA,
          (snapshot) =>
            onData(
              snapshot.docs.map((doc) => doc.data()),
              snapshot.metadata,
            ),
          onError,
        )),
    options,
  );
}
