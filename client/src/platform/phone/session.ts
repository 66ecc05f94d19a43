import * as SecureStore from 'expo-secure-store';
import { getReactNativePersistence } from 'firebase/auth';
import type { SessionPlatform } from '../types/session';

declare module 'firebase/auth' {
  // Exported by the React Native build, but missing from the package's default types.
  export function getReactNativePersistence(
    storage: import('firebase/auth').ReactNativeAsyncStorage,
  ): import('firebase/auth').Persistence;
}

// SecureStore refuses the colons and brackets in Firebase's keys.
const safe = (key: string): string => key.replace(/[^\w.-]/g, '_');

export const session: SessionPlatform = {
  persistence: getReactNativePersistence({
    getItem: (key) => SecureStore.getItemAsync(safe(key)),
    setItem: (key, value) => SecureStore.setItemAsync(safe(key), value),
    removeItem: (key) => SecureStore.deleteItemAsync(safe(key)),
  }),
};
