import AsyncStorage from '@react-native-async-storage/async-storage';

export interface Session {
  uid: string;
  /** False after a provider that shares no address. */
  hasEmail: boolean;
  /** What a provider calls the person. */
  suggestedName: string;
  /** Set on a saved session until Firebase Auth responds, which may find it revoked. */
  isUnconfirmed?: boolean;
}

const STORAGE_KEY = 'footlight.session';

/** Holds no token: it only selects which account's offline cache to show. */
export async function loadSession(): Promise<Session | null> {
  const json = await AsyncStorage.getItem(STORAGE_KEY);
  return json ? (JSON.parse(json) as Session) : null;
}

export function saveSession(session: Session | null): Promise<void> {
  return session
    ? AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(session))
    : AsyncStorage.removeItem(STORAGE_KEY);
}
