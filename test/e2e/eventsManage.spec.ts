import { dayIn, shiftDay } from '@footlight/domain';
import { addAct } from '../../dev/world/acts';
import { addBooking } from '../../dev/world/bookings';
import { addEvent } from '../../dev/world/events';
import { addPerson, addVerified } from '../../dev/world/people';
import { buyTickets } from '../../dev/world/tickets';
import { list, load } from '../../server/src/core/read';
import { indexAct } from '../../server/src/features/discover/indexAct';
import { nearestCity } from '../../server/src/features/places/cities';
import { expect, test } from '../support/browser';

const button = (page, name) => page.getByRole('button', { name });
const shown = (page, text) => expect(page.getByText(text).filter({ visible: true })).toBeVisible();

test('a promoter lists a night, past bad input and a reload', async ({ world, open }) => {
  const promoter = await addVerified(world, 'promoter');
  const day = shiftDay(dayIn(world.now(), 'America/New_York'), 10);
  const page = await open(promoter.id, '/promoter/editor');
  await button(page, 'Continue').click();
  await shown(page, 'Give the event a name.');
  await page.getByLabel('Event name').fill('<b>Moonrise</b>');
  await page.getByLabel('Start date').fill(day);
  await page.getByLabel('Start time').fill('22:00');
  await page.getByLabel('End time').fill('04:00');
  await expect(page.getByLabel('End date')).toHaveValue(shiftDay(day, 1));
  await page.getByLabel('End date').fill(day);
  await shown(page, 'The end must be after the start.');
  await button(page, /^Back$/).click();
  await button(page, 'Keep editing').click();
  await page.getByLabel('End date').fill(shiftDay(day, 1));
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, 'Add a poster').click(),
  ]);
  await chooser.setFiles('client/assets/icon.png');
  await expect(button(page, 'Change poster')).toBeVisible();
  await button(page, 'Continue').click();

  await page.getByLabel('Venue name').fill('Pier Nine');
  await page.getByLabel('Street address').fill('9 Van Brunt Street');
  await page.getByRole('application').click({ position: { x: 100, y: 250 } });
  await button(page, 'Continue').click();
  await shown(page, 'Step 3 of 5');
  await page.reload();
  await button(page, 'Continue').click();

  await button(page, 'Add a tier').click();
  await page.getByLabel('Tier name').fill('General');
  await page.getByLabel('Price in USD').fill('-5');
  await page.getByLabel('Number of tickets').fill('1,200');
  await button(page, 'Save tier').click();
  await shown(page, 'Enter a price from 0');
  await page.getByLabel('Price in USD').fill('$18.50');
  await button(page, 'Save tier').click();
  await shown(page, '1,200 of 1,200 left');
  await button(page, 'Continue').click();
  await shown(page, 'General · $18.50');
  await button(page, 'Publish').click();
  await expect(button(page, 'View event page')).toBeVisible();
  await shown(page, '<b>Moonrise</b>');

  const events = await list(
    world.collection('events').where('promoterId', '==', promoter.id).limit(5),
  );
  expect(events).toMatchObject([
    { status: 'published', venueName: 'Pier Nine', posterKey: expect.any(String) },
  ]);
  expect(events[0].lat).toBeLessThan(promoter.city.lat - 0.01);
});

for (const { params, label } of [
  { params: 'step=details', label: 'Event name' },
  { params: 'step=venue', label: 'Venue name' },
  { params: 'step=tickets&tierId=new', label: 'Tier name' },
]) {
  test(`a reload keeps the unsaved "${label}"`, async ({ world, open }) => {
    const draft = await addEvent(world, { status: 'draft' });
    const page = await open(draft.promoterId, `/promoter/editor?eventId=${draft.id}&${params}`);
    await page.getByLabel(label).fill('Half typed');
    await page.reload();
    await expect(page.getByLabel(label)).toHaveValue('Half typed');
  });
}

test('restored input counts as unsaved, and discarding deletes it', async ({ world, open }) => {
  const page = await open((await addVerified(world, 'promoter')).id, '/promoter/editor');
  await page.getByLabel('Event name').fill('Half typed');
  await page.reload();
  await expect(page.getByLabel('Event name')).toHaveValue('Half typed');
  await button(page, /^Back$/).click();
  await button(page, 'Discard').click();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain('Half typed');
});

