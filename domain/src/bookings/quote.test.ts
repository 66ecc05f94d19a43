import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { after, MINUTE } from '../core';
import { quoteBooking } from './quote';
import { splitCancellation, splitRefund } from './refundSplit';
import { gigSpan } from './slot';

const startAt = new Date('2027-06-12T18:00:00-04:00');
const hourly = (rateCents: number, minutes: number) =>
  quoteBooking({ rateType: 'hourly', rateCents, startAt, endAt: after(startAt, minutes * MINUTE) });

describe('a price', () => {
  test.each([
    [10000, 210, [35000, 3500, 38500, 31500]],
    [9999, 185, [32497, 3250, 35747, 29247]],
    [10000, 181, [32500, 3250, 35750, 29250]],
    [10005, 60, [10005, 1001, 11006, 9004]],
    [101, 30, [51, 5, 56, 46]],
  ])(
    'at %i an hour for %i minutes',
    (rate, minutes, [subtotalCents, feeCents, totalCents, payoutCents]) => {
      expect(hourly(rate, minutes)).toEqual({ subtotalCents, feeCents, totalCents, payoutCents });
    },
  );

  test('at a flat rate ignores the length', () => {
    const endAt = after(startAt, 500 * MINUTE);
    expect(quoteBooking({ rateType: 'flat', rateCents: 10000, startAt, endAt }).totalCents).toBe(
      11000,
    );
  });

  test.each([
    ['2027-03-13', 50000],
    ['2027-11-06', 70000],
  ])('follows elapsed time when the clocks change in the night from %s', (day, subtotalCents) => {
    const span = gigSpan(day, 22 * 60, 4 * 60, 'America/New_York');
    expect(span && quoteBooking({ rateType: 'hourly', rateCents: 10000, ...span })).toMatchObject({
      subtotalCents,
    });
  });
});

describe('a refund', () => {
  test.each([
    ['2027-06-05T17:59:59', 'customer', 38500, 0, 0],
    ['2027-06-05T18:00:00', 'customer', 19250, 15750, 3500],
    ['2027-06-10T18:00:00', 'customer', 19250, 15750, 3500],
    ['2027-06-10T18:00:01', 'customer', 0, 31500, 7000],
    ['2027-06-12T17:00:00', 'entertainer', 38500, 0, 0],
  ] as const)(
    'for cancelling at %s by the %s',
    (time, by, refundCents, payoutCents, platformCents) => {
      const now = new Date(`${time}-04:00`);
      expect(splitCancellation({ quote: hourly(10000, 210), startAt, now, by })).toEqual({
        refundCents,
        payoutCents,
        platformCents,
      });
    },
  );

  test('rounds up while the payout rounds down', () => {
    expect(splitRefund(hourly(9999, 185), 50)).toEqual({
      refundCents: 17874,
      payoutCents: 14623,
      platformCents: 3250,
    });
  });

  test('of any share leaves three whole amounts, none negative, that add up to the total', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 1, max: 1e8 }),
        fc.integer({ min: 1, max: 1440 }),
        fc.nat(100),
        (rate, minutes, percent) => {
          const quote = hourly(rate, minutes);
          const parts = Object.values(splitRefund(quote, percent));
          expect(parts.every((cents) => Number.isInteger(cents) && cents >= 0)).toBe(true);
          expect(parts.reduce((sum, cents) => sum + cents)).toBe(quote.totalCents);
        },
      ),
    );
  });
});
