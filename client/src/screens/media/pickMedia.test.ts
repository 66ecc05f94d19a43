import * as picker from 'expo-image-picker';
import { openSettings } from 'expo-linking';
import i18next from 'i18next';
import { beforeEach, expect, test, vi } from 'vitest';
import { askToConfirm } from '../../components';
import { en } from '../../locales/en';
import { pickMedia } from './pickMedia';

// A browser never denies access, so a phone's answers are played here.
vi.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: async () => ({ granted: false }),
  requestMediaLibraryPermissionsAsync: async () => ({ granted: false }),
  launchCameraAsync: vi.fn(),
  launchImageLibraryAsync: vi.fn(),
}));
vi.mock('expo-linking', () => ({ openSettings: vi.fn() }));
vi.mock('../../components', () => ({ askToConfirm: vi.fn() }));

await i18next.init({ resources: { en }, lng: 'en', defaultNS: 'common' });
beforeEach(() => void vi.clearAllMocks());

test.each([
  ['library', 'Allow access to your photos', true],
  ['camera', 'Allow access to the camera', false],
])('a denied %s offers Settings', async (source, title, isAccepted) => {
  askToConfirm.mockResolvedValue(isAccepted);
  expect(await pickMedia(source, {})).toEqual([]);
  expect(askToConfirm).toHaveBeenCalledWith(
    expect.objectContaining({ title, confirmLabel: 'Open Settings' }),
  );
  expect(openSettings).toHaveBeenCalledTimes(Number(isAccepted));
  expect(picker.launchCameraAsync).not.toHaveBeenCalled();
  expect(picker.launchImageLibraryAsync).not.toHaveBeenCalled();
});
