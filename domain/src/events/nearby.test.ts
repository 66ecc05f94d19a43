import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { distanceKm } from '../core';
import { eventCell, eventCellsAround, isEventListed, spanOfDates, type EventDates } from './nearby';

const centre = { lat: 40.714, lng: -74.006 };
/** June 2027 in New York, where the 11th is a Friday. */
const june = (dayAndTime: string) => new Date(`2027-06-${dayAndTime}:00-04:00`);

function isShown([start, end]: [string, string], dates: EventDates | null, at: string) {
  const now = june(at);
  const span = dates && spanOfDates(dates, now, 'America/New_York');
  return isEventListed(
    { ...centre, startAt: june(start), endAt: june(end) },
    { centre, span, now },
  );
}

describe('a Friday night from 22:00 to 04:00', () => {
  test.each<[EventDates | null, string, boolean]>([
    [null, '12T00:30', true],
    ['tonight', '12T00:30', true],
    [null, '12T04:00', false],
    ['tonight', '11T09:00', true],
    ['tonight', '10T23:00', false],
    ['weekend', '07T09:00', true],
    ['weekend', '06T20:00', false],
    [{ day: '2027-06-11' }, '01T12:00', true],
    [{ day: '2027-06-12' }, '01T12:00', false],
  ])('filtered by %j at %s is listed: %s', (dates, at, expected) => {
    expect(isShown(['11T22:00', '12T04:00'], dates, at)).toBe(expected);
  });
});

test('a start after midnight is found under its own day and the night before', () => {
  expect(isShown(['12T01:00', '12T05:00'], { day: '2027-06-12' }, '01T12:00')).toBe(true);
  expect(isShown(['12T01:00', '12T05:00'], 'tonight', '11T20:00')).toBe(true);
});

test('a festival is found on each of its days, and Sunday night is still the weekend', () => {
  expect(isShown(['11T12:00', '13T23:00'], { day: '2027-06-12' }, '01T12:00')).toBe(true);
  expect(isShown(['13T22:00', '14T03:00'], 'weekend', '14T01:00')).toBe(true);
});

test('an event more than 25 km away is left out', () => {
  const night = { startAt: june('11T22:00'), endAt: june('12T04:00'), lng: centre.lng };
  const search = { centre, span: null, now: june('01T12:00') };
  expect(isEventListed({ ...night, lat: centre.lat + 0.22 }, search)).toBe(true);
  expect(isEventListed({ ...night, lat: centre.lat + 0.23 }, search)).toBe(false);
});

test('the cells around a point hold every place within 25 km, across the date line too', () => {
  const between = (min: number, max: number) =>
    fc.integer({ min: min * 1e4, max: max * 1e4 }).map((value) => value / 1e4);
  fc.assert(
    fc.property(
      between(-70, 70),
      between(-180, 180),
      between(-0.25, 0.25),
      between(-0.5, 0.5),
      (lat, lng, north, east) => {
        const place = { lat: lat + north, lng: ((lng + east + 540) % 360) - 180 };
        fc.pre(distanceKm({ lat, lng }, place) <= 25);
        expect(eventCellsAround({ lat, lng })).toContain(eventCell(place));
      },
    ),
    { numRuns: 1000 },
  );
  expect(eventCellsAround({ lat: 90, lng: 0 }).length).toBeLessThanOrEqual(30);
});
