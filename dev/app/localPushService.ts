import type { PushMessage, PushService } from '@footlight/client/src/ports';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { stack } from './stack';

const TOKEN_KEY = 'footlight-dev.pushToken';
const POLL_MS = 2000;

let token: string | undefined;

async function collect(): Promise<Omit<PushMessage, 'wasOpened'>[]> {
  if (!token) return [];
  return fetch(`${stack.url('standIns')}/pushes/${token}`, { method: 'POST' })
    .then((response) => response.json())
    .catch(() => []);
}

/** Fetches this device's pushes from the stand-in server, so they arrive only while the app is open. */
export const localPushService: PushService = {
  async register() {
    token = (await AsyncStorage.getItem(TOKEN_KEY)) ?? randomUUID();
    await AsyncStorage.setItem(TOKEN_KEY, token);
    // What came while the app was closed would be in a phone's tray, and may be someone else's.
    await collect();
    return token;
  },
  onMessage(listener) {
    const timer = setInterval(async () => {
      for (const push of await collect()) listener({ ...push, wasOpened: false });
    }, POLL_MS);
    return () => clearInterval(timer);
  },
};
