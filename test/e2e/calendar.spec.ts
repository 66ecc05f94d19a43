import { dayIn, shiftDay } from '@footlight/domain';
import { readFile } from 'node:fs/promises';
import { addEvent } from '../../dev/world/events';
import { buyTickets } from '../../dev/world/tickets';
import { expect, test } from '../support/browser';
import { addGig } from '../support/money';
import { testStack } from '../support/testStack';

const GIG = { state: 'paid', inDays: 10, stageName: 'Almanac; Sons, Inc' };
const entry = (page, name) => page.getByRole('button', { name });

test('bookings and tickets are listed, exported, kept offline and dropped when cancelled', async ({
  world,
  open,
}) => {
  const { customer, booking } = await addGig(world, GIG);
  const event = await addEvent(world, { title: 'Leap Night' });
  await buyTickets(world, customer.id, event.tiers[0], 2);
  const page = await open(customer.id, '/calendar');
  await expect(entry(page, /Booking · Club set.*Almanac/)).toBeVisible();

  await entry(page, 'Export your calendar').click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    entry(page, 'Download 2 dates').click(),
  ]);
  const file = await readFile(await download.path(), 'utf8');
  expect(file.match(/BEGIN:VEVENT/g)).toHaveLength(2);
  expect(file).toContain('SUMMARY:Almanac\\; Sons\\, Inc · Club set');
  expect(file).toContain(`DTSTART:${booking.startAt.toISOString().replace(/[-:]|\.000/g, '')}`);
  await expect(page.getByText('Calendar file downloaded')).toBeVisible();

  await world.call(customer.id, 'bookings', 'cancel', {
    bookingId: booking.id,
    shownRefundCents: 38500,
  });
  await expect(entry(page, 'Download 1 date')).toBeVisible();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(entry(page, /2 tickets.*Leap Night/)).toBeVisible();
  await expect(entry(page, /Almanac/)).toHaveCount(0);

  await page.waitForFunction(() => JSON.stringify(localStorage).includes('Leap Night'));
  await page.route(`${testStack.url('firestoreProxy')}/**`, (route) => route.abort());
  await page.reload();
  await expect(entry(page, /2 tickets.*Leap Night/)).toBeVisible();
  await page.context().setOffline(true);
  await expect(page.getByText("You're offline.")).toBeVisible();
  await entry(page, /Leap Night/).click();
  await expect(page).toHaveURL(new RegExp(`/tickets/${event.id}`));
});

test("an entertainer's month marks performances and blocked dates", async ({ world, open }) => {
  const { act, booking } = await addGig(world, GIG);
  const day = dayIn(booking.startAt, booking.timeZone);
  const date = shiftDay(day, day.endsWith('01') ? 1 : -1);
  await world
    .collection('blockedDates')
    .doc(`${act.id}_${date}`)
    .set({ entertainerId: act.id, date, reason: 'Studio day' });
  const page = await open(act.id, '/calendar');
  await page.getByRole('tab', { name: 'Month' }).click();
  if (day.slice(0, 7) !== dayIn(world.now(), booking.timeZone).slice(0, 7)) {
    await page
      .getByRole('button', { name: /^\w+ \d{4}$/ })
      .last()
      .click();
  }
  await entry(page, /\d{4}, Blocked$/).click();
  await expect(entry(page, /Studio day/)).toBeVisible();
  await entry(page, /\d{4}, Performance$/).click();
  await entry(page, /Performance · Sam Carter/).click();
  await expect(page).toHaveURL(new RegExp(`/bookings/${booking.id}`));
});
