import { HOLD_TIME } from '@footlight/domain';
import { expect, test } from 'vitest';
import { finishPayment, startPayment } from '../../dev/world/payments';
import { buyTickets, holdTickets } from '../../dev/world/tickets';
import { refundTickets } from '../../server/src/features/tickets/refundTickets';
import { openSale } from '../support/tickets';

/** Runs the calls at once, each as a server instance of its own, so that no queue orders them. */
async function race(world, calls) {
  const results = await Promise.allSettled(calls.map((call) => call(world.at(world.now()))));
  return results
    .map(({ status, reason }) => (status === 'fulfilled' ? 'won' : reason.reason))
    .sort();
}

/** The control: the same check and writes, with nothing to keep two of them apart. */
async function holdUnprotected(world, buyerId, { id }) {
  const ref = world.collection('ticketTiers').doc(id);
  const { sold, quantity } = (await ref.get()).data();
  if (sold >= quantity) throw Object.assign(new Error('Sold out'), { reason: 'soldOut' });
  await world.collection('orders').add({ buyerId, tierId: id, qty: 1, state: 'pending' });
  await ref.update({ sold: sold + 1 });
}

async function twelveRushForThree(hold) {
  const { world, tier, people, all, sold } = await openSale({ quantity: 3 }, { buyers: 12 });
  const answers = await race(
    world,
    people.map((uid) => (instance) => hold(instance, uid, tier)),
  );
  return { answers, orders: (await all('orders')).length, sold: await sold() };
}

test('without protection, twelve buyers oversell three seats', async () => {
  expect((await twelveRushForThree(holdUnprotected)).orders).toBeGreaterThan(3);
});

test('with it, three get seats and nine are told "Sold out"', async () => {
  expect(await twelveRushForThree(holdTickets)).toEqual({
    answers: [...Array(9).fill('soldOut'), ...Array(3).fill('won')],
    orders: 3,
    sold: 3,
  });
});

test('contention is never reported as "Sold out"', async () => {
  const { world, tier, people, sold } = await openSale({ quantity: 60 }, { buyers: 60 });
  const instances = [0, 1, 2, 3].map(() => world.at(world.now()));
  await Promise.all(people.map((uid, index) => holdTickets(instances[index % 4], uid, tier)));
  expect(await sold()).toBe(60);
});

test('two buyers who find the same expired hold both get its seats', async () => {
  const { world, tier, people, sold } = await openSale({ quantity: 2 });
  await holdTickets(world, people[0], tier, 2);
  world.advance(HOLD_TIME);
  const calls = people.slice(1).map((uid) => (instance) => holdTickets(instance, uid, tier));
  expect([await race(world, calls), await sold()]).toEqual([['won', 'won'], 2]);
});

test('one buyer on two devices ends with one hold', async () => {
  const { world, event, people, all, sold } = await openSale();
  await race(
    world,
    event.tiers.map((tier) => (instance) => holdTickets(instance, people[0], tier, 2)),
  );
  expect((await all('orders')).map(({ state }) => state).sort()).toEqual(['failed', 'pending']);
  expect((await sold(0)) + (await sold(1))).toBe(2);
});

test('late money and a new buyer never both get the last seat', async () => {
  const { world, tier, people, all, sold } = await openSale({ quantity: 1 });
  const { id } = await holdTickets(world, people[0], tier);
  const paymentId = await startPayment(world, people[0], { kind: 'order', id });
  world.advance(HOLD_TIME);
  const outcomes = await race(world, [
    (instance) => finishPayment(instance, paymentId),
    (instance) => holdTickets(instance, people[1], tier),
  ]);
  const seated = (await all('orders')).filter(({ state }) => state !== 'failed');
  const { refundedCents } = await world.standIns.payments.totals();
  expect([seated.length, await sold()]).toEqual([1, 1]);
  expect(outcomes).toEqual([seated[0].id === id ? 'soldOut' : 'won', 'won']);
  expect(refundedCents).toBe(seated[0].id === id ? 0 : 2500);
});

test('two people refunding one ticket at once make one refund', async () => {
  const { world, tier, people, all, sold } = await openSale();
  const { id, tickets } = await buyTickets(world, people[0], tier, 2);
  const refund = (instance) => refundTickets(instance, { orderId: id, ticketIds: [tickets[0].id] });
  expect(await race(world, [refund, refund])).toEqual(['alreadyRefunded', 'won']);
  expect(await all('refunds')).toMatchObject([{ amountCents: 2500 }]);
  expect(await sold()).toBe(1);
});

test('of two friends with one link, one gets the ticket', async () => {
  const { world, tier, people } = await openSale();
  const [{ id: ticketId }] = (await buyTickets(world, people[0], tier)).tickets;
  const { token } = await world.call(people[0], 'tickets', 'offerTicket', { ticketId });
  const claim = (uid) => (instance) =>
    instance.call(uid, 'tickets', 'claimTicket', { ticketId, token });
  expect(await race(world, people.slice(1).map(claim))).toEqual(['notFound', 'won']);
});
