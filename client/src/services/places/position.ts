import { placesRefusal, type Point } from '@footlight/domain';
import {
  Accuracy,
  getCurrentPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

// About 100 m: enough for distances, and no more than that is stored.
const coarse = (degrees: number): number => Number(degrees.toFixed(3));

function noPosition(): never {
  throw placesRefusal('noPosition');
}

export async function askForPosition(): Promise<Point> {
  const { granted } = await requestForegroundPermissionsAsync().catch(noPosition);
  if (!granted) throw placesRefusal('locationDenied');
  const { coords } = await getCurrentPositionAsync({ accuracy: Accuracy.Balanced }).catch(
    noPosition,
  );
  return { lat: coarse(coords.latitude), lng: coarse(coords.longitude) };
}
