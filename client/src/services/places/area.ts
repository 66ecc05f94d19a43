import type { City, Point } from '@footlight/domain';
import { useMemo } from 'react';
import { useAccount } from '../../provider/account';

export interface SearchArea {
  point: Point;
  city: City;
}

/** The device's position where the person shares it, or else their city's centre. */
export function useSearchArea(): SearchArea | null {
  const { city, lat, lng } = useAccount();
  return useMemo(
    () => city && { city, point: { lat: lat ?? city.lat, lng: lng ?? city.lng } },
    [city, lat, lng],
  );
}
