import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { expect, test } from 'vitest';
import { addEvent } from '../../dev/world/events';
import { addVerified } from '../../dev/world/people';
import { addCrowd, buyTickets, passOn } from '../../dev/world/tickets';
import { newRulesWorld } from '../support/rules';

const { world, as } = await newRulesWorld();
const event = await addEvent(world);
const [buyer, friend, stranger] = await addCrowd(world, 3);
const admin = (await addVerified(world, 'admin')).id;
const order = await buyTickets(world, buyer, event.tiers[0], 2);
await passOn(world, order.tickets[1], friend);
const [latest] = await world.collection('latestOrders').listDocuments();
const everyone = [null, stranger, buyer, friend, event.promoterId, admin];

test.each([
  ['an order', `orders/${order.id}`, [buyer, admin]],
  ['a ticket', `tickets/${order.tickets[0].id}`, [buyer]],
  ['a ticket that was passed on', `tickets/${order.tickets[1].id}`, [friend]],
  ['the note of a last order', latest.path, []],
])('%s has only its readers, and no writer', async (_name, path, readers) => {
  const stored = (await world.db.doc(path).get()).data();
  for (const uid of everyone) {
    const ref = as(uid).doc(path);
    await (readers.includes(uid) ? assertSucceeds : assertFails)(ref.get());
    await assertFails(ref.update({ state: 'paid' }));
    await assertFails(ref.delete());
    await assertFails(ref.parent.add({ state: stored.state ?? null, buyerId: uid, holderId: uid }));
  }
});

test('people list their own tickets and orders, and nobody lists an event’s', async () => {
  const held = await as(friend).collection('tickets').where('holderId', '==', friend).get();
  const placed = await as(buyer).collection('orders').where('buyerId', '==', buyer).get();
  expect([held.size, placed.size]).toEqual([1, 1]);
  await assertFails(as(buyer).collection('tickets').where('buyerId', '==', buyer).get());
  for (const name of ['tickets', 'orders']) {
    await assertFails(as(event.promoterId).collection(name).where('eventId', '==', event.id).get());
  }
});
