import {
  blurPosition,
  DEFAULT_RADIUS_KM,
  distanceKm,
  type EntertainerProfile,
  type User,
} from '@footlight/domain';
import { requireCity } from '../places/cities';

/** An act stands near its owner if they share a position in that city, and otherwise at its centre. */
export function baseIn(
  cityId: string,
  { lat, lng }: User,
): Pick<EntertainerProfile, 'baseCity' | 'position'> {
  const baseCity = requireCity(cityId);
  const isThere =
    lat !== null && lng !== null && distanceKm({ lat, lng }, baseCity) <= DEFAULT_RADIUS_KM;
  return { baseCity, position: blurPosition(isThere ? { lat, lng } : baseCity) };
}
