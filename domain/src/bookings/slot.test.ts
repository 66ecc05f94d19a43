import { expect, test } from 'vitest';
import { HOUR, minuteIn } from '../core';
import { gigSpan, gigTimeRefusal } from './slot';
import { findBookableSpans, suggestGigs } from './suggestions';

const timeZone = 'America/New_York';
const day = '2027-06-11';
const at = (time: string) => new Date(`${day}T${time}-04:00`);
const schedule = {
  id: 'act',
  timeZone,
  gapMinutes: 0,
  rules: [{ weekday: 5, startMin: 18 * 60, endMin: 23 * 60 }],
  blockedDates: [],
  busy: [],
};
const conditions = { schedule, minHours: 2, now: new Date('2027-06-10T19:00:00-04:00') };

test('a clock time that does not exist makes no span', () => {
  expect(gigSpan('2027-03-14', 150, 300, timeZone)).toBeNull();
  expect(gigSpan('2027-03-13', 22 * 60, 150, timeZone)).toBeNull();
});

test.each([
  ['19:00:00', '21:00:00', undefined],
  ['18:59:59', '21:00:00', 'tooSoon'],
  ['19:00:00', '20:50:00', 'tooShort'],
  ['21:00:00', '23:01:00', 'outsideAvailability'],
  ['21:00:00', '21:00:00', 'endsBeforeStart'],
])('%s to %s, a day ahead and for two hours or more: %s', (start, end, reason) => {
  expect(
    gigTimeRefusal({ ...conditions, span: { startAt: at(start), endAt: at(end) } })?.reason,
  ).toBe(reason);
});

test('suggested gigs can all be requested, and shorten towards closing time', () => {
  const gigs = suggestGigs(findBookableSpans(conditions, day, timeZone), {
    day,
    timeZone,
    preferredMs: 3 * HOUR,
    minimumMs: 2 * HOUR,
  });
  const hours = gigs.map(({ startAt, endAt }) =>
    [startAt, endAt].map((edge) => minuteIn(edge, timeZone) / 60).join('-'),
  );
  expect(hours).toEqual(['19-22', '20-23', '21-23']);
  expect(gigs.map((span) => gigTimeRefusal({ ...conditions, span }))).toEqual([null, null, null]);
});

test('a day whose free time is under the minimum has no room', () => {
  expect(findBookableSpans({ ...conditions, minHours: 5 }, day, timeZone)).toEqual([]);
});
