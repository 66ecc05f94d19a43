import { LOGINS } from '../../dev/logins';
import { test } from '../support/browser';
import { capture } from './capture';

test("a Member's agenda and its export", async ({ open }) => {
  const page = await open(LOGINS.member.id, '/calendar', { timezoneId: 'America/Chicago' });
  await page.getByRole('tab', { name: 'Agenda' }).waitFor();
  await capture(page, 'calendar-agenda');
  await page.getByRole('button', { name: 'Export your calendar' }).click();
  await capture(page, 'calendar-export');
});

test("an entertainer's month", async ({ open }) => {
  const page = await open(LOGINS.entertainer.id, '/calendar', { timezoneId: 'America/Chicago' });
  await page.getByRole('tab', { name: 'Month' }).click();
  await capture(page, 'calendar-month');
});

test('the agenda on a small phone, in German', async ({ open }) => {
  const page = await open(LOGINS.entertainer.id, '/calendar', {
    locale: 'de-DE',
    viewport: { width: 320, height: 700 },
  });
  await page.getByRole('tab', { name: 'Monat' }).waitFor();
  await capture(page, 'calendar-german');
});
