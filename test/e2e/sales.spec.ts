import { after, DAY, HOUR } from '@footlight/domain';
import { readFileSync } from 'node:fs';
import { addAct } from '../../dev/world/acts';
import { addBooking } from '../../dev/world/bookings';
import { addEvent } from '../../dev/world/events';
import { linkPayoutAccount } from '../../dev/world/payments';
import { addPerson, addVerified } from '../../dev/world/people';
import { buyTickets } from '../../dev/world/tickets';
import { endEvents } from '../../server/src/features/events/endEvents';
import { payoutRef } from '../../server/src/features/payments/payouts';
import { sendPayout } from '../../server/src/features/payments/sendPayout';
import { expect, test } from '../support/browser';
import { payAtProvider } from '../support/checkout';
import { addSoldNight } from '../support/sales';

const salesPath = (event, view = 'sales') => `/promoter/events/${event.id}/sales?view=${view}`;
const revenueOn = (page) => page.getByRole('group', { name: 'Net revenue' });

test('a sale on another device shows within five seconds @check-08', async ({ world, open }) => {
  const event = await addEvent(world, {
    tiers: [{ name: 'General', priceCents: 2500, quantity: 1 }],
  });
  const promoter = await open(event.promoterId, salesPath(event));
  await expect(revenueOn(promoter)).toContainText(/\$0\.00.*0 of 1 sold/);
  await expect(promoter.getByText('Live', { exact: true })).toBeVisible();

  const buyer = await open(
    (await addPerson(world, { displayName: 'Lena Fox' })).id,
    `/events/${event.id}`,
  );
  await buyer.getByRole('button', { name: 'Buy 1 ticket' }).click();
  await expect(promoter.getByText('0 / 1 · 1 held')).toBeVisible();
  await payAtProvider(buyer);
  // The five seconds run from the purchase, and not from the provider's own delay before it.
  await expect(buyer.getByText('You’re going!')).toBeVisible();
  await expect(revenueOn(promoter)).toContainText(/\$25\.00.*1 of 1 sold/, { timeout: 5000 });
  await expect(revenueOn(promoter)).toContainText('+$25 in the last hour');
  await expect(
    promoter.getByRole('button', { name: /Lena Fox 1 × General.*\+\$25\.00/ }),
  ).toBeVisible();
  await expect(promoter.getByText('General · Sold out')).toBeVisible();
});

test('figures outlast a lost connection and catch up, break-even included', async ({
  world,
  open,
}) => {
  const { event, tier, buyer } = await addSoldNight(world, { qty: 10 });
  await buyTickets(world, buyer.id, tier, 10);
  await buyTickets(world, buyer.id, tier, 10);
  const act = await addAct(world, {
    stageName: 'Even Keel',
    service: { rateType: 'flat', rateCents: 100_000 },
  });
  const { id: eventId, promoterId: customerId, startAt, endAt } = event;
  await addBooking(world, { act, eventId, customerId, startAt, endAt, state: 'paid' });
  const page = await open(event.promoterId, salesPath(event));
  await expect(page.getByText('14 to go')).toBeVisible();
  await page
    .getByRole('img', { name: /^Tickets sold by day/ })
    .click({ position: { x: 5, y: 40 } });
  await expect(page.getByText(/ · 0 tickets · \$0$/)).toBeVisible();

  await page.context().setOffline(true);
  await expect(page.getByText(/^Last updated/)).toBeVisible();
  await expect(revenueOn(page)).toContainText('$750.00');
  await buyTickets(world, buyer.id, tier);
  await page.context().setOffline(false);
  await expect(page.getByText('13 to go')).toBeVisible();
  await expect(page.getByText('Live', { exact: true })).toBeVisible();
});

test('an order is found by name, refunded by the ticket and exported', async ({ world, open }) => {
  const { event, tier } = await addSoldNight(world, { qty: 4 });
  await buyTickets(world, (await addPerson(world, { displayName: '=Eve' })).id, tier);
  const page = await open(event.promoterId, salesPath(event, 'orders'));
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export CSV' }).click();
  expect(readFileSync(await (await download).path(), 'utf8')).toMatch(/^\uFEFFTime,.*,'=Eve,/s);

  await page.getByRole('searchbox', { name: 'Search by name' }).fill('oka');
  await expect(page.getByText('=Eve')).toBeHidden();
  await page.getByRole('button', { name: /Maya Okafor/ }).click();
  await page.getByRole('button', { name: 'Refund', exact: true }).first().click();
  await page.getByRole('button', { name: 'Refund $25.00' }).click();
  for (const name of ['Gross $100.00', 'Refunded $25.00', 'Net $75.00']) {
    await expect(page.getByRole('group', { name })).toBeVisible();
  }
  await page.getByRole('button', { name: 'Refund order · $75.00' }).click();
  await page.getByRole('button', { name: 'Refund $75.00' }).click();
  await expect(page.getByRole('group', { name: 'Net $0.00' })).toBeVisible();
});

test("an admin refunds another promoter's order", async ({ world, open }) => {
  const [{ order }, admin] = await Promise.all([addSoldNight(world), addVerified(world, 'admin')]);
  const page = await open(admin.id, `/promoter/orders/${order.id}`);
  await page.getByRole('button', { name: 'Refund order · $25.00' }).click();
  await page.getByRole('button', { name: 'Refund $25.00' }).click();
  await expect(page.getByRole('group', { name: 'Net $0.00' })).toBeVisible();
});

test("today's sales follow the venue's day when the device is further east", async ({
  world,
  open,
}) => {
  const { event, ticket } = await addSoldNight(world.at('2027-01-05T23:00:00Z'));
  const page = await open(null, '/', { timezoneId: 'Asia/Tokyo' });
  await page.clock.setFixedTime(ticket.orderedAt);
  await page.goto(`/promoter#as=${event.promoterId}`);
  await expect(revenueOn(page)).toContainText('$25 sold today');
});

test('the dashboard totals every event, and a paid-out order can’t be refunded', async ({
  world,
  open,
}) => {
  const past = await addSoldNight(world.at(after(world.now(), -400 * DAY)), {
    title: 'Last Year',
    qty: 2,
  });
  const { promoterId } = past.event;
  await linkPayoutAccount(world, promoterId);
  await endEvents(world.at(after(past.event.endAt, HOUR)));
  await sendPayout(world, payoutRef(world, { kind: 'event', id: past.event.id }).id);
  const next = await addEvent(world, { promoterId, title: 'Next Up' });
  await addEvent(world, { promoterId, title: 'Half Baked', status: 'draft' });

  const page = await open(promoterId, '/promoter');
  await expect(revenueOn(page)).toContainText('$50.00');
  await buyTickets(world, past.buyer.id, next.tiers[0]);
  await expect(revenueOn(page)).toContainText(/\$75\.00.*3 sold across 2 events/);
  await page.getByRole('button', { name: /Next Up.*1 sold · \$25/ }).click();
  await expect(page).toHaveURL(new RegExp(`/promoter/events/${next.id}`));
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.getByRole('button', { name: /Half Baked/ }).click();
  await expect(page.getByRole('button', { name: 'Delete event' })).toBeVisible();

  await page.goto(`/promoter/orders/${past.order.id}`);
  await expect(page.getByText('Refunds are closed')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Refund/ })).toHaveCount(0);
});
