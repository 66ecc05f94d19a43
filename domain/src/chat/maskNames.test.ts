import { expect, test } from 'vitest';
import { maskNames } from './maskNames';

test.each([
  ['Thanks, Sam Carter!', 'Sam Carter', 'Thanks, •••!'],
  ['Émile and Émilette', 'Émile', '••• and Émilette'],
  ['Will, that will do', 'Will', '•••, that will do'],
  ['Is D.J. (K+) or DxJx on?', 'D.J. (K+)', 'Is ••• or DxJx on?'],
])('%j without %j is %j', (text, name, expected) => {
  expect(maskNames(text, [name])).toBe(expected);
});
