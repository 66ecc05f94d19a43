import { expect, test } from 'vitest';
import { buildDirectionsUrl, MAP_APPS } from './directions';

test.each(MAP_APPS)('$name gets the whole street address as its destination', (app) => {
  const url = new URL(buildDirectionsUrl(app, { address: '5th & Alder #2', cityName: 'Austin' }));
  expect([...url.searchParams.values()].at(-1)).toBe('5th & Alder #2, Austin');
});
