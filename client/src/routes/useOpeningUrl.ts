import { useLinkingURL } from 'expo-linking';
import { useState } from 'react';

/** The link to follow after sign-in. One that the last person opened isn't shown to the next. */
export function useOpeningUrl(uid: string | null): string | null {
  const url = useLinkingURL();
  const [last, setLast] = useState<{ uid: string | null; spentUrl?: string | null }>({ uid });
  if (last.uid !== uid) setLast({ uid, spentUrl: last.uid ? url : last.spentUrl });
  return url === last.spentUrl ? null : url;
}
