import { packDates, unpackDates, type Refusal } from '@footlight/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { MutationCache, QueryClient } from '@tanstack/react-query';
import {
  removeOldestQuery,
  type PersistedClient,
  type PersistQueryClientProviderProps,
} from '@tanstack/react-query-persist-client';
import { isPassing, toRefusal } from './refusals';

const PREFIX = 'footlight.cache.';
const CACHE_VERSION = '1';
// Android can't read back an AsyncStorage value of 2 MB or more.
const MAX_CHARACTERS = 900_000;

// Saving is throttled, so a last write can arrive after its account has signed out.
let signedInUid: string | null = null;

function storageOf(uid: string): Pick<typeof AsyncStorage, 'getItem' | 'setItem' | 'removeItem'> {
  return {
    getItem: (key) => AsyncStorage.getItem(key),
    removeItem: (key) => AsyncStorage.removeItem(key),
    setItem: async (key, value) =>
      signedInUid === uid ? AsyncStorage.setItem(key, value) : undefined,
  };
}

function serialize(cache: PersistedClient): string {
  const text = JSON.stringify(packDates(cache));
  if (text.length > MAX_CHARACTERS) throw new RangeError('The offline cache is full');
  return text;
}

/** One account's server data, saved on the device with no expiry: a ticket must open weeks later. */
export function createAccountCache(
  uid: string | null,
  showRefusal: (refusal: Refusal) => void,
): Pick<PersistQueryClientProviderProps, 'client' | 'persistOptions'> {
  const client = new QueryClient({
    defaultOptions: {
      queries: {
        gcTime: Infinity,
        retry: (failures, error) => failures < 2 && isPassing(toRefusal(error)),
      },
    },
    mutationCache: new MutationCache({
      onError: (error, _input, _context, { meta }) =>
        meta?.showsOwnError || showRefusal(toRefusal(error)),
    }),
  });
  const persister = createAsyncStoragePersister({
    storage: uid ? storageOf(uid) : null,
    key: `${PREFIX}${uid}`,
    serialize,
    deserialize: (text) => unpackDates(JSON.parse(text)) as PersistedClient,
    retry: removeOldestQuery,
  });
  return {
    client,
    persistOptions: {
      persister,
      maxAge: Infinity,
      buster: CACHE_VERSION,
      dehydrateOptions: {
        shouldDehydrateQuery: ({ state, meta }) =>
          state.data !== undefined && meta?.keepOffline !== false,
      },
    },
  };
}

export async function wipeCachesExcept(uid: string | null): Promise<void> {
  signedInUid = uid;
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(
    keys.filter((key) => key.startsWith(PREFIX) && !key.startsWith(`${PREFIX}${uid}`)),
  );
}

/** A storage key that is wiped with the account's cache. */
export function accountStorageKey(uid: string, name: string): string {
  return `${PREFIX}${uid}.${name}`;
}
