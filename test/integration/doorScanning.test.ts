import {
  after,
  checkInsByHour,
  HOUR,
  MINUTE,
  minuteIn,
  showReference,
  ticketIdsOf,
} from '@footlight/domain';
import { expect, test } from 'vitest';
import { addGuest, scanAtDoor, undoAtDoor } from '../../dev/world/door';
import { addEvent } from '../../dev/world/events';
import { addPerson } from '../../dev/world/people';
import { passOn } from '../../dev/world/tickets';
import { checkIn } from '../../server/src/features/door/checkIn';
import { draftOrder } from '../../server/src/features/tickets/draftOrder';
import { issueTickets } from '../../server/src/features/tickets/issueTickets';
import { addSoldNight, attendanceOf, headCount, refundAsPromoter } from '../support/sales';
import { newWorld } from '../support/world';

test('a second scan names the time of the first', async () => {
  const { world, event, ticket } = await addSoldNight(newWorld());
  const checkedInAt = world.now();
  expect(await scanAtDoor(world, event, ticket.code)).toEqual({
    outcome: 'admitted',
    ticket: {
      id: ticket.id,
      holderName: 'Maya Okafor',
      tierName: 'General',
      position: 1,
      orderQty: 1,
      isGuest: false,
      state: 'valid',
      checkedInAt,
    },
  });
  world.advance(5 * MINUTE);
  expect(await scanAtDoor(world, event, ticket.code)).toMatchObject({
    outcome: 'alreadyIn',
    ticket: { checkedInAt },
  });
  expect(await headCount(world, event)).toMatchObject({ admitted: 1, expected: 1 });
});

test("a scan returns the ticket's position in its order", async () => {
  const { world, event, tickets } = await addSoldNight(newWorld(), { qty: 3 });
  const { ticket } = await scanAtDoor(world, event, tickets[1].code);
  expect(ticket).toMatchObject({ position: 2, orderQty: 3 });
});

test('a scan sent again with its key is admitted again, and counted once', async () => {
  const { world, event, ticket } = await addSoldNight(newWorld());
  const first = await scanAtDoor(world, event, ticket.code, { key: 'the-same-key' });
  world.advance(MINUTE);
  expect(await scanAtDoor(world, event, ticket.code, { key: 'the-same-key' })).toEqual({
    ...first,
    outcome: 'admitted',
  });
  expect((await headCount(world, event)).admitted).toBe(1);
});

test('each refusal has its own outcome, and none counts', async () => {
  const { world, event, tickets } = await addSoldNight(newWorld(), { qty: 2 });
  const elsewhere = await addSoldNight(world);
  const [refunded, given] = tickets;
  await refundAsPromoter(world, event, refunded);
  const received = await passOn(
    world,
    given,
    (await addPerson(world, { displayName: 'Lee Friend' })).id,
  );
  const scan = (code) => scanAtDoor(world, event, code);

  expect(await scan(elsewhere.ticket.code)).toEqual({ outcome: 'otherEvent', ticket: null });
  expect((await scan(refunded.code)).outcome).toBe('refunded');
  expect(await scan(given.code)).toEqual({ outcome: 'passedOn', ticket: null });
  expect((await scan(given.reference)).outcome).toBe('passedOn');
  for (const junk of ['', 'https://example.com/menu', '0'.repeat(32), '🎟️/..']) {
    expect(await scan(junk)).toEqual({ outcome: 'notATicket', ticket: null });
  }
  expect((await headCount(world, event)).admitted).toBe(0);
  expect(await scan(received.code)).toMatchObject({
    outcome: 'admitted',
    ticket: { holderName: 'Lee Friend' },
  });
});

test('scan, undo, scan counts 1, 0, 1, and a repeated undo leaves the later scan alone', async () => {
  const { world, event, ticket } = await addSoldNight(newWorld());
  const counts = [];
  const count = async () => counts.push((await headCount(world, event)).admitted);
  const first = await scanAtDoor(world, event, ticket.code);
  await count();
  await undoAtDoor(world, event, first.ticket);
  await count();
  world.advance(MINUTE);
  await scanAtDoor(world, event, ticket.code);
  await count();
  await undoAtDoor(world, event, first.ticket);
  await count();
  expect(counts).toEqual([1, 0, 1, 1]);
});

