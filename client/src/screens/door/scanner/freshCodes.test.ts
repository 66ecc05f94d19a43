import { expect, test } from 'vitest';
import { createFreshCodeFilter } from './freshCodes';

test('a code counts once while it stays in view, and again after it was away', () => {
  const isFresh = createFreshCodeFilter();
  const answers = [0, 2000, 4000, 6000, 9000].map((atMs) => isFresh('ticket', atMs));
  expect(answers).toEqual([true, false, false, false, true]);
});

test('a bad code in view does not delay the next one', () => {
  const isFresh = createFreshCodeFilter();
  const answers = ['poster', 'ticket', 'poster', 'ticket'].map((code, atMs) => isFresh(code, atMs));
  expect(answers).toEqual([true, true, false, false]);
});
