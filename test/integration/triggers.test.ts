import { MINUTE } from '@footlight/domain';
import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { describe, expect, test } from 'vitest';
import { addAct } from '../../dev/world/acts';
import { addBooking } from '../../dev/world/bookings';
import { say } from '../../dev/world/chats';
import { addEvent } from '../../dev/world/events';
import { addPerson } from '../../dev/world/people';
import { buyTickets } from '../../dev/world/tickets';
import { productWork } from '../../dev/world/world';
import { notify } from '../../server/src/core/notify';
import { list } from '../../server/src/core/read';
import { features } from '../../server/src/features';
import { cloneWorld, takeSnapshot } from '../support/snapshot';
import { newWorld } from '../support/world';

const TRIGGERS = Object.values(features).flatMap(({ triggers = {} }) => Object.entries(triggers));

/** `recordStep(step)` awaits the step, then adds each change in a watched collection to `changes`. */
function createChangeLog(world) {
  const previous = new Map(TRIGGERS.map(([, { collection }]) => [collection, new Map()]));
  const changes = [];
  async function recordStep(step) {
    const result = await step;
    for (const [collection, oldRecords] of previous) {
      const records = await list(world.collection(collection));
      const newRecords = new Map(records.map((record) => [record.id, record]));
      for (const id of new Set([...oldRecords.keys(), ...newRecords.keys()])) {
        const [before, after] = [oldRecords.get(id) ?? null, newRecords.get(id) ?? null];
        if (!isDeepStrictEqual(before, after)) changes.push({ collection, id, before, after });
      }
      previous.set(collection, newRecords);
    }
    world.advance(MINUTE);
    return result;
  }
  return { changes, recordStep };
}

const registerDevice = (world, uid) =>
  world.call(uid, 'notifications', 'registerDevice', { token: 'phone', timeZone: 'UTC' });

/** Changes what each trigger watches at least twice, so that a stale delivery has something to undo. */
async function playScenario(world) {
  const { changes, recordStep } = createChangeLog(world);
  const [act, cancelledAct, event, buyer] = await recordStep(
    Promise.all([addAct(world), addAct(world), addEvent(world), addPerson(world)]),
  );
  const { id: eventId, promoterId, startAt, endAt } = event;
  const callAsPromoter = (...call) => recordStep(world.call(promoterId, ...call));
  await registerDevice(world, buyer.id);

  await callAsPromoter('events', 'invite', { eventId, actId: act.id });
  await recordStep(world.call(act.id, 'events', 'answerInvitation', { eventId, accepts: true }));
  for (const [weekday, stageName] of ['Second Name', 'Third Name'].entries()) {
    const edit = { stageName, gapMinutes: 30 + weekday, editedAt: world.now() };
    await recordStep(world.db.doc(`entertainerProfiles/${act.id}`).update(edit));
    const rules = [{ weekday, startMin: 0, endMin: 1440 }];
    await recordStep(world.db.doc(`schedules/${act.id}`).update({ rules }));
  }

  const plan = { customerId: promoterId, act: cancelledAct, eventId, startAt, endAt };
  const { id: bookingId, totalCents } = await recordStep(
    addBooking(world, { ...plan, state: 'paid' }),
  );
  await callAsPromoter('bookings', 'cancel', { bookingId, shownRefundCents: totalCents });

  for (const priceCents of [3000, 4000]) {
    const tier = { ...event.tiers[0], priceCents };
    const details = { name: tier.name, priceCents, quantity: 1 };
    const input = { eventId, tierId: tier.id, requestKey: randomUUID(), details };
    await callAsPromoter('events', 'saveTier', input);
    const { id: orderId, tickets } = await recordStep(buyTickets(world, buyer.id, tier));
    if (priceCents === 3000) {
      await callAsPromoter('sales', 'refund', { orderId, ticketIds: [tickets[0].id] });
    }
  }
  return changes;
}

const scenario = newWorld();
const allChanges = await playScenario(scenario);

// Contended transactions wait for seconds on the emulator, so these tests wait together.
describe.concurrent.each(TRIGGERS)('%s', (name, trigger) => {
  const changes = allChanges.filter(({ collection }) => collection === trigger.collection);

  /** Delivers the groups in order, and the changes within a group at the same time. */
  async function deliverToClone(groups) {
    const world = await cloneWorld(scenario);
    for (const group of groups) {
      await Promise.all(group.map((change) => productWork.run(name, trigger.run, world, change)));
    }
    const { state } = world.standIns.push;
    state.pushes = state.pushes.map((push) => JSON.stringify(push)).sort();
    return takeSnapshot(world);
  }

  let inOrder;
  const getExpected = () => (inOrder ??= deliverToClone(changes.map((change) => [change])));

  test('has an effect in the scenario', async () => {
    expect(await getExpected()).not.toEqual(await takeSnapshot(scenario));
  });

  test.each([
    ['twice', [...changes, ...changes].map((change) => [change])],
    ['twice at the same time', changes.map((change) => [change, change])],
    ['in reverse order', changes.toReversed().map((change) => [change])],
  ])('gives the same result when delivered %s', async (_description, groups) => {
    expect(await deliverToClone(groups)).toEqual(await getExpected());
  });
});

test('a notification that is written twice under a fixed id is pushed once', async () => {
  const world = newWorld();
  const { id: userId } = await addPerson(world);
  await registerDevice(world, userId);
  const { changes, recordStep } = createChangeLog(world);
  for (let writeCount = 0; writeCount < 2; writeCount++) {
    const batch = world.db.batch();
    notify(world, batch, { id: 'fixed', userId, kind: 'supportReplied', path: '/support' });
    await recordStep(batch.commit());
    await features.notifications.triggers.pushNotification.run(world, changes.at(-1));
  }
  expect(await world.standIns.push.collect('phone')).toHaveLength(1);
});

test('a chat message is pushed again after the recipient has read the previous one', async () => {
  const world = newWorld();
  const [act, customer] = await Promise.all([addAct(world), addPerson(world)]);
  await registerDevice(world, act.id);
  const { conversationId } = await world.call(customer.id, 'chat', 'open', { actId: act.id });
  const { changes, recordStep } = createChangeLog(world);
  for (const body of ['Are you free in June?', 'And in July?']) {
    await recordStep(say(world, customer.id, conversationId, body));
    const change = changes.findLast(({ collection }) => collection === 'notifications');
    await features.notifications.triggers.pushNotification.run(world, change);
    await world.call(act.id, 'chat', 'markRead', { conversationId });
  }
  expect(await world.standIns.push.collect('phone')).toHaveLength(2);
});
