import { getLastKnownPositionAsync } from 'expo-location';
import { expect, test, vi } from 'vitest';
import { askForPosition } from './position';

vi.mock('expo-location', () => ({
  Accuracy: {},
  requestForegroundPermissionsAsync: async () => ({ granted: true }),
  getLastKnownPositionAsync: vi.fn(),
  getCurrentPositionAsync: () => new Promise(() => {}),
}));
vi.useFakeTimers();

test('a recent position is returned at once, rounded to three decimals', async () => {
  getLastKnownPositionAsync.mockResolvedValue({
    coords: { latitude: 30.28012, longitude: -97.73049 },
  });

  expect(await askForPosition()).toEqual({ lat: 30.28, lng: -97.73 });
});

test('a device that gets no position times out after 15 seconds', async () => {
  getLastKnownPositionAsync.mockResolvedValue(null);
  const result = askForPosition().catch((error) => error);

  await vi.advanceTimersByTimeAsync(15_000);

  expect(await result).toMatchObject({ reason: 'noPosition' });
});
