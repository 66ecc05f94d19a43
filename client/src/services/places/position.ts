import { MINUTE, placesRefusal, type Point } from '@footlight/domain';
import {
  Accuracy,
  getCurrentPositionAsync,
  getLastKnownPositionAsync,
  requestForegroundPermissionsAsync,
  type LocationObject,
} from 'expo-location';

const MAX_POSITION_AGE_MS = 10 * MINUTE;
/** `getCurrentPositionAsync` has no timeout on phones, and can take minutes indoors. */
const POSITION_TIMEOUT_MS = 15_000;

// About 100 m: enough for distances, and no more than that is stored.
const roundCoordinate = (degrees: number): number => Number(degrees.toFixed(3));

function throwNoPosition(): never {
  throw placesRefusal('noPosition');
}

async function readLocation(): Promise<LocationObject> {
  const recentLocation = await getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS });
  if (recentLocation) return recentLocation;
  return Promise.race([
    getCurrentPositionAsync({ accuracy: Accuracy.Balanced }),
    new Promise<never>((_resolve, reject) => setTimeout(reject, POSITION_TIMEOUT_MS)),
  ]);
}

export async function askForPosition(): Promise<Point> {
  const { granted } = await requestForegroundPermissionsAsync().catch(throwNoPosition);
  if (!granted) throw placesRefusal('locationDenied');
  const { coords } = await readLocation().catch(throwNoPosition);
  return { lat: roundCoordinate(coords.latitude), lng: roundCoordinate(coords.longitude) };
}
