import { LOGINS } from '../../dev/logins';
import { EVENT_IDS } from '../../dev/seed/events';
import { expect, test } from '../support/browser';
import { capture } from './capture';

const SMALL_GERMAN = { locale: 'de-DE', viewport: { width: 320, height: 640 } };

for (const [suffix, device] of [
  ['', {}],
  ['-small-de', SMALL_GERMAN],
]) {
  test(`the promoter’s figures${suffix}`, async ({ open }) => {
    const page = await open(LOGINS.promoter.id, '/promoter', {
      timezoneId: 'America/Chicago',
      ...device,
    });
    const shoot = async (name, landmark) => {
      await expect(page.getByText(landmark).filter({ visible: true }).first()).toBeVisible();
      await capture(page, name + suffix);
    };
    await shoot('promoter-dashboard', 'Afterglow');

    await page.goto(`/promoter/events/${EVENT_IDS.afterglow}/sales`);
    await shoot('sales', / × /);
    await page.getByRole('button', { name: /Show hours|Stunden zeigen/ }).click();
    await shoot('sales-by-hour', 'Balcony');
    await page.getByText(/^(Payout|Auszahlung)$/).scrollIntoViewIfNeeded();
    await shoot('sales-payout', / × /);

    await page.getByRole('tab', { name: /Orders|Bestellungen/ }).click();
    await shoot('sales-orders', / × /);
    await page
      .getByRole('button', { name: /[2-4] × .*\+/ })
      .first()
      .click();
    await shoot('sales-order', /^Ticket 1/);

    await page.goto(`/promoter/events/${EVENT_IDS.ended}/sales?view=attendance`);
    await shoot('attendance', 'Balcony');

    await page.goto(`/promoter/events/${EVENT_IDS.afterglow}/staff`);
    await shoot('door-staff', LOGINS.doorStaff.name);
    await page.goto(`/promoter/events/${EVENT_IDS.afterglow}/guests`);
    await shoot('guest-list', 'Imani Brooks');
    await page.getByRole('button', { name: /Add a guest|Gast eintragen/ }).click();
    await shoot('guest-list-add', 'Balcony');
  });
}
