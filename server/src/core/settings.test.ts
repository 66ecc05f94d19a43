import { expect, test } from 'vitest';
import { readSettings } from './settings';

test('no environment variable is required', () => {
  expect(readSettings({})).toEqual({ currency: 'USD', appUrls: ['footlight://'] });
});

test.each([
  [{ FOOTLIGHT_CURRENCY: 'euro' }, 'FOOTLIGHT_CURRENCY'],
  [{ FOOTLIGHT_WEB_URL: 'localhost:8080' }, 'FOOTLIGHT_WEB_URL'],
  [{ FOOTLIGHT_SMTP_URL: 'localhost:465', FOOTLIGHT_MAIL_FROM: 'a@b' }, 'FOOTLIGHT_SMTP_URL'],
  [{ FOOTLIGHT_SMTP_URL: 'smtps://localhost' }, 'FOOTLIGHT_MAIL_FROM'],
])('%j is refused, naming %s', (environment, variableName) => {
  expect(() => readSettings(environment)).toThrow(`at ${variableName}`);
});
