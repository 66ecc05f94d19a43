import { AUSTIN } from '../../dev/world/cities';
import { addPerson } from '../../dev/world/people';
import { find } from '../../server/src/core/read';
import { expect, test } from '../support/browser';
import { anotherCode, mailedCode } from '../support/signInCode';
import { press } from '../support/studio';

const newEmail = () => `${crypto.randomUUID()}@footlight.test`;
const userWith = async (world, email) =>
  find(world.collection('users').doc((await world.auth.getUserByEmail(email)).uid));

async function askForCode(page, email) {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await press(page, 'Send me a code');
  const boxes = page.getByRole('textbox', { name: 'Six-digit code' });
  await boxes.waitFor();
  return boxes;
}

async function answerProvider(page, provider, email, answer = 'Continue') {
  const [popup] = await Promise.all([
    page.waitForEvent('popup'),
    press(page, `Continue with ${provider}`),
  ]);
  await popup.getByLabel('Email').fill(email);
  await Promise.all([popup.waitForEvent('close'), press(popup, answer)]);
}

test('a newcomer signs up by code, denies location, and puts verification off', async ({
  world,
  open,
}) => {
  const email = newEmail();
  const page = await open(null, '/', { permissions: [] });
  await press(page, 'Continue with email');
  await page.getByRole('textbox', { name: 'Email' }).fill('robin@');
  await press(page, 'Send me a code');
  await expect(page.getByRole('alert')).toContainText('Enter an address like');

  await page.context().setOffline(true);
  await expect(page.getByRole('button', { name: 'Send me a code' })).toBeDisabled();
  await page.context().setOffline(false);

  const boxes = await askForCode(page, ` ${email.toUpperCase()}`);
  await expect(page.getByRole('button', { name: /Send a new code in \d+ s/ })).toBeDisabled();
  const code = await mailedCode(world, email);
  await boxes.fill(anotherCode(code));
  await expect(page.getByRole('alert')).toContainText(
    "That code isn't right. You have 4 tries left.",
  );
  await page.keyboard.insertText(`${code.slice(0, 3)} ${code.slice(3)}`);

  await page.getByRole('textbox', { name: 'Your name' }).fill('Robin Ellis');
  await press(page, 'Continue');
  await expect(page.getByRole('alert')).toContainText('Accept the terms to continue.');
  await page.getByRole('checkbox').click();
  await press(page, 'Continue');
  await expect(page.getByRole('heading', { name: 'What brings you here?' })).toBeVisible();
  await press(page, 'Continue');
  await press(page, 'Use my location');
  await expect(page.getByRole('alert')).toContainText('Choose a city instead.');
  await page.getByRole('searchbox').fill('sao paulo');
  await page.getByRole('button', { name: /^São Paulo Brazil/ }).click();
  await press(page, "I'll do it later");

  await expect(page.getByRole('button', { name: /São Paulo\s· 25\skm/ })).toBeVisible();
  expect(await userWith(world, email)).toMatchObject({ roles: ['member'], lat: null });
  await page.reload();
  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(page.getByRole('heading', { name: 'Robin Ellis' })).toBeVisible();
});

test('an entertainer signs up through Google and is taken to verification', async ({
  world,
  open,
}) => {
  const email = newEmail();
  const page = await open(null, '/', {
    permissions: ['geolocation'],
    geolocation: { latitude: 30.28012, longitude: -97.73049 },
  });
  await answerProvider(page, 'Google', email, 'Fail');
  await expect(page.getByRole('alert')).toContainText("That sign-in didn't work.");
  await answerProvider(page, 'Google', email);

  await expect(page.getByRole('textbox', { name: 'Your name' })).toHaveValue('Robin Ellis');
  await page.getByRole('checkbox').click();
  await press(page, 'Continue');
  await page.getByRole('checkbox', { name: /Entertainer/ }).click();
  await press(page, 'Continue');
  await press(page, 'Use my location');
  await expect(page.getByRole('button', { name: 'Verify my identity' })).toBeVisible();
  await expect(page.getByRole('button', { name: "I'll do it later" })).toBeHidden();
  await press(page, 'Verify my identity');

  await expect(page).toHaveURL('/verification');
  expect(await userWith(world, email)).toMatchObject({
    roles: ['member', 'entertainer'],
    city: AUSTIN,
    lat: 30.28,
    lng: -97.73,
  });
});

test('Apple joins an account by its address once, and a link waits for the sign-in', async ({
  world,
  open,
}) => {
  const { email } = await addPerson(world, { displayName: 'Imke Larsen' });
  const first = await open(null, '/settings/details');
  await answerProvider(first, 'Apple', email);
  const boxes = await askForCode(first, email);
  await boxes.fill(await mailedCode(world, email));
  await expect(first.getByRole('textbox', { name: 'Your name' })).toHaveValue('Imke Larsen');

  const second = await open(null, '/profile');
  await answerProvider(second, 'Apple', email);
  await expect(second.getByRole('heading', { name: 'Imke Larsen' })).toBeVisible();
});

test('Back on the first sign-up step asks before it signs out', async ({ world, open }) => {
  const email = newEmail();
  const page = await open(null);
  await press(page, 'Continue with email');
  const boxes = await askForCode(page, email);
  await boxes.fill(await mailedCode(world, email));
  await page.getByRole('textbox', { name: 'Your name' }).fill('Robin');
  await press(page, 'Back');
  await expect(page.getByText("Your account isn't set up yet.")).toBeVisible();
  await press(page, 'Sign out');
  await expect(page.getByRole('button', { name: 'Continue with email' })).toBeVisible();
});
