import { expect, test } from 'vitest';
import { checkInsByHour, readTicketMark, turnoutOf } from '.';
import { bucketOf, QUARTER_HOUR } from '../sales';

test.each(['K7Q2-9XMD', 'k7q29xmd', ' k7Q2 9xmd ', 'K7Q2–9XMD'])(
  '"%s" is a door reference',
  (typed) => {
    expect(readTicketMark(typed)).toEqual({ field: 'reference', value: 'K7Q29XMD' });
  },
);

test.each(['', 'K7Q2', 'https://example.com/menu', 'K7Q2/9XM', 'g'.repeat(32)])(
  '"%s" is on no ticket',
  (typed) => {
    expect(readTicketMark(typed)).toBeNull();
  },
);

test('an event without tickets has a turnout of zero', () => {
  expect(turnoutOf(null)).toEqual({ expected: 0, admitted: 0, absent: 0, share: 0 });
});

test('a check-in days before the start adds one bar, and an undone one adds none', () => {
  const key = (at) => bucketOf(new Date(at), QUARTER_HOUR);
  const quarters = {
    [key('2027-06-01T10:00Z')]: 0,
    [key('2027-06-02T10:00Z')]: 1,
    [key('2027-06-12T21:50Z')]: 5,
  };
  const night = {
    startAt: new Date('2027-06-12T20:00Z'),
    endAt: new Date('2027-06-12T23:00Z'),
    timeZone: 'Europe/Berlin',
  };
  expect(checkInsByHour({ quarters }, night).map(({ admitted }) => admitted)).toEqual([1, 0, 5, 0]);
});
