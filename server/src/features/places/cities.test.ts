import { distanceKm } from '@footlight/domain';
import { expect, test } from 'vitest';
import { AUSTIN, BERLIN, NEW_YORK } from '../../../../dev/world/cities';
import { citiesWithin, CITY_ROWS, nearestCity, requireCity, toCity } from './cities';
import { searchCities } from './searchCities';

test.each([
  ['sao paulo', 'São Paulo', 'Brazil'],
  ['  NEW york ', 'New York City', 'New York'],
  ['austin', 'Austin', 'Texas'],
  ['Austin, MN', 'Austin', 'Minnesota'],
  ['portland maine', 'Portland', 'Maine'],
  ['saint louis', 'St. Louis', 'Missouri'],
  ['München', 'Munich', 'Bayern'],
  ['cologne', 'Köln', 'Nordrhein-Westfalen'],
  ['vegas', 'Las Vegas', 'Nevada'],
])('%j finds %s, %s first', (typed, name, region) => {
  expect(searchCities(typed)[0]).toMatchObject({ name, region });
});

test('a search is bounded, and nonsense finds nothing', () => {
  expect(searchCities('a')).toHaveLength(8);
  expect(['', '.*', 'zzqqx'].flatMap(searchCities)).toEqual([]);
});

test.each([AUSTIN, BERLIN, NEW_YORK])('$name is known by its id and by a point in it', (city) => {
  expect(requireCity(city.id)).toEqual(city);
  expect(nearestCity({ lat: city.lat + 0.004, lng: city.lng })).toEqual(city);
});

test('an unknown id is refused', () => {
  expect(() => requireCity('atlantis')).toThrow('Unknown city');
});

test('towns around a point are within the radius, largest first', () => {
  const towns = citiesWithin(AUSTIN, 40, 3);
  expect(towns.map(({ name }) => name).slice(0, 2)).toEqual(['Austin', 'Round Rock']);
  expect(towns.filter((town) => distanceKm(AUSTIN, town) <= 40)).toHaveLength(3);
});

test("every city's time zone can be used", () => {
  for (const timeZone of new Set(CITY_ROWS.map((row) => toCity(row).timeZone))) {
    expect(() => new Intl.DateTimeFormat('en', { timeZone })).not.toThrow();
  }
});
