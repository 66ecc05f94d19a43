import { getLinkingURL } from 'expo-linking';
import { useState } from 'react';
import { useUrlListener } from './useUrlListener';

/** The link to follow after sign-in. Signing out clears it, so the next user doesn't see it. */
export function useInitialUrl(uid: string | null): string | null {
  const [initialUrl, setInitialUrl] = useState(getLinkingURL);
  const [previousUid, setPreviousUid] = useState(uid);
  if (uid !== previousUid) {
    setPreviousUid(uid);
    if (previousUid) setInitialUrl(null);
  }
  useUrlListener(({ url }) => setInitialUrl(url));
  return initialUrl;
}
