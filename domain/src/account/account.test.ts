import { expect, test } from 'vitest';
import { after, MINUTE } from '../core';
import { personalDetailsSchema } from './details';
import { signInCodeSchema, signInEmailSchema, waitForNextCode } from './signIn';

test('an email ignores case and outer spaces', () => {
  expect(signInEmailSchema.parse('  Maya@Example.COM ')).toBe('maya@example.com');
  expect(signInEmailSchema.safeParse('maya@example.com, eve@example.com').success).toBe(false);
});

test.each(['123456', '123 456', ' 123-456\n', '１２３４５６'])('%j is a sign-in code', (typed) => {
  expect(signInCodeSchema.parse(typed)).toBe('123456');
});

test.each(['', '12345', '1234567', 'abcdef'])('%j is no sign-in code', (typed) => {
  expect(signInCodeSchema.safeParse(typed).success).toBe(false);
});

test('codes are half a minute apart, and five an hour', () => {
  const now = new Date('2027-05-01T16:00:00Z');
  const wait = (...minutesAgo) =>
    waitForNextCode(
      minutesAgo.map((ago) => after(now, -ago * MINUTE)),
      now,
    );
  expect([wait(), wait(0.25), wait(0.5)]).toEqual([0, 15_000, 0]);
  expect([wait(1, 2, 3, 4), wait(1, 2, 3, 4, 20), wait(1, 2, 3, 4, 60)]).toEqual([
    0,
    40 * MINUTE,
    0,
  ]);
});

test.each([
  ['+1 (212) 555-0142', '+12125550142'],
  ['0049 (0)30 / 123456', '+4930123456'],
  [' ', null],
  ['212 555 0142', undefined],
  ['call me', undefined],
])('the phone number %j is read as %j', (phone, stored) => {
  expect(personalDetailsSchema.safeParse({ displayName: 'Sam', phone }).data?.phone).toBe(stored);
});
