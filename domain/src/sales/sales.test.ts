import { describe, expect, test } from 'vitest';
import { MINUTE, minuteIn } from '../core';
import {
  breakEven,
  bucketOf,
  lastHourOfSales,
  lineupCostOf,
  nameSearchFor,
  salesByDay,
  salesByHour,
  tierStanding,
} from '.';
import { nameKeysOf } from '../tickets';

const minutesWith = (...instants) =>
  Object.fromEntries(
    instants.map((at) => [bucketOf(new Date(at), MINUTE), { tickets: 1, cents: 2500 }]),
  );

test('100 seats with 40 paid and 10 held: 50 left, 40 sold, 1,000.00', () => {
  const sales = { tiers: { general: { bought: 40, grossCents: 100_000 } } };
  expect(tierStanding({ id: 'general', quantity: 100, sold: 50 }, sales)).toEqual({
    sold: 40,
    held: 10,
    left: 50,
    guests: 0,
    netCents: 100_000,
    isSoldOut: false,
  });
});

test('a tier whose last seats are only held is not sold out', () => {
  expect(tierStanding({ id: 'general', quantity: 2, sold: 2 }, null)).toMatchObject({
    left: 0,
    held: 2,
    isSoldOut: false,
  });
});

describe('breaking even', () => {
  test('1,100.00 against 25.00 tickets with 30 sold leaves 14 to go', () => {
    expect(breakEven(110_000, 75_000, [{ priceCents: 2500, seats: 70 }])).toEqual({
      balanceCents: -35_000,
      ticketsToGo: 14,
    });
  });

  test('counts the cheapest seats first, and no free ones', () => {
    const unsold = [
      { priceCents: 6000, seats: 9 },
      { priceCents: 0, seats: 50 },
      { priceCents: 1000, seats: 2 },
    ];
    expect(breakEven(10_000, 0, unsold).ticketsToGo).toBe(4);
  });

  test('says when the cost is covered, and when it is out of reach', () => {
    expect(breakEven(1000, 1000, [])).toEqual({ balanceCents: 0, ticketsToGo: 0 });
    expect(breakEven(10_000, 0, [{ priceCents: 2500, seats: 3 }]).ticketsToGo).toBeNull();
  });

  test('the lineup costs what was paid and not refunded', () => {
    const paid = { paidAt: new Date(), totalCents: 38_500, refundedCents: 0 };
    expect(
      lineupCostOf([paid, { ...paid, refundedCents: 19_250 }, { ...paid, paidAt: null }]),
    ).toBe(57_750);
  });
});

describe('sales over time', () => {
  test('the pace covers sixty minutes, across midnight too', () => {
    const minutes = minutesWith('2027-06-11T23:20Z', '2027-06-11T23:21Z', '2027-06-12T00:20:40Z');
    expect(lastHourOfSales(minutes, new Date('2027-06-12T00:20:50Z'))).toEqual({
      tickets: 2,
      cents: 5000,
    });
  });

  test('hours begin on the venue’s clock, also in a half-hour zone', () => {
    const minutes = minutesWith('2027-06-12T09:29Z', '2027-06-12T09:30Z', '2027-06-12T10:00Z');
    const hours = salesByHour(minutes, new Date('2027-06-12T10:05Z'), 'Asia/Kolkata');
    expect(hours).toHaveLength(24);
    expect(
      hours
        .slice(-2)
        .map(({ startAt, tickets }) => [minuteIn(startAt, 'Asia/Kolkata') / 60, tickets]),
    ).toEqual([
      [14, 1],
      [15, 2],
    ]);
  });

  test('days add up across events, and quiet days show as zero', () => {
    const sale = { tickets: 2, cents: 5000 };
    const days = salesByDay(
      [{ '2027-06-10': sale }, { '2027-06-10': sale, '2027-06-12': sale }],
      '2027-06-12',
    );
    expect(days.map(({ tickets }) => tickets)).toEqual([0, 0, 0, 0, 4, 0, 2]);
  });

  test('a year on sale fits the chart and loses no ticket', () => {
    const sale = { tickets: 3, cents: 0 };
    const days = salesByDay(
      [{ '2026-06-01': sale, '2027-01-01': sale, '2027-06-12': sale }],
      '2027-06-12',
    );
    expect(days.length).toBeLessThanOrEqual(45);
    expect(days.reduce((sum, { tickets }) => sum + tickets, 0)).toBe(9);
  });
});

test.each([
  ['zoe', true],
  ['  MÜLLER zo', true],
  ['ludenscheidt-mu', true],
  ['zoe miller', false],
])('searching "%s" finds Zoë Müller-Lüdenscheidt: %s', (text, isFound) => {
  expect(nameSearchFor(text).matches({ nameKeys: nameKeysOf('Zoë Müller-Lüdenscheidt') })).toBe(
    isFound,
  );
});
