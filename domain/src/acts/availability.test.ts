import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { after, boundaryAt, MINUTE, shiftDay } from '../core';
import { fitsAvailability, freeSpansOn, slotProblem } from './availability';

const timeZone = 'America/New_York';
const [FRIDAY, SATURDAY] = ['2027-06-11', '2027-06-12'];
const LONG_AGO = new Date('2027-01-01');
const span = (day, from, until) => ({
  startAt: boundaryAt(day, from * 60, timeZone),
  endAt: boundaryAt(day, until * 60, timeZone),
});
const rule = (weekday, from, until) => ({ weekday, startMin: from * 60, endMin: until * 60 });
const ALWAYS = [0, 1, 2, 3, 4, 5, 6].map((weekday) => rule(weekday, 0, 24));
const fits = (rules, slot, blockedDates = []) =>
  fitsAvailability({ rules, blockedDates, timeZone, ...slot });
const schedule = (changes) => ({
  timeZone,
  gapMinutes: 0,
  rules: ALWAYS,
  blockedDates: [],
  busy: [],
  ...changes,
});

describe('fitsAvailability', () => {
  test.each([
    ['the whole window', [rule(5, 18, 23)], span(FRIDAY, 18, 23), true],
    ['past its end', [rule(5, 18, 23)], span(FRIDAY, 22, 25), false],
    ['over midnight', [rule(5, 22, 28)], span(FRIDAY, 23, 25), true],
    ['wholly after midnight', [rule(5, 22, 28)], span(SATURDAY, 1, 3), true],
    ['from Saturday night into a new week', [rule(6, 22, 28)], span('2027-06-13', 1, 3), true],
    ['across touching windows', [rule(6, 0, 2), rule(5, 20, 24)], span(FRIDAY, 23, 26), true],
    ['across a break', [rule(5, 12, 16), rule(5, 17, 23)], span(FRIDAY, 15, 18), false],
    ['a window inside another', [rule(5, 10, 23), rule(5, 12, 13)], span(FRIDAY, 11, 22), true],
    ['no hours', [], span(FRIDAY, 18, 19), false],
    ['an end before the start', ALWAYS, span(FRIDAY, 19, 18), false],
    ['the night the clocks go forward', [rule(6, 22, 28)], span('2027-03-13', 22, 28), true],
    ['an hour more that night', [rule(6, 22, 28)], span('2027-03-13', 22, 29), false],
    ['the night the clocks go back', [rule(6, 22, 28)], span('2027-11-06', 22, 28), true],
  ])('%s', (_name, rules, slot, expected) => expect(fits(rules, slot)).toBe(expected));

  test('a blocked date refuses any overlap with that calendar day', () => {
    expect(fits(ALWAYS, span(FRIDAY, 23, 25), [SATURDAY])).toBe(false);
    expect(fits(ALWAYS, span(FRIDAY, 22, 24), [SATURDAY])).toBe(true);
    expect(fits([rule(5, 22, 28)], span(SATURDAY, 1, 3), [FRIDAY])).toBe(true);
  });
});

test('the gap is kept free on both sides of a gig', () => {
  const busy = [span(SATURDAY, 18, 21.5)];
  const diary = schedule({ busy, gapMinutes: 60 });
  expect(slotProblem(diary, span(SATURDAY, 22.25, 24))).toBe('slotTaken');
  expect(slotProblem(diary, span(SATURDAY, 22.5, 24))).toBeNull();
  expect(slotProblem(diary, span(SATURDAY, 15, 17.25))).toBe('slotTaken');
  expect(slotProblem(schedule({ busy }), span(SATURDAY, 21.5, 23))).toBeNull();
  expect(slotProblem(schedule({ rules: [] }), span(SATURDAY, 1, 2))).toBe('outsideAvailability');
});

describe('freeSpansOn', () => {
  test('runs past midnight, around gigs and after the lead time', () => {
    const diary = schedule({
      rules: [rule(6, 12, 28)],
      busy: [span(SATURDAY, 18, 21.5)],
      gapMinutes: 60,
    });
    expect(freeSpansOn(diary, SATURDAY, boundaryAt(FRIDAY, 14 * 60, timeZone))).toEqual([
      span(SATURDAY, 14, 17),
      span(SATURDAY, 22.5, 28),
    ]);
    expect(freeSpansOn(diary, SATURDAY, boundaryAt(SATURDAY, 0, timeZone))).toEqual([]);
  });

  test("counts the day in the venue's zone", () => {
    const diary = schedule({ rules: [rule(5, 20, 23)] });
    expect(freeSpansOn(diary, FRIDAY, LONG_AGO, 'Europe/Berlin')).toEqual([]);
    expect(freeSpansOn(diary, SATURDAY, LONG_AGO, 'Europe/Berlin')).toEqual([span(FRIDAY, 20, 23)]);
  });

  test('offers exactly the slots that a request would pass', () => {
    const hour = fc.integer({ min: 0, max: 23 });
    const rules = fc.array(
      fc
        .tuple(fc.nat(6), hour, hour)
        .map(([weekday, from, length]) => rule(weekday, from, from + length + 1)),
      { minLength: 6, maxLength: 20 },
    );
    fc.assert(
      fc.property(
        rules,
        fc.nat(6),
        hour,
        fc.nat(8),
        fc.nat(40),
        fc.nat(5),
        (rules, offset, from, length, gigAt, blocked) => {
          const day = shiftDay('2027-11-03', offset);
          const diary = schedule({
            rules,
            gapMinutes: 30,
            busy: [span(day, gigAt, gigAt + 2)],
            blockedDates: [shiftDay(day, blocked)],
          });
          const { startAt } = span(day, from, from);
          const endAt = after(startAt, (length + 1) * 45 * MINUTE);
          const isOffered = freeSpansOn(diary, day, LONG_AGO).some(
            (free) => free.startAt <= startAt && endAt <= free.endAt,
          );
          expect(isOffered).toBe(slotProblem(diary, { startAt, endAt }) === null);
        },
      ),
      { numRuns: 300 },
    );
  });
});
