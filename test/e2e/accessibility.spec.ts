import { buildSample, PEOPLE } from '../../dev/sample/sample';
import { sampleVisits } from '../../dev/sample/visits';
import { expectAccessible } from '../support/accessibility';
import { expect, test } from '../support/browser';
import { mailedCode } from '../support/signInCode';

/** For each route, the buttons that open a sheet. */
const SHEET_BUTTONS = {
  Discover: ['Date', 'Price', 'Filters'],
  ActProfile: [/ID checked/, /^Open photo/],
  BookingDetail: ['More actions'],
  Profile: [/^Appearance/, /^Location/],
  StudioAvailability: [/^Friday/],
  Earnings: [/Club set/],
  EventOverview: [/^Cancel event/],
  DoorScanner: ['Find by name'],
};

const pressButton = (page, name) => page.getByRole('button', { name, exact: true }).first().click();

function failOnConsoleError(page) {
  page.on('console', (message) => {
    if (message.type() === 'error')
      expect.soft(message.text(), `${page.url()}: ${message.location().url}`).toBe('');
  });
}

async function checkBothThemes(page, screenName) {
  const skeletons = page.getByTestId('skeleton').filter({ visible: true });
  await expect.soft(skeletons, screenName).toHaveCount(0);
  await expectAccessible(page, screenName, 'dark');
  await expectAccessible(page, screenName, 'light');
}

async function checkScreen(page, screenName, expectedText) {
  const text = page.getByText(expectedText).filter({ visible: true }).first();
  await expect.soft(text, screenName).toBeVisible();
  await checkBothThemes(page, screenName);
}

async function checkSheet(page, buttonName) {
  await pressButton(page, buttonName);
  await expect(page.getByRole('dialog')).toBeVisible();
  await checkBothThemes(page, `Sheet behind ${buttonName}`);
  await pressButton(page.getByRole('dialog'), 'Close');
}

test.describe('no serious axe violation or console error', { tag: '@a11y' }, () => {
  test.describe.configure({ timeout: 600_000 });

  let sample;
  test.beforeAll(async ({ world }) => {
    sample = await buildSample(world);
  });

  test('in sign-in and sign-up', async ({ world, open }) => {
    const email = `${crypto.randomUUID()}@footlight.test`;
    const page = await open(null);
    failOnConsoleError(page);
    await checkScreen(page, 'Welcome', 'Fill the room');

    await pressButton(page, 'Continue with email');
    await page.getByRole('textbox', { name: 'Email' }).fill(email);
    await checkBothThemes(page, 'Email');

    await pressButton(page, 'Send me a code');
    await checkScreen(page, 'Code', 'Send a new code');

    await page
      .getByRole('textbox', { name: 'Six-digit code' })
      .fill(await mailedCode(world, email));
    await page.getByRole('textbox', { name: 'Your name' }).fill('Robin Ellis');
    await page.getByRole('checkbox').click();
    await checkBothThemes(page, 'Name');

    await pressButton(page, 'Continue');
    await checkScreen(page, 'Roles', 'What brings you');

    await pressButton(page, 'Continue');
    await page.getByRole('searchbox').fill('austin');
    await checkScreen(page, 'Location', 'Texas');

    await pressButton(page, /^Austin Texas/);
    await checkScreen(page, 'Identity', 'really you');
  });

  for (const person of PEOPLE) {
    test(`on the screens of the ${person}`, async ({ open }) => {
      const page = await open(sample.ids[person], '/profile');
      await expect(page.getByRole('tab', { name: 'Discover' })).toBeVisible();
      failOnConsoleError(page);
      const visits = sampleVisits(sample).filter(([, who]) => who === person);
      for (const [route, , path, expectedText] of visits) {
        await page.goto(path);
        await checkScreen(page, route, expectedText);
        for (const buttonName of SHEET_BUTTONS[route] ?? []) await checkSheet(page, buttonName);
      }
    });
  }
});
