import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';

const SECRET = 'SecretFromTheAdapter';

const { stdout, stderr } = await promisify(execFile)(process.execPath, [
  '--import=tsx',
  'test/support/runWithFailingAdapters.ts',
  SECRET,
]);
const output = stdout + stderr;

test.each([
  'Mailing a sign-in code',
  'Asking the provider',
  'Sending refunds/',
  'Sending payouts/',
  'Pushing',
  'account failed',
  'deleteUnreferencedFiles',
  'failingTrigger',
])('a failure is logged as "%s"', (message) => {
  expect(output).toContain(`"message":"${message}`);
});

test.each([
  ["an adapter's error", new RegExp(SECRET)],
  ['an email address', /@footlight\.test/],
  ['a name', /Sam Carter|Nova Reyes|Kit Moreno|Juno Vale/],
  ['a sign-in code', /\d{6} is your/],
  ['a ticket code or link token', /\b[0-9a-f]{32}\b/],
])('no log line quotes %s', (_description, pattern) => {
  expect(output.split('\n').filter((line) => pattern.test(line))).toEqual([]);
});
