import type { User } from '@footlight/domain';
import { onAuthStateChanged } from 'firebase/auth';
import { doc } from 'firebase/firestore';
import { useEffect, useState } from 'react';
import { useRuntime } from '../../provider/runtime';
import { wipeCachesExcept } from '../core/accountCache';
import { useCollections } from '../core/collections';
import { useLiveDoc, type Live } from '../core/live';

/** Undefined until the saved session has been read, and null when signed out. */
export function useSessionUid(): string | null | undefined {
  const { auth } = useRuntime().firebase;
  const [uid, setUid] = useState<string | null>();
  useEffect(() => onAuthStateChanged(auth, (session) => setUid(session?.uid ?? null)), [auth]);
  useEffect(() => {
    if (uid !== undefined) void wipeCachesExcept(uid);
  }, [uid]);
  return uid;
}

export function useUserRecord(uid: string): Live<User | null> {
  return useLiveDoc(doc(useCollections()('users'), uid));
}
