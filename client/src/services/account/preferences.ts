import type { Language } from '@footlight/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

/** Choices that belong to the device, whoever is signed in. */
export interface Preferences {
  theme: 'system' | 'light' | 'dark';
  language: 'system' | Language;
}

const KEY = 'footlight.preferences';

export const usePreferences = create<Preferences>(() => ({ theme: 'system', language: 'system' }));

export async function restorePreferences(): Promise<void> {
  usePreferences.setState(
    JSON.parse((await AsyncStorage.getItem(KEY)) ?? '{}') as Partial<Preferences>,
  );
}

export async function savePreferences(change: Partial<Preferences>): Promise<void> {
  usePreferences.setState(change);
  await AsyncStorage.setItem(KEY, JSON.stringify(usePreferences.getState()));
}
