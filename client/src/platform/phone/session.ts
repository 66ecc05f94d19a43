import * as SecureStore from 'expo-secure-store';
import { getReactNativePersistence } from 'firebase/auth';
import type { SessionPlatform } from '../types/session';
import { deleteTemporaryFiles } from './temporaryFiles';

declare module 'firebase/auth' {
  // Exported by the React Native build, but missing from the package's default types.
  export function getReactNativePersistence(
    storage: import('firebase/auth').ReactNativeAsyncStorage,
  ): import('firebase/auth').Persistence;
}

// SecureStore refuses the colons and brackets in Firebase's keys.
const sanitizeKey = (key: string): string => key.replace(/[^\w.-]/g, '_');

// iOS may launch the app while the phone is locked. By default the session would then be
// unreadable, which counts as a sign-out and clears the offline tickets.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const session: SessionPlatform = {
  persistence: getReactNativePersistence({
    getItem: (key) => SecureStore.getItemAsync(sanitizeKey(key), OPTIONS),
    setItem: (key, value) => SecureStore.setItemAsync(sanitizeKey(key), value, OPTIONS),
    removeItem: (key) => SecureStore.deleteItemAsync(sanitizeKey(key), OPTIONS),
  }),
  deleteTemporaryFiles,
};