test('an unverified promoter who taps Publish is led to verification @check-12', async ({
  world,
  open,
}) => {
  const promoter = await addPerson(world, { roles: ['member', 'promoter'] });
  const { id } = await addEvent(world, { promoterId: promoter.id, status: 'draft' });
  const page = await open(promoter.id, `/promoter/events/${id}`);
  await button(page, 'Preview and publish').click();
  await button(page, /^Publish$/).click();
  await shown(page, 'Verify your identity first');
  await button(page, 'Verify my identity').click();
  await expect(page).toHaveURL(/\/verification/);
  expect((await load(world.collection('events').doc(id))).status).toBe('draft');
});

test('acts join the lineup by accepting an invitation or being paid', async ({ world, open }) => {
  const city = nearestCity({ lat: 46.877, lng: -96.79 });
  const [event, guest, headliner] = await Promise.all([
    addEvent(world, { city, title: 'Prairie Lights' }),
    addAct(world, { city, stageName: 'Red River Rae' }),
    addAct(world, { city, stageName: 'Grain Elevator' }),
  ]);
  const { id: eventId, promoterId: customerId, startAt, endAt } = event;
  await indexAct(world, guest.id);
  await indexAct(world, headliner.id);
  const page = await open(customerId, `/promoter/editor?eventId=${eventId}&step=lineup`);
  await button(page, 'Invite an act').click();
  await button(page, 'Red River Rae').click();
  await shown(page, 'Waiting for an answer');

  const theirs = await open(guest.id, '/invitations');
  await button(theirs, 'Accept').click();
  await shown(page, /^Confirmed$/);
  await button(page, 'Book an act').click();
  await button(page, 'Grain Elevator').click();
  await expect(page).toHaveURL(new RegExp(`${headliner.id}.*eventId=${eventId}`));

  await addBooking(world, { customerId, act: headliner, eventId, startAt, endAt, state: 'paid' });
  await theirs.goto(`/events/${eventId}`);
  await expect(button(theirs, 'Red River Rae Confirmed')).toBeVisible();
  await button(theirs, 'Grain Elevator Booked').click();
  await expect(theirs.getByRole('heading', { name: 'Grain Elevator' })).toBeVisible();
  await expect(button(theirs, 'Prairie Lights')).toBeVisible();
});

test('a promoter moves, cancels and duplicates an event with orders', async ({ world, open }) => {
  const [event, buyer] = await Promise.all([
    addEvent(world, { title: 'Rained Off' }),
    addPerson(world),
  ]);
  await buyTickets(world, buyer.id, event.tiers[0], 4);
  const page = await open(event.promoterId, `/promoter/events/${event.id}`);
  await button(page, /^Tickets/).click();
  await button(page, 'General · $25').click();
  await page.getByLabel('Number of tickets').fill('3');
  await button(page, 'Save tier').click();
  await shown(page, "can't go below the 4 already sold or held");
  await button(page, 'Close').click();
  await button(page, 'Discard').click();
  await button(page, 'Done').click();

  await button(page, /^Venue/).click();
  await page.getByLabel('Venue name').fill('The Dry Hall');
  await button(page, 'Save changes').click();
  await button(page, 'Change and tell them').click();
  await expect(button(page, 'Venue The Dry Hall')).toBeVisible();

  await button(page, 'Cancel event').click();
  await expect(page.getByRole('group', { name: 'Refund total $100.00' })).toBeVisible();
  await button(page, 'Cancel and refund $100.00').click();
  await shown(page, 'The event is cancelled');
  await shown(page, /^Cancelled$/);
  await expect(button(page, 'Delete event')).toHaveCount(0);

  await button(page, 'Duplicate').click();
  await expect(page.getByLabel('Event name')).toHaveValue('Rained Off');
  const copyId = new URL(page.url()).searchParams.get('eventId');
  await page.goto(`/promoter/events/${copyId}`);
  await button(page, 'Delete event').click();
  await button(page, /^Delete$/).click();
  await expect(page).toHaveURL(/\/promoter$/);
  expect((await world.collection('events').doc(copyId).get()).exists).toBe(false);
});
