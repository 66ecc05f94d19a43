import { expect, test } from 'vitest';
import { after, DAY, HOUR } from '../core';
import { eventTimeProblem, isEventMoved, nextEdition } from './details';
import { eventPhase } from './phase';
import { movedSalesEnd } from './tiers';

const startAt = new Date('2027-06-18T22:00:00-04:00');
const endAt = after(startAt, 6 * HOUR);
const night = {
  startAt,
  endAt,
  venueName: 'The Kiln',
  address: '410 Alder St',
  lat: 40.7,
  lng: -74,
};
const earlier = after(startAt, -DAY);

test('times must run forwards, lie ahead and span two weeks at most', () => {
  expect(eventTimeProblem(night, earlier)).toBeNull();
  expect(eventTimeProblem({ startAt, endAt: startAt }, earlier)).toBe('endBeforeStart');
  expect(eventTimeProblem({ startAt, endAt: after(startAt, 15 * DAY) }, earlier)).toBe('tooLong');
  expect(eventTimeProblem(night, startAt)).toBe('startInPast');
});

test('a draft ends within 18 months of today', () => {
  expect(eventTimeProblem(night, new Date('2025-12-21'))).toBeNull();
  expect(eventTimeProblem(night, new Date('2025-12-17'))).toBe('tooFarAhead');
});

test('a published event ends within 18 months of its publication', () => {
  const saved = { startAt, publishedAt: new Date('2025-12-17') };
  expect(eventTimeProblem(night, earlier, saved)).toBe('tooFarAhead');
});

test('a running event keeps its start, but cannot be ended in the past', () => {
  const now = after(startAt, 2 * HOUR);
  expect(eventTimeProblem(night, now, night)).toBeNull();
  expect(eventTimeProblem({ startAt, endAt: after(startAt, HOUR) }, now, night)).toBe('endInPast');
});

test.each([
  [{ startAt: after(startAt, HOUR) }, true],
  [{ endAt: after(endAt, -HOUR) }, true],
  [{ venueName: 'Pecan Yard' }, true],
  [{ address: '9 Van Brunt St' }, true],
  [{ lat: 40.72 }, true],
  [{ endAt: after(endAt, HOUR) }, false],
  [{ venueName: 'THE KILN', address: '410 Alder St.' }, false],
  [{ lat: 40.701 }, false],
])('the change %j is a new date or venue: %s', (change, expected) => {
  expect(isEventMoved(night, { ...night, ...change })).toBe(expected);
});

test('a copy keeps its weekday and clock times across a change of the clocks', () => {
  expect(nextEdition(night, 'America/New_York', new Date('2027-11-08T12:00:00Z'))).toEqual({
    startAt: new Date('2027-11-12T22:00:00-05:00'),
    endAt: new Date('2027-11-13T04:00:00-05:00'),
  });
  expect(nextEdition(night, 'America/New_York', earlier).startAt).toEqual(after(startAt, 7 * DAY));
});

test("a tier's deadline follows the start or end it was set to, and never passes the end", () => {
  const shifted = (days: number) => ({
    startAt: after(startAt, days * DAY),
    endAt: after(endAt, days * DAY),
  });
  expect(movedSalesEnd(endAt, night, shifted(7))).toEqual(shifted(7).endAt);
  expect(movedSalesEnd(startAt, night, shifted(7))).toEqual(shifted(7).startAt);
  expect(movedSalesEnd(earlier, night, shifted(7))).toEqual(earlier);
  expect(movedSalesEnd(earlier, night, shifted(-7))).toEqual(shifted(-7).endAt);
});

test('a published event goes by the clock', () => {
  const event = { ...night, status: 'published', salesStopped: false } as const;
  expect([earlier, startAt, endAt].map((now) => eventPhase(event, now))).toEqual([
    'onSale',
    'running',
    'ended',
  ]);
  expect(eventPhase({ ...event, salesStopped: true }, earlier)).toBe('paused');
});
