import { after, DAY, HOUR, tierStanding } from '@footlight/domain';
import { expect, test } from 'vitest';
import { addGuest } from '../../dev/world/door';
import { linkPayoutAccount } from '../../dev/world/payments';
import { addPerson, addVerified } from '../../dev/world/people';
import { buyTickets, holdTickets } from '../../dev/world/tickets';
import { list, load } from '../../server/src/core/read';
import { endEvents } from '../../server/src/features/events/endEvents';
import { sendPayouts } from '../../server/src/features/payments/jobs';
import { payoutRef } from '../../server/src/features/payments/payouts';
import { announceSellOuts } from '../../server/src/features/sales/announceSellOuts';
import { departure } from '../../server/src/features/sales/departure';
import { noticeKindsOf } from '../support/events';
import { addSoldNight, refundAsPromoter, salesOf, totalsOf } from '../support/sales';
import { newWorld } from '../support/world';

const exportOf = async (world, event, language) =>
  (await world.call(event.promoterId, 'sales', 'exportOrders', { eventId: event.id, language }))
    .csv;

test('40 paid and 10 held of 100 is 50 left and 1,000.00, whatever the price becomes', async () => {
  const { world, event, tier, buyer } = await addSoldNight(newWorld(), { qty: 10 });
  for (let orders = 1; orders < 4; orders++) await buyTickets(world, buyer.id, tier, 10);
  await holdTickets(world, buyer.id, tier, 10);
  await world.call(event.promoterId, 'events', 'saveTier', {
    eventId: event.id,
    tierId: tier.id,
    requestKey: 'new-price',
    details: { name: 'General', priceCents: 4000, quantity: 100 },
  });
  const repriced = await load(world.collection('ticketTiers').doc(tier.id));
  expect(tierStanding(repriced, await salesOf(world, event))).toMatchObject({
    sold: 40,
    held: 10,
    left: 50,
    netCents: 100_000,
  });
});

test('4 × 25.00 with one refunded is gross 100.00, refunded 25.00, net 75.00', async () => {
  const { world, event, order, ticket } = await addSoldNight(newWorld(), { qty: 4 });
  expect(await refundAsPromoter(world, event, ticket)).toEqual({ qty: 1, refundCents: 2500 });
  await expect(refundAsPromoter(world, event, ticket)).rejects.toMatchObject({
    reason: 'alreadyRefunded',
  });
  expect(await totalsOf(world, event)).toMatchObject({
    grossCents: 10_000,
    refundedCents: 2500,
    netCents: 7500,
    sold: 3,
  });
  expect(await load(world.collection('salesRows').doc(order.id))).toMatchObject({
    refundedQty: 1,
    refundedCents: 2500,
  });
});

test('the payout goes two days after the end, less refunds until then, and closes refunds', async () => {
  const { world, event, order, tickets } = await addSoldNight(newWorld(), { qty: 4 });
  const payout = () => load(payoutRef(world, { kind: 'event', id: event.id }));
  await linkPayoutAccount(world, event.promoterId);
  await refundAsPromoter(world, event, tickets[0]);

  world.setNow(after(event.endAt, HOUR));
  await endEvents(world);
  await sendPayouts(world);
  expect(await payout()).toMatchObject({
    state: 'scheduled',
    amountCents: 7500,
    scheduledAt: after(event.endAt, 2 * DAY),
  });
  await refundAsPromoter(world, event, tickets[1]);

  world.setNow(after(event.endAt, 2 * DAY));
  await sendPayouts(world);
  expect(await payout()).toMatchObject({ state: 'sent', amountCents: 5000 });
  await expect(refundAsPromoter(world, event, tickets[2])).rejects.toMatchObject({
    reason: 'payoutSent',
  });
  expect(
    await world.call(event.promoterId, 'sales', 'orderTickets', { orderId: order.id }),
  ).toMatchObject({ isPaidOut: true });
});

