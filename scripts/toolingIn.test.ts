import { expect, test } from 'vitest';
import { fromRoot } from './root';
import { toolingIn } from './toolingIn';

test('finds tooling however a bundler spells its path', () => {
  const sources = [
    'dev/logins.ts',
    '/dev/app/index.tsx',
    '../test/support/world.ts',
    fromRoot('bench/run.ts'),
  ];
  expect(toolingIn(sources)).toHaveLength(4);
});

test('leaves the product and libraries alone', () => {
  expect(
    toolingIn(['/client/index.ts', 'server/src/index.ts', '/node_modules/x/dev/index.js']),
  ).toEqual([]);
});
