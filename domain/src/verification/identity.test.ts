import { expect, test } from 'vitest';
import { birthDateSchema, isOfAge } from './identity';

test.each([
  ['2009-05-01', '2027-05-01', true],
  ['2009-05-02', '2027-05-01', false],
  ['2008-02-29', '2026-02-28', false],
  ['2008-02-29', '2026-03-01', true],
  ['2031-01-01', '2027-05-01', false],
])('born %s, on %s of age: %s', (dob, today, expected) =>
  expect(isOfAge(dob, today)).toBe(expected),
);

test.each(['1990-02-30', '0199-01-01', '12.04.1990', ''])('"%s" is no birth date', (text) =>
  expect(birthDateSchema.safeParse(text).success).toBe(false),
);
