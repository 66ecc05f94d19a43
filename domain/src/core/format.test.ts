import { expect, test } from 'vitest';
import { createFormat } from './format';

const format = createFormat('en-US', 'America/Chicago', new Date('2027-06-01T12:00:00Z'));

test('a day in the current year omits the year', () => {
  expect(format.day('2027-06-12')).toBe('Sat, Jun 12');
});

test('a day in another year shows the year', () => {
  expect(format.day('2028-06-12')).toBe('Mon, Jun 12, 2028');
});

test("an instant's year is read in the given time zone", () => {
  const instant = new Date('2028-01-01T02:00:00Z');
  expect(format.date(instant, 'America/Chicago')).toBe('Fri, Dec 31');
  expect(format.date(instant, 'Europe/Berlin')).toBe('Sat, Jan 1, 2028');
});
