import { after, DAY, HOUR } from '@footlight/domain';
import { addEvent } from '../../dev/world/events';
import { addPerson } from '../../dev/world/people';
import { buyTickets, passOn } from '../../dev/world/tickets';
import { announceEventChange } from '../../server/src/features/tickets/announceEventChange';
import { unwindEvent } from '../../server/src/features/tickets/unwindEvent';
import { expect, test } from '../support/browser';
import { payAtProvider } from '../support/checkout';
import { copySharedUrl } from '../support/clipboard';
import { addSoldNight } from '../support/sales';
import { testStack } from '../support/testStack';

const button = (page, name) => page.getByRole('button', { name });
const heading = (page, name) => page.getByRole('heading', { name });
const shown = (page, text) => page.getByText(text).filter({ visible: true });
const codes = (page) => page.getByRole('img', { name: /^QR code/ });

async function onSale(world, tier = {}) {
  const tiers = [{ name: 'General', priceCents: 2500, quantity: 100, ...tier }];
  const [event, buyer, other] = await Promise.all([
    addEvent(world, { title: 'Moth Club', tiers }),
    addPerson(world, { displayName: 'Priya Nair' }),
    addPerson(world),
  ]);
  const ref = world.collection('ticketTiers').doc(event.tiers[0].id);
  const sold = async () => (await ref.get()).data().sold;
  return { event, tier: event.tiers[0], buyer: buyer.id, other: other.id, sold };
}

test('of two people after the last ticket, one sees "Sold out" @check-06', async ({
  world,
  open,
}) => {
  const { event, tier, buyer, other, sold } = await onSale(world, { quantity: 2 });
  await buyTickets(world, (await addPerson(world)).id, tier);
  const pages = await Promise.all([buyer, other].map((uid) => open(uid, `/events/${event.id}`)));

  // Neither order leaves its device until both people have tapped.
  const waiting = [];
  for (const page of pages) {
    await page.route(testStack.functionUrl('tickets'), async (route) => {
      if (waiting.push(route) === 2) await Promise.all(waiting.map((each) => each.continue()));
    });
    await expect(shown(page, '1 left')).toBeVisible();
    await button(page, 'Buy 1 ticket · $25.00').click();
  }
  const outcomes = await Promise.all(
    pages.map((page) => heading(page, 'Test payment').or(page.getByRole('alert')).innerText()),
  );
  const winner = outcomes.findIndex((text) => /Test payment/i.test(text));
  expect(outcomes[1 - winner]).toContain('Sold out');
  await expect(button(pages[1 - winner], 'Sold out')).toBeDisabled();

  await payAtProvider(pages[winner]);
  await expect(heading(pages[winner], 'You’re going!')).toBeVisible();
  await button(pages[winner], 'Show my ticket').click();
  await expect(codes(pages[winner])).toBeVisible();
  expect(await sold()).toBe(2);
});

test('tickets open offline, after a restart too, and Buy is off @check-11', async ({
  world,
  open,
}) => {
  const { event, tier, buyer } = await onSale(world);
  const { tickets } = await buyTickets(world, buyer, tier, 2);
  const page = await open(buyer, `/events/${event.id}`);
  await expect(button(page, /^Buy 1 ticket/)).toBeEnabled();
  const saved = () => page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(saved).toContain(tickets[1].code);
  await expect.poll(saved).toContain('salesEndAt');

  await page.context().setOffline(true);
  await expect(button(page, /^Buy 1 ticket/)).toBeDisabled();
  await button(page, 'You have 2 tickets').click();
  await expect(shown(page, "You're offline. Your tickets still work.")).toBeVisible();
  await expect(codes(page)).toHaveCount(2);

  // As on a phone in airplane mode, the app's own files still load and nothing else does.
  await page.route(`${testStack.url('app')}/**`, async (route) => {
    const file = await fetch(route.request().url());
    const body = Buffer.from(await file.arrayBuffer());
    await route.fulfill({ body, contentType: file.headers.get('content-type') });
  });
  await page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false }));
  await page.clock.setSystemTime(event.startAt);
  await page.goto('/tickets');
  await expect(shown(page, "You're offline. Your tickets still work.")).toBeVisible();
  await button(page, /Moth Club/).click();
  await expect(codes(page).first()).toBeInViewport({ ratio: 1 });
  await codes(page).first().hover();
  await page.mouse.wheel(390, 0);
  await expect(codes(page).last()).toBeInViewport({ ratio: 1 });
  await expect(shown(page, tickets[1].reference.slice(4))).toBeInViewport();
  await button(page, 'Event page').click();
  await expect(button(page, /^Buy 1 ticket/)).toBeDisabled();
});