test('a reference works in any case, with or without its dash, and only at its own door', async () => {
  const { world, event, tickets, buyer } = await addSoldNight(newWorld(), { qty: 2 });
  const [first, second] = tickets.map(({ reference }) => reference);
  expect((await scanAtDoor(world, await addEvent(world), first)).outcome).toBe('notATicket');
  await expect(scanAtDoor(world, event, first, { by: buyer.id })).rejects.toMatchObject({
    reason: 'notAllowed',
  });
  expect((await scanAtDoor(world, event, showReference(first).toLowerCase())).outcome).toBe(
    'admitted',
  );
  expect((await scanAtDoor(world, event, second)).outcome).toBe('admitted');
});

test('another event’s ticket can be neither admitted nor undone by its id', async () => {
  const { world, event, ticket } = await addSoldNight(newWorld());
  const other = await addEvent(world);
  const input = { eventId: other.id, ticketId: ticket.id, key: 'by-name-key' };
  expect(await world.call(other.promoterId, 'door', 'admit', input)).toEqual({
    outcome: 'otherEvent',
    ticket: null,
  });
  const scanned = await scanAtDoor(world, event, ticket.code);
  await expect(undoAtDoor(world, other, scanned.ticket)).rejects.toMatchObject({
    reason: 'notFound',
  });
});

test('a cancelled event admits nobody, and a door closes six hours after the end', async () => {
  const { world, event, ticket } = await addSoldNight(newWorld());
  await expect(
    scanAtDoor(world.at(after(event.endAt, 6 * HOUR)), event, ticket.code),
  ).rejects.toMatchObject({ reason: 'closed' });
  await world.call(event.promoterId, 'events', 'cancel', { eventId: event.id });
  expect((await scanAtDoor(world, event, ticket.code)).outcome).toBe('cancelled');
});

test('7 November 2027 in New York has two 01:00 bars', async () => {
  const night = {
    startAt: new Date('2027-11-07T00:00-04:00'),
    endAt: new Date('2027-11-07T03:00-05:00'),
  };
  const { world, event, tickets } = await addSoldNight(newWorld(), { ...night, qty: 3 });
  const times = ['2027-11-07T01:30-04:00', '2027-11-07T01:10-05:00', '2027-11-07T01:59-05:00'];
  for (const [index, at] of times.entries())
    await scanAtDoor(world.at(at), event, tickets[index].code);
  const bars = checkInsByHour(await attendanceOf(world, event), event);
  expect(
    bars.map(({ startAt, admitted }) => `${minuteIn(startAt, event.timeZone) / 60}h ${admitted}`),
  ).toEqual(['0h 0', '1h 1', '1h 2', '2h 0']);
});

test('1,400 sold, 20 refunded, 100 guests and 1,184 admitted is 80% of 1,480', async () => {
  const world = newWorld();
  const event = await addEvent(world, {
    tiers: [{ name: 'General', priceCents: 2500, quantity: 1500, sold: 1400 }],
  });
  const [tier] = event.tiers;
  const orders = Array.from({ length: 140 }, (_, index) =>
    draftOrder(event, tier, {
      id: `order${index}`,
      qty: 10,
      buyerId: 'buyer',
      buyerName: 'Sam',
      isGuest: false,
      createdAt: world.now(),
    }),
  );
  for (let from = 0; from < orders.length; from += 35) {
    await world.db.runTransaction(async (transaction) =>
      issueTickets(world, transaction, event, orders.slice(from, from + 35)),
    );
  }
  for (const order of orders.splice(0, 2)) {
    await world.call(event.promoterId, 'sales', 'refund', {
      orderId: order.id,
      ticketIds: ticketIdsOf(order),
    });
  }
  for (let party = 0; party < 10; party++) await addGuest(world, event, tier, { qty: 10 });
  const arriving = orders.flatMap(ticketIdsOf).slice(0, 1184);
  await Promise.all(
    arriving.map((ticketId) =>
      checkIn(world, { event, ticketId, mark: null, scannerId: 'door', key: ticketId }),
    ),
  );
  expect(await headCount(world, event)).toEqual({
    expected: 1480,
    admitted: 1184,
    absent: 296,
    share: 0.8,
  });
});
