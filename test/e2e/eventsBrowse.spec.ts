import { after, DAY, dayIn, HOUR } from '@footlight/domain';
import { readFile } from 'node:fs/promises';
import { listenTargetsIn } from '../../dev/stack/chromium';
import { addEvent } from '../../dev/world/events';
import { addPerson, addVerified } from '../../dev/world/people';
import { holdTickets } from '../../dev/world/tickets';
import { nearestCity, requireCity } from '../../server/src/features/places/cities';
import { expect, test } from '../support/browser';

/** Boise, Missoula and Bozeman: one city for each repeat, since repeats share a database. */
const CITY_IDS_BY_REPEAT = ['5586437', '5666639', '5641727'];

const button = (page, name) => page.getByRole('button', { name });

test('with location denied, Events asks for a city and lists, filters and maps it @check-10', async ({
  world,
  open,
}) => {
  const city = requireCity(CITY_IDS_BY_REPEAT[test.info().repeatEachIndex]);
  const [member] = await Promise.all([
    addPerson(world, { city: null }),
    addEvent(world, {
      city,
      title: 'Basque Block Party',
      startAt: after(world.now(), -HOUR),
      endAt: after(world.now(), 8 * HOUR),
    }),
    addEvent(world, {
      city,
      title: 'Spud Laughs',
      category: 'comedy',
      lat: city.lat + 0.004,
      startAt: after(world.now(), 20 * DAY),
    }),
    addEvent(world, { city, title: 'Beyond the Foothills', lat: city.lat + 0.24 }),
    addEvent(world, { city, title: 'Unannounced', status: 'draft' }),
  ]);
  const page = await open(member.id, '/events', { permissions: [] });
  await button(page, 'Use my location').click();
  await expect(page.getByText('Location is turned off')).toBeVisible();
  await page.getByRole('searchbox').fill(city.name.toLowerCase());
  await button(page, new RegExp(`^${city.name}`)).click();

  await expect(button(page, `${city.name} · 25 km`)).toBeVisible();
  await expect(button(page, 'The Kiln')).toHaveText([/On now.*Basque Block Party/, /Spud Laughs/]);
  await button(page, 'Tonight').click();
  await expect(button(page, 'The Kiln')).toHaveText([/Basque Block Party/]);
  await button(page, /^Comedy$/).click();
  await expect(page.getByText('Nothing matches')).toBeVisible();
  await button(page, 'Tonight').click();
  await expect(button(page, 'The Kiln')).toHaveText([/Spud Laughs/]);
  await button(page, /^Comedy$/).click();
  await button(page, /^Date$/).click();
  await page.getByTestId(`day-${dayIn(world.now(), city.timeZone)}`).click();
  await expect(button(page, 'The Kiln')).toHaveText([/Basque Block Party/]);
  await button(page, /^Comedy$/).click();
  await button(page, 'Show all events').click();

  await page.getByRole('tab', { name: 'Map' }).click();
  await expect(page.getByRole('application').getByText(city.name)).toBeVisible();
  await button(page, '2 events').click();
  const pin = button(page, 'Spud Laughs, $25');
  const { x } = await pin.boundingBox();
  await page.mouse.move(60, 600);
  await page.mouse.down();
  await page.mouse.move(110, 600, { steps: 2 });
  await page.mouse.up();
  await expect.poll(async () => (await pin.boundingBox()).x).toBeCloseTo(x + 50, 0);
  await pin.click();
  await button(page, /Spud Laughs.*The Kiln/).click();
  await expect(page.getByRole('heading', { name: 'Spud Laughs' })).toBeVisible();
});

/** Events with equal times, so that only the id separates one page from the next. */
async function addSimultaneousEvents(world, city, count) {
  const { id: promoterId } = await addVerified(world, 'promoter');
  const startAt = after(world.now(), 3 * DAY);
  await Promise.all(
    Array.from({ length: count }, (_, index) =>
      addEvent(world, {
        id: `${promoterId}-${100 + index}`,
        title: `Set ${index + 1}`,
        promoterId,
        city,
        startAt,
      }),
    ),
  );
}

