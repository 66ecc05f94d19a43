import { expect, test } from 'vitest';
import { after, DAY, HOUR } from '../core';
import { nameKeysOf, referenceFrom, showReference } from './codes';
import { bundleTickets, MAX_TRANSFERS, transferRefusal } from './holding';

const now = new Date('2027-06-19T04:30:00Z');

function ticket(eventId, startsIn, details = {}) {
  const startAt = after(now, startsIn);
  const event = { startAt, endAt: after(startAt, 6 * HOUR), changedAt: null };
  const standing = { state: 'valid', checkedInAt: null, formerCodes: [], orderedAt: now };
  return { id: eventId, eventId, event, ...standing, ...details };
}

test('a night under way is still upcoming, and a cancelled one is not', () => {
  const bundles = bundleTickets(
    [
      ticket('lastMonth', -30 * DAY),
      ticket('nextWeek', 7 * DAY),
      ticket('yesterday', -DAY),
      ticket('calledOff', DAY, { state: 'cancelled' }),
      ticket('underWay', -2.5 * HOUR),
    ],
    now,
  );
  expect(bundles.map(({ id, isUpcoming }) => [id, isUpcoming])).toEqual([
    ['underWay', true],
    ['nextWeek', true],
    ['calledOff', false],
    ['yesterday', false],
    ['lastMonth', false],
  ]);
});

test('a refunded ticket is not shown between valid ones', () => {
  const [bundle] = bundleTickets([ticket('a', DAY, { state: 'refunded' }), ticket('a', DAY)], now);
  expect(bundle.tickets).toMatchObject([{ state: 'valid' }]);
});

test.each([
  [undefined, ticket('a', -HOUR)],
  ['eventOver', ticket('a', -6 * HOUR)],
  ['alreadyRefunded', ticket('a', DAY, { state: 'refunded' })],
  ['passedOnTooOften', ticket('a', DAY, { formerCodes: Array(2 * MAX_TRANSFERS).fill('old') })],
])('sending a ticket is refused with %s', (reason, held) => {
  expect(transferRefusal(held, now)?.reason).toBe(reason);
});

test('references and name keys are easy to type', () => {
  expect(showReference(referenceFrom(Uint8Array.of(0, 7, 8, 31, 32, 255, 16, 21)))).toBe(
    '29AZ-2ZJP',
  );
  expect(nameKeysOf('Zoë Li')).toEqual(['z', 'zo', 'zoe', 'l', 'li']);
});
