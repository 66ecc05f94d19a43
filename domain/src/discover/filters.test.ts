import { describe, expect, test } from 'vitest';
import { actMatcher, actSearchSchema, narrowingFilters } from './filters';

const near = { lat: 30.26, lng: -97.74 };
const search = (filters) => actSearchSchema.parse({ near, ...filters });
const finds = (filters, act = {}) =>
  actMatcher(search(filters))({
    stageName: 'Nova Reyes',
    categories: ['dj'],
    position: near,
    startingRate: { rateType: 'hourly', rateCents: 10000 },
    ratingAvg: 4.5,
    ...act,
  });

describe('typed words', () => {
  test.each([
    ['DJs', {}],
    ['d.j.', {}],
    ['  ', {}],
    ['reyes dj', {}],
    ['novareyes', {}],
    ['lucia', { stageName: 'Lucía Fuego' }],
    ["o'neil", { stageName: 'Pat O’Neill' }],
    ['Sängerin', { categories: ['mc', 'singer'] }],
    ['stand-up comedy', { categories: ['comedian'] }],
    ['事変', { stageName: '東京事変' }],
    ['!!!', { stageName: '!!!' }],
  ])('%j finds %j', (text, act) => expect(finds({ text }, act)).toBe(true));

  test.each([
    ['band', { stageName: 'The Husband' }],
    ['nova singer', {}],
    ['.*', {}],
  ])('%j does not find %j', (text, act) => expect(finds({ text }, act)).toBe(false));
});

test('price and rating include their limits', () => {
  expect(finds({ minCents: 10000, maxCents: 10000, minRating: 4.5 })).toBe(true);
  expect(finds({ minCents: 10001 })).toBe(false);
  expect(finds({ maxCents: 0 })).toBe(false);
  expect(finds({ minRating: 4.6 })).toBe(false);
});

test('an act with no active service matches no search', () => {
  expect(finds({}, { startingRate: null })).toBe(false);
});

test('only filters in use can be loosened', () => {
  expect(narrowingFilters(search({ radiusKm: 100 }))).toEqual([]);
  expect(narrowingFilters(search({ maxCents: 0, text: 'x' }))).toEqual(['price', 'radius', 'text']);
});