test('a tier that sells out tells the promoter once, and not while its last seat is only held', async () => {
  const { world, event, tier, buyer } = await addSoldNight(newWorld(), {
    tiers: [{ name: 'Balcony', priceCents: 6000, quantity: 2 }],
  });
  const notices = () =>
    list(world.collection('notifications').where('kind', '==', 'tierSoldOut').limit(5));
  await holdTickets(world, buyer.id, tier);
  const before = await salesOf(world, event);
  await announceSellOuts(world, { id: event.id, before: null, after: before });
  expect(await notices()).toEqual([]);

  await buyTickets(world, buyer.id, tier);
  const change = { id: event.id, before, after: await salesOf(world, event) };
  const createdAt = world.now();
  await announceSellOuts(world, change);
  world.advance(HOUR);
  await announceSellOuts(world, change);
  expect(await notices()).toMatchObject([
    { userId: event.promoterId, createdAt, details: { tier: 'Balcony' } },
  ]);
});

test('the export opens in a spreadsheet, and a name that looks like a formula stays text', async () => {
  const { world, event, tier, order, ticket } = await addSoldNight(newWorld(), { qty: 2 });
  await refundAsPromoter(world, event, ticket);
  world.advance(HOUR);
  await buyTickets(world, (await addPerson(world, { displayName: '=SUM(A1,"x")' })).id, tier);
  await addGuest(world, event, tier, { name: 'Zoë;=1+1' });

  const csv = await exportOf(world, event, 'en');
  const lines = csv.trimEnd().split('\r\n');
  expect([lines[0], lines.at(-1)]).toEqual([
    '\uFEFFTime,Name,Tier,Kind,Tickets,Tickets refunded,Gross,Refunded,Net,Currency,Order',
    `2027-05-01 12:00,Maya Okafor,General,Bought,2,1,50.00,25.00,25.00,USD,${order.id}`,
  ]);
  expect(csv).toContain(`,"'=SUM(A1,""x"")",General,Bought,1,`);
  expect(csv).toContain(',"Zoë;=1+1",General,Guest list,1,0,0.00,');
  expect(csv).not.toContain('@');
  expect(await exportOf(world, event, 'de')).toContain(';Maya Okafor;General;Gekauft;2;1;"50,00";');
});

test("the export's pages join into the same file as one page", async () => {
  const { world, event, tier, buyer } = await addSoldNight(newWorld());
  await buyTickets(world, buyer.id, tier);
  await buyTickets(world, buyer.id, tier);
  const input = { eventId: event.id, language: 'en', pageSize: 2 };
  const fetchPage = (cursor) =>
    world.call(event.promoterId, 'sales', 'exportOrders', { ...input, cursor });

  const firstPage = await fetchPage(null);
  const lastPage = await fetchPage(firstPage.nextCursor);
  expect(lastPage.nextCursor).toBeNull();
  expect(firstPage.csv + lastPage.csv).toBe(await exportOf(world, event, 'en'));
});

test('an admin refunds a ticket, which is logged and notifies the promoter', async () => {
  const { world, event, order, ticket } = await addSoldNight(newWorld(), { qty: 2 });
  const admin = await addVerified(world, 'admin');
  await world.call(admin.id, 'sales', 'refund', { orderId: order.id, ticketIds: [ticket.id] });
  expect(await totalsOf(world, event)).toMatchObject({ refundedCents: 2500, netCents: 2500 });
  expect(await list(world.collection('auditLog').limit(5))).toMatchObject([
    { adminId: admin.id, deed: 'refundTickets', targetId: order.id },
  ]);
  expect(await noticeKindsOf(world, event.promoterId)).toEqual(['orderRefundedBySupport']);
});

test("an admin can't refund their own purchase", async () => {
  const { world, tier } = await addSoldNight(newWorld());
  const admin = await addVerified(world, 'admin');
  const { order, tickets } = await buyTickets(world, admin.id, tier);
  await expect(
    world.call(admin.id, 'sales', 'refund', { orderId: order.id, ticketIds: [tickets[0].id] }),
  ).rejects.toMatchObject({ reason: 'ownCase' });
});

test('a deleted buyer’s name leaves the orders, and their money stays', async () => {
  const { world, event, buyer, order } = await addSoldNight(newWorld());
  await departure.erase(world, buyer.id);
  expect(await load(world.collection('salesRows').doc(order.id))).toMatchObject({
    buyerName: null,
    nameKeys: [],
    cents: 2500,
  });
  expect(await exportOf(world, event, 'en')).toContain(',Former user,');
});
