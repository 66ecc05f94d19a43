import { dayIn } from '@footlight/domain';
import { LOGINS } from '../../dev/logins';
import { AUSTIN } from '../../dev/world/cities';
import { addPerson } from '../../dev/world/people';
import { expect, test } from '../support/browser';
import { press, shown } from '../support/studio';
import { capture } from './capture';

const { id } = LOGINS.entertainer;
const SCREENS = [
  ['home', '/studio', /Your act|Dein Act/],
  ['profile', '/studio/profile', /Save profile|Profil speichern/],
  ['media', '/studio/media', /^(Cover|Titelbild)$/],
  ['services', '/studio/services', /take home|Du erhältst/],
  ['service', `/studio/service?serviceId=${id}_0`, /take home|Du erhältst/],
  ['availability', '/studio/availability', /Friday|Freitag/],
];
const DEVICES = {
  studio: {},
  'studio-small-german': { locale: 'de-DE', viewport: { width: 320, height: 690 } },
};

for (const [name, device] of Object.entries(DEVICES)) {
  test(name, async ({ world, open }) => {
    const page = await open(id, '/studio/blocked-dates', device);
    await page.getByTestId(`day-${dayIn(world.now(), AUSTIN.timeZone)}`).click();
    await capture(page, `${name}-blocked-dates`);
    for (const [screen, path, landmark] of SCREENS) {
      await page.goto(path);
      await expect(shown(page, landmark).first()).toBeVisible();
      await capture(page, `${name}-${screen}`);
    }
    await press(page, /^(Friday|Freitag)/);
    await capture(page, `${name}-hours`);
  });
}

test('a first visit to the studio', async ({ world, open }) => {
  const newcomer = await addPerson(world, { roles: ['member', 'entertainer'], city: AUSTIN });
  const page = await open(newcomer.id, '/studio');
  await expect(shown(page, '0 of 6 done')).toBeVisible();
  await capture(page, 'studio-first-visit');
});
