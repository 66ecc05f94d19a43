import { expect, test } from 'vitest';
import { canPlayOn, workingWeekdays } from './freeDays';

test('hours past midnight count for the next weekday, and hours up to it do not', () => {
  expect(workingWeekdays([{ weekday: 6, startMin: 1320, endMin: 1680 }])).toEqual([0, 6]);
  expect(workingWeekdays([{ weekday: 5, startMin: 1080, endMin: 1440 }])).toEqual([5]);
});

test('a day is free only if what is left of it fits a service', () => {
  const schedule = {
    timeZone: 'America/New_York',
    gapMinutes: 0,
    rules: [{ weekday: 6, startMin: 1080, endMin: 1380 }],
    blockedDates: [],
    busy: [
      { startAt: new Date('2027-06-12T18:00-04:00'), endAt: new Date('2027-06-12T21:30-04:00') },
    ],
  };
  const isFree = (...minimums) =>
    canPlayOn(
      schedule,
      minimums.map((minHours) => ({ minHours })),
      '2027-06-12',
      new Date('2027-05-01'),
    );
  expect([isFree(2), isFree(2, 1.5), isFree(null), isFree()]).toEqual([false, true, true, false]);
});
