import fc from 'fast-check';
import { expect, test } from 'vitest';
import { distanceKm } from '../core';
import { blurPosition } from './derived';
import { blockedRanges, daysToBlock, weeklyWindow } from './hours';
import { parseRate, serviceFormSchema } from './schemas';

test.each([
  ['1', 'USD', 100],
  ['0.99', 'USD', null],
  ['$1,000,000', 'USD', 100_000_000],
  ['1000000.01', 'USD', null],
  ['1', 'JPY', 1],
  ['1000001', 'JPY', null],
  ['a lot', 'USD', null],
])('the rate %s in %s is %s', (text, currency, cents) =>
  expect(parseRate(text, 'en-US', currency)).toBe(cents),
);

test('the service form takes German numbers, and names each field that is wrong', () => {
  const schema = serviceFormSchema('de-DE', 'EUR');
  const typed = {
    title: ' Set ',
    description: '',
    rateType: 'flat',
    rateCents: '1.200,00 €',
    minHours: '1,5',
    active: true,
  };
  expect(schema.parse(typed)).toMatchObject({ title: 'Set', rateCents: 120000, minHours: 1.5 });
  expect(schema.parse({ ...typed, minHours: ' ' }).minHours).toBeNull();
  const { error } = schema.safeParse({ ...typed, title: ' ', rateCents: '0', minHours: '25' });
  expect(error.issues.map(({ path }) => path[0])).toEqual(['title', 'rateCents', 'minHours']);
});

test('hours that end at or before their start end the next day', () => {
  expect(weeklyWindow(5, 1320, 240)).toEqual({ weekday: 5, startMin: 1320, endMin: 1680 });
  expect(weeklyWindow(5, 0, 0).endMin).toBe(1440);
  expect(weeklyWindow(5, 60, 120).endMin).toBe(120);
});

test('a range to block is bounded', () => {
  const days = (first, last) => daysToBlock({ first, last }, '2028-02-01');
  expect(days('2028-02-28', '2028-03-01')).toEqual(['2028-02-28', '2028-02-29', '2028-03-01']);
  expect(() => days('2028-01-31', '2028-02-02')).toThrow('Date out of reach');
  expect(() => days('2030-06-01', '2030-06-01')).toThrow('Date out of reach');
  expect(() => days('2028-02-01', '2029-06-01')).toThrow('Too many dates');
});

test('blocked days in a row with one reason are one range', () => {
  const blocks = [
    ['01', 'Tour'],
    ['02', 'Tour'],
    ['03', null],
    ['05', null],
  ].map(([id, reason]) => ({ id, reason, date: `2027-06-${id}` }));
  expect(blockedRanges(blocks).map(({ ids }) => ids)).toEqual([['01', '02'], ['03'], ['05']]);
});

test('a public position is near the real one and shared with the neighbours', () => {
  expect(blurPosition({ lat: 40.7211, lng: -74.0012 })).toEqual(
    blurPosition({ lat: 40.7165, lng: -73.9951 }),
  );
  const degrees = (max) => fc.double({ min: -max, max, noNaN: true });
  fc.assert(
    fc.property(
      fc.record({ lat: degrees(80), lng: degrees(180) }),
      (point) => distanceKm(point, blurPosition(point)) < 2,
    ),
  );
});