test('the list reads eight events first, and the rest on scrolling', async ({ world, open }) => {
  const city = nearestCity({ lat: 41.14, lng: -104.82 });
  await addSimultaneousEvents(world, city, 12);
  const page = await open((await addPerson(world, { city })).id, '/profile');
  const limits = [];
  page.on('request', (request) => {
    for (const { query } of listenTargetsIn(request))
      if (JSON.stringify(query ?? {}).includes('"cell"')) limits.push(query.structuredQuery.limit);
  });
  await page.getByRole('tab', { name: 'Events' }).click();
  await page.getByText('Set 1', { exact: true }).hover();
  expect(limits).toEqual([8]);

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(page.getByText('Set 12')).toBeInViewport({ timeout: 1000 });
  }).toPass();
  expect(limits).toEqual([8, 40]);
});

test('the map shows the events of every page', async ({ world, open }) => {
  const city = nearestCity({ lat: 45.783, lng: -108.5 });
  await addSimultaneousEvents(world, city, 12);
  const page = await open((await addPerson(world, { city })).id, '/events');
  await page.getByRole('tab', { name: 'Map' }).click();
  await expect(button(page, '12 events')).toBeVisible();
});

test('a list that is already loaded shows an event after its promoter publishes it', async ({
  world,
  open,
}) => {
  const city = nearestCity({ lat: 44.08, lng: -103.23 });
  const promoter = await addVerified(world, 'promoter', { city });
  await addEvent(world, { city, promoterId: promoter.id, title: 'Badlands Ball', status: 'draft' });
  const page = await open(promoter.id, '/events');
  await expect(page.getByText(`No events near ${city.name} yet`)).toBeVisible();
  await page.getByRole('tab', { name: 'Profile' }).click();
  for (const name of ['Dashboard', 'Badlands Ball', 'Preview and publish', /^Publish$/])
    await button(page, name).click();
  for (const name of ['Share event', 'Create event']) {
    await button(page, name).waitFor();
    await button(page, /^Back$/).click();
  }
  await page.getByRole('tab', { name: 'Events' }).click();
  await expect(button(page, 'Badlands Ball')).toBeVisible();
});

test('a shared link opens the event from a cold start, and after signing in', async ({
  world,
  open,
}) => {
  const [event, member, friend] = await Promise.all([
    addEvent(world, { title: 'Word of Mouth' }),
    addPerson(world),
    addPerson(world),
  ]);
  const page = await open(member.id, `/events/${event.id}`, {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await expect(page.getByText('100 left')).toBeVisible();
  await holdTickets(world, friend.id, event.tiers[0], 3);
  await expect(page.getByText('97 left')).toBeVisible();

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Add to calendar').click(),
  ]);
  expect(await readFile(await download.path(), 'utf8')).toContain('Word of Mouth');
  await button(page, 'Share event').click();
  await expect(page.getByText('Link copied')).toBeVisible();
  const link = await page.evaluate(() => navigator.clipboard.readText());

  const theirs = await open(null, link);
  await button(theirs, 'Continue with email').click();
  await theirs.getByRole('textbox', { name: 'Email' }).fill(friend.email);
  await button(theirs, 'Send me a code').click();
  await expect(theirs.getByText('Check your inbox')).toBeVisible();
  const [mail] = await world.standIns.mailer.sentTo(friend.email);
  await theirs.getByLabel('Six-digit code').fill(mail.text.match(/\d{3} ?\d{3}/)[0]);
  await expect(theirs.getByRole('heading', { name: 'Word of Mouth' })).toBeVisible();
  await theirs.goto(link);
  await expect(theirs.getByRole('heading', { name: 'Word of Mouth' })).toBeVisible();
});

test("a link to a missing event, or to someone's draft, says so", async ({ world, open }) => {
  const [draft, member] = await Promise.all([
    addEvent(world, { status: 'draft' }),
    addPerson(world),
  ]);
  const page = await open(member.id, '/events/gone');
  await expect(page.getByText("We couldn't find this event")).toBeVisible();
  for (const id of [draft.id, 'a%2Fb']) {
    await page.goto(`/events/${id}`);
    await expect(page.getByText("We couldn't find this event")).toBeVisible();
  }
  await button(page, 'Browse events').click();
  await expect(button(page, 'Tonight')).toBeVisible();
});
