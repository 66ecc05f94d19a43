import { LOGINS } from '../../dev/logins';
import { EVENT_IDS } from '../../dev/seed/events';
import { AUSTIN } from '../../dev/world/cities';
import { pay } from '../../dev/world/payments';
import { addPerson } from '../../dev/world/people';
import { buyTickets, holdTickets } from '../../dev/world/tickets';
import { tiersOf } from '../../server/src/features/events/ownEvent';
import { expect, test } from '../support/browser';
import { capture } from './capture';

const inAustin = { timezoneId: AUSTIN.timeZone };

test('my tickets', async ({ open }) => {
  const page = await open(LOGINS.member.id, '/tickets', inAustin);
  await page.getByRole('tab', { name: 'Past' }).click();
  await expect(page.getByRole('button', { name: /Neon Rodeo/ })).toBeVisible();
  await capture(page, 'tickets-past');
  await page.getByRole('tab', { name: 'Upcoming' }).click();
  await capture(page, 'tickets-upcoming');
  await page.getByRole('button', { name: /Afterglow/ }).click();
  await expect(page.getByRole('img', { name: 'QR code, ticket 1 of 2' })).toBeVisible();
  await capture(page, 'ticket');
  await page.context().setOffline(true);
  await capture(page, 'ticket-offline');
});

test('an order from hold to claim', async ({ world, open }) => {
  const [, general] = await tiersOf(world, EVENT_IDS.afterglow);
  const { id: uid } = await addPerson(world, { displayName: 'Priya Nair', city: AUSTIN });
  const page = await open(uid, `/events/${EVENT_IDS.afterglow}`, inAustin);
  const show = async (button, name) => {
    await expect(page.getByRole('button', { name: button })).toBeVisible();
    await capture(page, name);
  };
  await page.getByRole('button', { name: 'More: General' }).click();
  await show(/^Buy 2 tickets/, 'purchase');
  const { id } = await holdTickets(world, uid, general, 2);
  await page.getByRole('button', { name: 'Finish your order' }).click();
  await show('Pay $50.00', 'order-held');
  await pay(world, uid, { kind: 'order', id }, 'failed');
  await show(/^Try again/, 'order-declined');
  const order = await buyTickets(world, uid, general, 2);
  await page.goto(`/orders/${order.id}`);
  await show('Show my tickets', 'order-paid');

  const ticketId = order.tickets[0].id;
  const { token } = await world.call(uid, 'tickets', 'offerTicket', { ticketId });
  const friend = await open(LOGINS.member.id, `/claim/${ticketId}/${token}`, inAustin);
  await expect(friend.getByRole('button', { name: 'Claim the ticket' })).toBeVisible();
  await capture(friend, 'ticket-claim');
});

test('on a small phone, in German', async ({ world, open }) => {
  const [, general] = await tiersOf(world, EVENT_IDS.afterglow);
  const { id: uid } = await addPerson(world, { city: AUSTIN, language: 'de' });
  const order = await buyTickets(world, uid, general, 2);
  const device = { ...inAustin, locale: 'de-DE', viewport: { width: 320, height: 844 } };
  const page = await open(uid, `/orders/${order.id}`, device);
  await expect(page.getByRole('heading', { name: 'Du bist dabei!' })).toBeVisible();
  await capture(page, 'order-paid-small');
  await page.getByRole('button', { name: 'Meine Tickets zeigen' }).click();
  await capture(page, 'ticket-small');
  await page.getByRole('button', { name: 'Zum Event' }).click();
  await capture(page, 'purchase-small');
});
