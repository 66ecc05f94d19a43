import { dayIn, shiftDay } from '@footlight/domain';
import { drawGallery } from '../../dev/seed/actMedia';
import { AUSTIN_ACTS } from '../../dev/seed/acts';
import { addAct } from '../../dev/world/acts';
import { addEvent } from '../../dev/world/events';
import { expect, test } from '../support/browser';
import { newTown } from '../support/discover';
import { press } from '../support/studio';

const nextMonth = new Date(shiftDay(`${dayIn(new Date(), 'America/New_York').slice(0, 8)}01`, 45));
const DAY_NEXT_MONTH = nextMonth.toISOString().slice(0, 10);

async function pickDayNextMonth(page) {
  const day = page.getByTestId(`day-${DAY_NEXT_MONTH}`);
  await expect(page.getByTestId(/^day-/).first()).toBeVisible();
  if (!(await day.isVisible()))
    await press(page, nextMonth.toLocaleDateString('en-US', { month: 'long', year: 'numeric' }));
  await day.click();
}

test('a Member who searches for "dj" sees the act with its rate and distance @check-01', async ({
  world,
  open,
}) => {
  const { city, kmOut, member } = await newTown(world);
  const act = await addAct(world, { city, stageName: 'Nova Reyes', position: kmOut(3) });
  await addAct(world, { city, stageName: 'Brass Tacks', categories: ['band'] });
  const hidden = await addAct(world, {
    city,
    stageName: 'DJ Unchecked',
    listed: false,
    published: false,
    verifiedAt: null,
  });
  await world.collection('users').doc(hidden.id).update({ verification: 'pending' });
  const page = await open(member.id);
  // Here the deployed trigger does the indexing.
  await expect
    .poll(async () => (await world.collection('searchPlacements').doc(act.id).get()).exists)
    .toBe(true);

  await page.getByRole('searchbox').fill('dj');
  await expect(page.getByRole('tab', { name: 'Nearest' })).toBeVisible();
  await expect(page.getByRole('link')).toHaveText([/Nova Reyes.*DJ · 3 km.*\$100\/h/]);

  await page.goto(`/acts/${hidden.id}`);
  await expect(page.getByText("This act isn't available")).toBeVisible();
  await expect(page.getByText('DJ Unchecked')).toHaveCount(0);
});

test('filters combine, and an empty result says which one to loosen', async ({ world, open }) => {
  const { kmOut, listAct, member } = await newTown(world);
  const [near] = await Promise.all([
    listAct({ stageName: 'Near Dear', position: kmOut(2), service: { rateCents: 120000 } }),
    listAct({ stageName: 'Far Cheap', position: kmOut(20), ratingAvg: 4.5, ratingCount: 2 }),
  ]);
  await world
    .collection('schedules')
    .doc(near.id)
    .update({
      busy: [
        {
          startAt: new Date(shiftDay(DAY_NEXT_MONTH, -1)),
          endAt: new Date(shiftDay(DAY_NEXT_MONTH, 2)),
        },
      ],
    });
  const page = await open(member.id);
  const cards = page.getByRole('link');
  const topOf = async (name) => (await page.getByRole('link', { name }).boundingBox()).y;
  const isNearFirst = async () => (await topOf('Near Dear')) < (await topOf('Far Cheap'));

  await press(page, 'See all (2): DJs');
  await expect.poll(isNearFirst).toBe(true);
  await page.getByRole('tab', { name: 'Lowest price' }).click();
  await expect.poll(isNearFirst).toBe(false);

  await press(page, 'Date');
  await pickDayNextMonth(page);
  await expect(cards).toHaveText([/Far Cheap.*free on/]);

  await press(page, 'Price');
  await page.getByLabel('At least').fill('lots');
  await press(page, 'Show acts');
  await expect(page.getByText('Enter an amount, such as 150.')).toBeVisible();
  await page.getByLabel('At least').fill('$1,200');
  await page.getByLabel('At most').fill('900');
  await press(page, 'Show acts');
  await expect(page.getByText("The highest price can't be below the lowest.")).toBeVisible();
  await page.getByLabel('At most').fill('');
  await press(page, 'Show acts');

  await expect(page.getByText('none is free that day')).toBeVisible();
  await press(page, 'Any date');
  await expect(cards).toHaveText([/Near Dear/]);
});

test('a long result loads more as it is scrolled', async ({ world, open }) => {
  const { kmOut, listAct, member } = await newTown(world);
  await Promise.all(
    Array.from({ length: 22 }, (_, km) =>
      listAct({ stageName: `Number ${km}`, position: kmOut(km) }),
    ),
  );
  const page = await open(member.id);
  await press(page, 'DJ');
  await page.getByRole('link', { name: 'Number 0' }).hover();
  await expect
    .poll(async () => {
      await page.mouse.wheel(0, 4000);
      return page.getByRole('link', { name: 'Number 21' }).count();
    })
    .toBe(1);
});

