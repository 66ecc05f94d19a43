import { after, DAY, HOUR } from '@footlight/domain';
import { drawPortrait } from '../../dev/seed/art/portrait';
import { addAct } from '../../dev/world/acts';
import { addBooking } from '../../dev/world/bookings';
import { addPerson } from '../../dev/world/people';
import { find } from '../../server/src/core/read';
import { requireCity } from '../../server/src/features/places/cities';
import { expect, test } from '../support/browser';

const VIENNA = requireCity('2761369');
const press = (page, name) => page.getByRole('button', { name }).click();
const userOf = (world, uid) => find(world.collection('users').doc(uid));
const deviceCount = async (world, uid) =>
  (await world.collection('pushDevices').where('userId', '==', uid).limit(9).get()).size;

function book(world, customerId, act, state) {
  const startAt = after(world.now(), 3 * DAY);
  return addBooking(world, { customerId, act, state, startAt, endAt: after(startAt, 2 * HOUR) });
}

test('a person edits their details, adds a role and changes their settings', async ({
  world,
  open,
}) => {
  const { id } = await addPerson(world);
  const page = await open(id, '/profile');
  await press(page, 'Edit profile');
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    press(page, 'Add a photo'),
  ]);
  await chooser.setFiles({
    name: 'me.jpg',
    mimeType: 'image/jpeg',
    buffer: await drawPortrait(id),
  });
  await expect(page.getByRole('button', { name: 'Change photo' })).toBeVisible();
  await page.getByRole('textbox', { name: 'Your name' }).fill('<b>Sam</b> & Co');
  await page.getByRole('textbox', { name: 'Phone' }).fill('555 0142');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByRole('alert')).toContainText('Start with your country code');
  await page.getByRole('textbox', { name: 'Phone' }).fill('+1 (212) 555-0142');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByRole('heading', { name: '<b>Sam</b> & Co' })).toBeVisible();

  await page.getByRole('tab', { name: 'Promoter' }).click();
  await press(page, 'Become a promoter');
  await expect(page.getByRole('button', { name: 'New event' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Verify your identity' })).toBeVisible();

  await press(page, 'Notification choices');
  await page.getByRole('switch', { name: 'Messages' }).click();
  await expect(page.getByRole('switch', { name: 'Messages' })).not.toBeChecked();
  await press(page, 'Back');
  await press(page, 'Location');
  await page.getByRole('searchbox').fill('wien');
  await press(page, 'Vienna Austria');
  await press(page, 'Appearance');
  await page.getByRole('radio', { name: 'Dark' }).click();
  await press(page, 'Language');
  await page.getByRole('radio', { name: 'Deutsch' }).click();

  await expect
    .poll(() => userOf(world, id))
    .toMatchObject({
      phone: '+12125550142',
      roles: ['member', 'promoter'],
      mutedTopics: ['messages'],
      city: VIENNA,
      language: 'de',
    });
  await page.reload();
  await expect(page.getByRole('button', { name: 'Darstellung Dunkel' })).toBeVisible();
});

test('an entertainer gives the role up, and is offered it again', async ({ world, open }) => {
  const act = await addAct(world, { stageName: 'Final Bow', categories: ['other'] });
  const page = await open(act.id, '/profile');
  await press(page, 'Stop being an entertainer');
  await press(page, 'Remove the role');
  await expect(page.getByRole('button', { name: 'Studio home' })).toBeHidden();
  await page.getByRole('tab', { name: 'Entertainer' }).click();
  await expect(page.getByRole('button', { name: 'Become an entertainer' })).toBeVisible();
});

test('a push and a listed notification each open their screen', async ({ world, open }) => {
  const [customer, act] = await Promise.all([
    addPerson(world, { displayName: 'Pia Holm' }),
    addAct(world, { city: VIENNA }),
  ]);
  const page = await open(act.id, '/profile');
  await expect.poll(() => deviceCount(world, act.id)).toBe(1);
  const booking = await book(world, customer.id, act, 'requested');
  await page.getByRole('alert').getByText('New request from Pia Holm').click();
  await expect(page).toHaveURL(`/bookings/${booking.id}`);

  await press(page, 'Back');
  await expect(page.getByRole('button', { name: 'Requests 1 new' })).toBeVisible();
  await press(page, 'Notifications, 1 unread');
  await press(page, 'New request from Pia Holm');
  await expect(page).toHaveURL(`/bookings/${booking.id}`);
  await press(page, 'Back');
  await expect(page.getByRole('button', { name: 'New request from Pia Holm' })).toBeVisible();
  await expect(page.getByRole('img', { name: 'New', exact: true })).toBeHidden();
});

test('offline, lists stay and writes wait; back online, the app catches up by itself', async ({
  world,
  open,
}) => {
  const [customer, act] = await Promise.all([
    addPerson(world),
    addAct(world, { city: VIENNA, stageName: 'Donau Duo' }),
  ]);
  const { id: bookingId } = await book(world, customer.id, act, 'accepted');
  const page = await open(customer.id, '/notifications');
  await expect(page.getByRole('button', { name: 'Donau Duo accepted' })).toBeVisible();

  await page.context().setOffline(true);
  await expect(
    page.getByText("You're offline. Saved things still open.").filter({ visible: true }),
  ).toBeVisible();
  await press(page, 'Notification choices');
  await expect(page.getByRole('switch', { name: 'Messages' })).toBeDisabled();
  await press(page, 'Back');
  await expect(page.getByRole('button', { name: 'Donau Duo accepted' })).toBeVisible();
  await world.call(act.id, 'bookings', 'withdraw', { bookingId });

  await page.context().setOffline(false);
  await expect(page.getByRole('button', { name: 'Donau Duo had to cancel' })).toBeVisible();
  await press(page, 'Mark all as read');
  await expect(page.getByRole('img', { name: 'New', exact: true })).toHaveCount(0);
});

test('saved data opens at launch while the sign-in service does not respond', async ({
  world,
  open,
}) => {
  const { id } = await addPerson(world, { displayName: 'Noor Haddad' });
  const page = await open(id, '/profile');
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .toContain('Noor Haddad');

  // A handler that never resolves the route leaves the request pending.
  await page.route(/accounts:lookup/, () => {});
  await page.reload();

  // Shorter than the 30 s timeout of Firebase Auth.
  await expect(page.getByRole('heading', { name: 'Noor Haddad' })).toBeVisible({ timeout: 20_000 });
});

test('signing out, even offline, leaves nothing of the person on the device', async ({
  world,
  open,
}) => {
  const { id } = await addPerson(world, { displayName: 'Odile Marchetti' });
  const page = await open(id, '/profile');
  const saved = () => page.evaluate(() => JSON.stringify([localStorage, sessionStorage]));
  await expect.poll(saved).toContain('Odile Marchetti');
  await expect.poll(saved).toContain('pushRegistration');

  await page.context().setOffline(true);
  await press(page, 'Sign out');
  await page.getByRole('button', { name: 'Sign out', exact: true }).click();
  await expect(page.getByText("You're offline. Connect to sign in.")).toBeVisible();
  await page.context().setOffline(false);

  await expect.poll(() => deviceCount(world, id)).toBe(0);
  expect(await page.content()).not.toContain('Odile');
  await page.reload();
  await expect(page.getByRole('button', { name: 'Continue with email' })).toBeVisible();
  expect(await saved()).not.toMatch(new RegExp(`Odile|${id}`));
});

test('deletion is refused while a booking is open, and then allowed @trust', async ({
  world,
  open,
}) => {
  const [leaver, visitor, act] = await Promise.all([
    addPerson(world, { displayName: 'Quilla Zandvoort' }),
    addPerson(world),
    addAct(world, { city: VIENNA, stageName: 'Prater Brass' }),
  ]);
  const past = await book(world.at(after(world.now(), -10 * DAY)), leaver.id, act, 'paid');
  await world
    .at(after(past.endAt, HOUR))
    .call(act.id, 'bookings', 'complete', { bookingId: past.id });
  await world.call(leaver.id, 'reviews', 'write', {
    bookingId: past.id,
    rating: 5,
    text: 'They raised the roof.',
  });
  const upcoming = await book(world, leaver.id, act, 'requested');

  const [page, otherDevice] = await Promise.all([
    open(leaver.id, '/profile'),
    open(leaver.id, '/profile'),
  ]);
  await expect(otherDevice.getByRole('heading', { name: 'Quilla Zandvoort' })).toBeVisible();
  await press(page, 'Delete account');
  await expect(page.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
  await press(page, 'Open bookings');
  await expect(page.getByText('Prater Brass').filter({ visible: true }).first()).toBeVisible();

  await world.call(leaver.id, 'bookings', 'withdraw', { bookingId: upcoming.id });
  await press(page, 'Back');
  await press(page, 'Delete my account');
  await press(page, 'Delete for good');
  await expect(page.getByText('Your account has been deleted')).toBeVisible();
  for (const device of [page, otherDevice]) {
    await expect(device.getByRole('button', { name: 'Continue with email' })).toBeVisible();
  }
  await expect(world.auth.getUser(leaver.id)).rejects.toMatchObject({
    code: 'auth/user-not-found',
  });

  const profile = await open(visitor.id, `/acts/${act.id}`);
  await expect(profile.getByText('They raised the roof.')).toBeVisible();
  await expect(profile.getByText('Former user')).toBeVisible();
  await expect(profile.getByText('Quilla')).toBeHidden();
});

const MENUS = {
  Member: [
    'Bookings',
    'My tickets',
    'Saved acts',
    'Payments and receipts',
    'Door shifts',
    /^Support inbox/,
    'Calendar export',
    'Blocked people',
    'Support',
    'Verification ID checked',
  ],
  Entertainer: [
    'Studio home',
    'Requests',
    'Name and bio',
    'Photos and videos',
    'Services and rates',
    'Availability',
    'Lineup invitations',
  ],
  Promoter: ['Dashboard', 'New event', 'Earnings'],
};

test('every row of every role opens a screen of its own, with a way back', async ({
  world,
  open,
}) => {
  const { id } = await addPerson(world, {
    roles: ['member', 'entertainer', 'promoter', 'admin'],
    verification: 'verified',
  });
  const page = await open(id, '/profile');
  const opened = new Set();
  for (const [role, rows] of Object.entries(MENUS)) {
    await page.getByRole('tab', { name: role }).click();
    for (const name of rows) {
      await page.getByRole('button', { name, exact: true }).click();
      await expect(page, name).not.toHaveURL('/profile');
      opened.add(page.url());
      await page.getByRole('button', { name: 'Back', exact: true }).click();
      await expect(page, name).toHaveURL('/profile');
    }
  }
  expect(opened.size).toBe(Object.values(MENUS).flat().length);
  await press(page, 'Admin console');
  await expect(page).toHaveURL(/\/admin/);
});
