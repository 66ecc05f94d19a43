import { distanceKm, placesRefusal, type City, type Point } from '@footlight/domain';
import file from './cities.json';
import type { CityRow } from './CityRow';

export const CITY_ROWS = file as CityRow[];

export function toCity([id, name, region, country, lat, lng, timeZone]: CityRow): City {
  return { id: String(id), name, region, country, lat, lng, timeZone };
}

function kmTo(point: Point, row: CityRow): number {
  return distanceKm(point, { lat: row[4], lng: row[5] });
}

export function requireCity(cityId: string): City {
  const id = Number(cityId);
  const row = CITY_ROWS.find((each) => each[0] === id);
  if (!row) throw placesRefusal('unknownCity');
  return toCity(row);
}

export function nearestCity(point: Point): City {
  const measured = CITY_ROWS.map((row) => ({ row, km: kmTo(point, row) }));
  return toCity(measured.reduce((best, next) => (next.km < best.km ? next : best)).row);
}

/** Largest first. */
export function citiesWithin(point: Point, radiusKm: number, limit: number): City[] {
  return CITY_ROWS.filter((row) => kmTo(point, row) <= radiusKm)
    .slice(0, limit)
    .map(toCity);
}