test('failing or leaving releases the seats, and a double tap holds them once', async ({
  world,
  open,
}) => {
  const { event, buyer, sold } = await onSale(world);
  const page = await open(buyer, `/events/${event.id}`);
  await button(page, 'More: General').click();
  await button(page, 'Buy 2 tickets · $50.00').dblclick();
  await payAtProvider(page, 'failed');
  await expect(heading(page, 'Your payment didn’t go through')).toBeVisible();
  const orders = world.collection('orders').where('buyerId', '==', buyer).limit(5);
  expect([(await orders.get()).size, await sold()]).toEqual([1, 0]);

  await button(page, 'Try again · $50.00').click();
  await heading(page, 'Test payment').waitFor();
  await page.goto(`/events/${event.id}`);
  await button(page, 'Finish your order').click();
  await expect(button(page, 'Pay $50.00')).toBeVisible();
  await expect(page.getByRole('timer')).toHaveText(/^0[89]:\d\d$/);
  expect(await sold()).toBe(2);
  await button(page, /^Back$/).click();
  await button(page.getByRole('dialog'), 'Release the seats').click();
  await expect(shown(page, '100 left')).toBeVisible();
  await expect.poll(sold).toBe(0);
});

test("cancelling on the provider's page releases the seats and offers a retry", async ({
  world,
  open,
}) => {
  const { event, buyer, sold } = await onSale(world);
  const page = await open(buyer, `/events/${event.id}`);
  await button(page, 'Buy 1 ticket').click();
  await payAtProvider(page, 'left');
  await expect(button(page, 'Try again · $25.00')).toBeVisible();
  expect(await sold()).toBe(0);
});

test("closing the provider's page offers to release the seats, and then a retry", async ({
  world,
  open,
}) => {
  const { event, buyer, sold } = await onSale(world);
  const page = await open(buyer, `/events/${event.id}`);
  await button(page, 'Buy 1 ticket').click();
  await heading(page, 'Test payment').waitFor();
  await page.goBack();
  await button(page, 'Release the seats').click();
  await button(page.getByRole('dialog'), 'Release the seats').click();
  await expect(button(page, 'Try again · $25.00')).toBeVisible();
  expect(await sold()).toBe(0);
});

test('an unused ticket keeps its code while the door is open after the end', async ({
  world,
  open,
}) => {
  const { event, buyer } = await addSoldNight(world.at(after(world.now(), -DAY)), {
    startAt: after(world.now(), -7 * HOUR),
    endAt: after(world.now(), -HOUR),
  });
  const page = await open(buyer.id, `/tickets/${event.id}`);
  await expect(codes(page)).toBeVisible();
});

test('a free ticket is issued at once, and a friend claims it by link', async ({ world, open }) => {
  const { event, buyer, other } = await onSale(world, { priceCents: 0 });
  const permissions = ['clipboard-read', 'clipboard-write'];
  const page = await open(buyer, `/events/${event.id}`, { permissions });
  await button(page, 'Get 1 free ticket').click();
  await button(page, 'Show my ticket').click();
  const reference = await shown(page, 'Door reference').innerText();
  const link = await copySharedUrl(button(page, /Send to a friend/));

  const friend = await open(other, link);
  await expect(heading(friend, 'Priya Nair sent you a ticket')).toBeVisible();
  await button(friend, 'Claim the ticket').click();
  await expect(codes(friend)).toBeVisible();
  await expect(shown(friend, 'Door reference')).not.toHaveText(reference);
  await expect(heading(page, 'You have no tickets for this event')).toBeVisible();
  await page.goto(link);
  await expect(heading(page, 'This link no longer works')).toBeVisible();
});

test('a ticket keeps its number after an earlier one is sent on', async ({ world, open }) => {
  const { event, buyer, other } = await onSale(world);
  const { tickets } = await buyTickets(world, buyer, event.tiers[0], 2);
  await passOn(world, tickets[0], other);
  const page = await open(buyer, `/tickets/${event.id}`);
  await expect(shown(page, '2 of 2')).toBeVisible();
});

test('a new venue offers a refund, and a cancellation voids what is left', async ({
  world,
  open,
}) => {
  const { event, tier, buyer } = await onSale(world);
  await buyTickets(world, buyer, tier, 2);
  const ref = world.collection('events').doc(event.id);
  await ref.update({ venueName: 'The Annex', changedAt: world.now() });
  await announceEventChange(world, event.id);
  const page = await open(buyer, `/tickets/${event.id}`);
  await expect(shown(page, 'The date or venue has changed')).toBeVisible();
  await button(page, 'Refund this ticket').click();
  await expect(page.getByRole('dialog')).toContainText('$25.00 goes back to whoever paid');
  await button(page, 'Return the ticket').click();
  await expect(shown(page, 'Ticket returned')).toBeVisible();
  await expect(codes(page)).toHaveCount(1);

  await ref.update({ status: 'cancelled' });
  await unwindEvent(world, event.id);
  await expect(heading(page, 'Cancelled')).toBeInViewport();
  await expect(codes(page)).toHaveCount(0);
});
