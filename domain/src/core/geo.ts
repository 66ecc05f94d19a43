import { distanceBetween } from 'geofire-common';

export interface Point {
  lat: number;
  lng: number;
}

export const DEFAULT_RADIUS_KM = 25;

export function distanceKm(from: Point, to: Point): number {
  return distanceBetween([from.lat, from.lng], [to.lat, to.lng]);
}
