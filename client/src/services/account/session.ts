import type { User } from '@footlight/domain';
import { onlineManager } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { onAuthStateChanged, signOut } from 'firebase/auth';
import { disableNetwork, doc, enableNetwork } from 'firebase/firestore';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useRuntime } from '../../provider/runtime';
import { wipeCachesExcept } from '../core/accountCache';
import { useCollections } from '../core/collections';
import { useLiveDoc, type Live } from '../core/live';
import { loadSession, saveSession, type Session } from './savedSession';

export type { Session };

/** Undefined until the saved session has been read, and null when signed out. */
export function useSession(): Session | null | undefined {
  const { auth } = useRuntime().firebase;
  const [session, setSession] = useState<Session | null>();

  useEffect(() => {
    let hasAuthResponded = false;
    const applySession = (next: Session | null): void => {
      setSession(next);
      void wipeCachesExcept(next?.uid ?? null);
    };

    // Firebase Auth reloads the user before its first callback, which on a weak signal lasts until
    // the request's timeout. Saved tickets must open before that.
    void loadSession().then((saved) => {
      if (saved && !hasAuthResponded) applySession({ ...saved, isUnconfirmed: true });
    });

    return onAuthStateChanged(auth, (user) => {
      hasAuthResponded = true;
      const next = user && {
        uid: user.uid,
        hasEmail: user.emailVerified,
        suggestedName: user.displayName ?? '',
      };
      applySession(next);
      void saveSession(next);
      if (!user) void Promise.allSettled([Image.clearMemoryCache(), Image.clearDiskCache()]);
    });
  }, [auth]);
  return session;
}

export function useSignOut(): () => Promise<void> {
  const { auth } = useRuntime().firebase;
  return useCallback(() => signOut(auth), [auth]);
}

/** Null until sign-up is finished. Deleting the account signs out every device that has it open. */
export function useUserRecord(uid: string): Live<User | null> {
  const user = useLiveDoc(doc(useCollections()('users'), uid));
  const leave = useSignOut();
  const hasExisted = useRef(false);
  useEffect(() => {
    if (user.data === null && hasExisted.current) void leave();
    if (user.data) hasExisted.current = true;
  }, [user.data, leave]);
  return user;
}

/** Left alone, Firestore on a phone backs off for up to a minute after the network is back. */
export function useQuickReconnect(): void {
  const { db } = useRuntime().firebase;
  useEffect(
    () =>
      onlineManager.subscribe((isOnline) => void (isOnline ? enableNetwork : disableNetwork)(db)),
    [db],
  );
}