async function addGallery(world, act) {
  for (const item of await drawGallery(world, { ...AUSTIN_ACTS[0], id: act.id }, 0))
    await world.collection('media').doc(item.id).set(item);
}

test('a profile plays its video, is saved and shared, and starts a request from a free day', async ({
  world,
  open,
}) => {
  const { city, listAct, member } = await newTown(world);
  const act = await listAct({ stageName: 'Low Tide', bio: 'Call 212-555-0142 <b>now</b>' });
  await addGallery(world, act);
  const event = await addEvent(world, { city, title: 'High Water', lineupIds: [act.id] });
  const page = await open(member.id, `/acts/${act.id}?eventId=${event.id}`, {
    permissions: ['clipboard-read', 'clipboard-write'],
  });

  await expect(page.getByText('Call ••• <b>now</b>')).toBeVisible();
  await expect(page.getByRole('button', { name: /High Water/ })).toBeVisible();
  await press(page, 'Watch video');
  await expect
    .poll(() => page.locator('video').evaluate((video) => video.currentTime))
    .toBeGreaterThan(0);
  await expect(page.locator('video')).toBeVisible();
  await expect(page.locator('video')).toBeInViewport({ ratio: 0.9 });
  await press(page, 'Previous');
  await expect(page.getByText('3 of 4')).toBeVisible();
  await expect(page.locator('video')).toHaveCount(0);
  await press(page, 'Close');
  await press(page, 'Open photo 1 of 4');
  await expect(page.getByRole('img', { name: 'Low Tide, 1 of 4' })).toBeVisible();
  await press(page, 'Close');

  await press(page, 'Save Low Tide');
  await press(page, 'Share this profile');
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toMatch(new RegExp(`/acts/${act.id}$`));

  await pickDayNextMonth(page);
  await expect(page).toHaveURL(
    (url) =>
      url.searchParams.get('day') === DAY_NEXT_MONTH &&
      url.searchParams.get('eventId') === event.id,
  );

  await expect
    .poll(async () => (await world.collection('users').doc(member.id).get()).get('savedActIds'))
    .toEqual([act.id]);
  await page.goto('/saved');
  await press(page, 'Remove Low Tide from saved');
  await expect(page.getByText('Nothing saved yet')).toBeVisible();
});

test('the media viewer stays closed when it is closed right after a page change', async ({
  world,
  open,
}) => {
  const { listAct, member } = await newTown(world);
  const act = await listAct({ stageName: 'Low Tide' });
  await addGallery(world, act);
  const page = await open(member.id, `/acts/${act.id}`);
  await press(page, 'Open photo 1 of 4');
  await expect(page.getByRole('img', { name: 'Low Tide, 1 of 4' })).toBeVisible();

  // Holds back the list's delayed scroll event until the viewer has closed.
  await page.clock.pauseAt(Date.now() + 60_000);
  await press(page, 'Next');
  await expect(page.getByRole('img', { name: 'Low Tide, 2 of 4' })).toBeInViewport();
  await press(page, 'Close');
  await page.clock.runFor(1000);

  await expect(page.getByRole('button', { name: 'Close' })).toHaveCount(0);
});

test('reviews come in pages, and pausing closes the profile to all but its owner', async ({
  world,
  open,
}) => {
  const { listAct, member } = await newTown(world);
  const act = await listAct({ ratingAvg: 5, ratingCount: 6, starCounts: [0, 0, 0, 0, 6] });
  for (const day of [1, 2, 3, 4, 5, 6]) {
    await world.collection('reviews').add({
      bookingId: `past-${day}`,
      authorId: 'someone',
      authorName: 'Kim Lee',
      entertainerId: act.id,
      rating: 5,
      text: `Great night ${day}`,
      reply: null,
      createdAt: new Date(2026, 0, day),
    });
  }
  const [customer, owner] = await Promise.all(
    [member, act].map(({ id }) => open(id, `/acts/${act.id}`)),
  );
  await expect(customer.getByText('Great night')).toHaveText([/6/, /5/, /4/, /3/, /2/]);
  await press(customer, 'Show more reviews');
  await expect(customer.getByText('Great night')).toHaveCount(6);
  await expect(owner.getByText('This is how customers see you')).toBeVisible();

  await world.call(act.id, 'acts', 'pause', {});
  await expect(owner.getByText("Customers can't see this profile")).toBeVisible();
  await customer.reload();
  await expect(customer.getByText("This act isn't available")).toBeVisible();
});
