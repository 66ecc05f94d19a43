import { LOGINS } from '../../dev/logins';
import { addPerson } from '../../dev/world/people';
import { test } from '../support/browser';
import { mailedCode } from '../support/signInCode';
import { capture } from './capture';

const SMALL_GERMAN = { locale: 'de-DE', viewport: { width: 320, height: 640 } };
const press = (page, name) => page.getByRole('button', { name }).click();

async function captureWith(page, text, name) {
  await page.getByText(text).filter({ visible: true }).first().waitFor();
  await capture(page, name);
}

test('signing in and up', async ({ world, open }) => {
  const email = `robin.${Date.now() % 10_000}@footlight.test`;
  const page = await open(null);
  await captureWith(page, 'Fill the room', 'welcome');
  await press(page, 'Continue with email');
  await page.getByRole('textbox').fill(email);
  await capture(page, 'sign-in-email');
  await press(page, 'Send me a code');
  await page.getByRole('textbox', { name: 'code' }).fill('482');
  await capture(page, 'sign-in-code');
  await page.getByRole('textbox').fill(await mailedCode(world, email));
  await page.getByRole('textbox', { name: 'Your name' }).fill('Robin Ellis');
  await page.getByRole('checkbox').click();
  await capture(page, 'sign-up-name');
  await press(page, 'Continue');
  await captureWith(page, 'What brings you', 'sign-up-roles');
  await press(page, 'Continue');
  await page.getByRole('searchbox').fill('aus');
  await captureWith(page, 'Texas', 'sign-up-location');
  await press(page, 'Austin Texas');
  await captureWith(page, 'really you', 'sign-up-identity');
});

test('the profile and settings', async ({ open }) => {
  for (const role of ['entertainer', 'promoter', 'admin']) {
    await captureWith(await open(LOGINS[role].id, '/profile'), 'Settings', `profile-${role}`);
  }
  const page = await open(LOGINS.member.id, '/profile');
  await captureWith(page, 'Settings', 'profile-member');
  await page.getByRole('tab', { name: 'Entertainer' }).click();
  await capture(page, 'profile-add-role');
  for (const [button, text, name, exit = 'Back'] of [
    [/^Notifications/, 'Notifications', 'notifications'],
    ['Edit profile', 'Your name', 'settings-details'],
    ['Notification choices', 'Payouts and refunds', 'settings-notifications'],
    ['Appearance', 'Dark', 'settings-appearance', 'Close'],
    ['Location', 'Use my location', 'settings-location', 'Close'],
    ['Terms of use', 'What Footlight is', 'terms'],
    ['Privacy notice', 'What we store', 'privacy'],
    ['Licences', 'GeoNames', 'licences'],
    ['Delete account', 'What happens', 'delete-account'],
  ]) {
    await press(page, button);
    await captureWith(page, text, name);
    await page.getByRole('button', { name: exit, exact: true }).click();
  }
});

test('a small phone in German', async ({ world, open }) => {
  await captureWith(await open(null, '/', SMALL_GERMAN), 'Saal', 'welcome-small-de');
  const displayName = 'Maximiliane Friederike von Hohenzollern-Sigmaringen-Wittgens';
  const { id } = await addPerson(world, { displayName, roles: ['member', 'entertainer'] });
  const page = await open(id, '/profile', SMALL_GERMAN);
  await captureWith(page, 'Studio', 'profile-small-de');
  await page.getByRole('button', { name: 'Konto löschen' }).scrollIntoViewIfNeeded();
  await capture(page, 'settings-small-de');
  await page.getByRole('button', { name: 'Mitteilungen', exact: true }).click();
  await captureWith(page, 'Noch nichts', 'notifications-empty-small-de');
});
