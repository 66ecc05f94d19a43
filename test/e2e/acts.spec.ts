import { dayIn, shiftDay } from '@footlight/domain';
import { addAct } from '../../dev/world/acts';
import { addPerson, addVerified } from '../../dev/world/people';
import { addSubmission, plainPhoto } from '../../dev/world/verifications';
import { find } from '../../server/src/core/read';
import { expect, test } from '../support/browser';
import { chooseFiles, jpeg, press, shown, typeIn } from '../support/studio';

test('an act sets its hours, days off and rates, and bad input loses nothing', async ({
  world,
  open,
}) => {
  const { id, baseCity } = await addAct(world, { stageName: 'Night Ledger', rules: [] });
  const page = await open(id, '/studio');
  await press(page, /Set your weekly hours/);
  await press(page, /^Friday/);
  await page.getByLabel('From', { exact: true }).fill('22:00');
  await page.getByLabel('Until').fill('04:00');
  await press(page, 'Sat');
  await press(page, 'Save hours');
  await press(page, /^Gap between gigs/);
  await page.getByRole('radio', { name: '60 min' }).click();

  await press(page, 'Blocked dates');
  const month = shiftDay(`${dayIn(world.now(), baseCity.timeZone).slice(0, 8)}01`, 31).slice(0, 8);
  await press(
    page,
    new Date(`${month}15`).toLocaleDateString('en-US', { month: 'long', year: 'numeric' }),
  );
  for (const day of [12, 10]) await page.getByTestId(`day-${month}${day}`).click();
  await press(page, /^Block /);
  const schedule = expect.poll(() => find(world.collection('schedules').doc(id)));
  await schedule.toMatchObject({
    gapMinutes: 60,
    rules: [5, 6].map((weekday) => ({ weekday, startMin: 1320, endMin: 1680 })),
    blockedDates: [10, 11, 12].map((day) => `${month}${day}`),
  });
  await page.getByTestId(`day-${month}12`).click();
  await press(page, /^Unblock [^–]+$/);
  await schedule.toMatchObject({ blockedDates: [10, 11].map((day) => `${month}${day}`) });
  await press(page, /^Unblock .+–/);
  await schedule.toMatchObject({ blockedDates: [] });

  await page.goto('/studio/services');
  await press(page, /^Club set/);
  await typeIn(page, 'Rate per hour', '1,000,001');
  await press(page, 'Save service');
  await expect(shown(page, 'Enter an amount from $1 to $1,000,000.')).toBeVisible();
  await page.getByRole('tab', { name: 'Flat price' }).click();
  await typeIn(page, 'Price per gig', '$1,200');
  await expect(page.getByRole('group', { name: 'You take home $1,080.00' })).toBeVisible();
  await press(page, 'Save service');
  await expect
    .poll(() => find(world.collection('entertainerProfiles').doc(id)))
    .toMatchObject({ startingRate: { rateType: 'flat', rateCents: 120000 } });

  await page.goto('/studio/profile');
  await typeIn(page, 'Bio', 'x'.repeat(1001));
  await press(page, 'Save profile');
  await expect(
    shown(page, 'A bio has at most 1,000 characters. This one has 1,001.'),
  ).toBeVisible();
  await press(page, 'Back');
  await press(page, 'Keep editing');
  await expect(page.getByRole('textbox', { name: 'Bio' })).toHaveValue('x'.repeat(1001));
});

test('an interrupted upload leaves no tile and can be retried; the cover can be changed', async ({
  world,
  open,
}) => {
  const [{ id }, photo] = await Promise.all([
    addAct(world, { stageName: 'Paper Moons' }),
    plainPhoto(),
  ]);
  const page = await open(id, '/studio/media');
  const tiles = page.getByRole('button', { name: /^Photo \d/ });
  const coverKey = async () =>
    (await find(world.collection('entertainerProfiles').doc(id))).coverKey;
  const storedFiles = async () =>
    (await world.standIns.media.keys()).filter((key) => key.includes(id));

  // The thumbnail arrives, and then the photo is cut off.
  let uploads = 0;
  await page.route('**/media/public/**', (route) =>
    route.request().method() === 'PUT' && ++uploads === 2 ? route.abort() : route.fallback(),
  );
  await chooseFiles(page, 'Add photos or videos', [
    jpeg('one.jpg', photo),
    jpeg('fake.jpg', Buffer.from('words')),
  ]);
  await expect(shown(page, 'Use a JPEG, PNG or WebP photo')).toBeVisible();
  await expect(tiles).toHaveCount(0);
  expect(await storedFiles()).toEqual([]);

  await press(page, 'Dismiss fake.jpg');
  await press(page, 'Retry one.jpg');
  await chooseFiles(page, 'Add photos or videos', jpeg('two.jpg', photo));
  await press(page, 'Photo 2');
  const firstCover = await coverKey();
  await press(page, 'Use as cover');
  await expect.poll(coverKey).not.toBe(firstCover);

  await press(page, 'Photo 1, Cover');
  await press(page, 'Delete');
  await press(page, 'Delete for good');
  await expect(tiles).toHaveCount(1);
  expect(await coverKey()).toBe(firstCover);
  await expect.poll(storedFiles).toHaveLength(2);
});

test('a member withdraws a check and never loads the console, where an admin revokes', async ({
  world,
  open,
}) => {
  const [member, admin] = await Promise.all([
    addPerson(world, { displayName: 'Wren Abbott' }),
    addVerified(world, 'admin'),
  ]);
  await addSubmission(world, member.id);
  const hasConsole = (device) =>
    device.evaluate(() =>
      performance.getEntriesByType('resource').some(({ name }) => name.includes('/Console-')),
    );
  const page = await open(member.id, '/admin');
  await expect(shown(page, 'For the Footlight team')).toBeVisible();
  expect(await hasConsole(page)).toBe(false);

  await page.goto('/verification');
  await press(page, 'Withdraw');
  await press(page, 'Withdraw and delete');
  await expect(page.getByRole('button', { name: 'Start verification' })).toBeVisible();

  const submissionId = await addSubmission(world, member.id);
  await world.call(admin.id, 'verification', 'approve', { submissionId });
  const desk = await open(admin.id, `/admin?section=verification&id=${submissionId}`);
  await press(desk, 'Revoke verification');
  expect(await hasConsole(desk)).toBe(true);
  await typeIn(desk, 'Reason', 'The ID was reported stolen.');
  await press(desk, 'Revoke and notify');
  await expect(page.getByRole('heading', { name: 'Verification revoked' })).toBeVisible();
});
