import { DAY, MINUTE, supportConversationId } from '@footlight/domain';
import { expect, test } from 'vitest';
import { addAct } from '../../dev/world/acts';
import { askSupport, say, sendPhoto } from '../../dev/world/chats';
import { addEvent } from '../../dev/world/events';
import { addPerson, addVerified } from '../../dev/world/people';
import { buyTickets } from '../../dev/world/tickets';
import { list, load } from '../../server/src/core/read';
import { newWorld } from '../support/world';

async function newDesk() {
  const world = newWorld();
  const [sam, act, ada, ben] = await Promise.all([
    addPerson(world),
    addAct(world),
    addVerified(world, 'admin', { displayName: 'Ada Lind' }),
    addVerified(world, 'admin'),
  ]);
  const report = async (uid, target) => {
    await world.call(uid, 'support', 'report', { reason: 'scam', note: '', ...target });
    return (await list(world.collection('reports').where('targetId', '==', target.targetId)))[0].id;
  };
  const deeds = async () =>
    (await list(world.collection('auditLog'))).map(({ deed }) => deed).sort();
  return { world, sam, act, ada, ben, report, deeds };
}

test('a question is queued unmasked, taken by one agent, answered, closed and reopened', async () => {
  const { world, sam, ada, ben } = await newDesk();
  const conversationId = supportConversationId(sam.id);
  const chat = () => load(world.collection('conversations').doc(conversationId));
  const askedAt = world.now();
  await askSupport(world, sam.id, 'Help');
  world.advance(MINUTE);
  await askSupport(world, sam.id, 'Call 212-555-0142');
  expect(await chat()).toMatchObject({
    supportState: 'waiting',
    agentName: null,
    waitingSince: askedAt,
    lastBody: 'Call 212-555-0142',
  });

  await expect(world.call(sam.id, 'support', 'take', { conversationId })).rejects.toMatchObject({
    reason: 'notAllowed',
  });
  await world.call(ada.id, 'support', 'take', { conversationId });
  await expect(world.call(ben.id, 'support', 'take', { conversationId })).rejects.toMatchObject({
    reason: 'takenBy',
    details: { name: 'Ada' },
  });
  await world.call(ada.id, 'support', 'reply', {
    conversationId,
    key: 'first-reply',
    body: 'On it',
  });
  expect(await chat()).toMatchObject({
    supportState: 'answered',
    waitingSince: null,
    unreadBy: [sam.id],
  });
  await world.call(ada.id, 'support', 'close', { conversationId });
  await askSupport(world, sam.id, 'One more thing');
  expect(await chat()).toMatchObject({ supportState: 'waiting', agentName: null });
});

test('a private chat is read only through an open report, and the reading is logged', async () => {
  const { world, sam, act, ada, ben, report, deeds } = await newDesk();
  const { conversationId } = await world.call(sam.id, 'chat', 'open', { actId: act.id });
  const messages = () =>
    list(world.collection('conversations/*/messages', conversationId).orderBy('sentAt'));
  await say(world, act.id, conversationId, 'Pay me cash');
  const target = { targetType: 'message', targetId: (await messages())[0].id, conversationId };
  await expect(report(ben.id, target)).rejects.toMatchObject({ reason: 'notFound' });
  const reportId = await report(sam.id, target);
  world.advance(MINUTE);
  await say(world, sam.id, conversationId, 'Written after the report');

  expect(
    (await world.call(ada.id, 'support', 'readEvidence', { reportId })).messages,
  ).toMatchObject([{ body: 'Pay me cash' }]);
  await world.call(ada.id, 'support', 'decideReport', { reportId, outcome: 'removed' });
  expect((await messages())[0]).toMatchObject({ body: '', wasRemoved: true });
  await expect(
    world.call(ben.id, 'support', 'decideReport', { reportId, outcome: 'kept' }),
  ).rejects.toMatchObject({ reason: 'alreadyRemoved' });
  await expect(world.call(ada.id, 'support', 'readEvidence', { reportId })).rejects.toMatchObject({
    reason: 'notAllowed',
  });
  expect(await deeds()).toEqual(['readChat', 'removed']);
});

test('an upheld report pauses a profile or cancels an event, but never by its own reporter', async () => {
  const { world, act, ada, ben, report } = await newDesk();
  const event = await addEvent(world, {});
  for (const [targetType, targetId] of [
    ['profile', act.id],
    ['event', event.id],
  ]) {
    const decision = {
      reportId: await report(ben.id, { targetType, targetId }),
      outcome: 'removed',
    };
    await expect(world.call(ben.id, 'support', 'decideReport', decision)).rejects.toMatchObject({
      reason: 'ownCase',
    });
    await world.call(ada.id, 'support', 'decideReport', decision);
  }
  expect((await load(world.collection('entertainerProfiles').doc(act.id))).listed).toBe(false);
  expect((await load(world.collection('events').doc(event.id))).status).toBe('cancelled');
});

test('an answered chat cannot be taken back into the waiting queue', async () => {
  const { world, sam, ada, ben } = await newDesk();
  const conversationId = supportConversationId(sam.id);
  await askSupport(world, sam.id, 'Help');
  await world.call(ada.id, 'support', 'reply', {
    conversationId,
    key: 'first-reply',
    body: 'Done',
  });
  await expect(world.call(ben.id, 'support', 'take', { conversationId })).rejects.toMatchObject({
    reason: 'alreadyHandled',
  });
});

test('removing a message deletes its photo', async () => {
  const { world, sam, act, ada, report } = await newDesk();
  const { conversationId } = await world.call(sam.id, 'chat', 'open', { actId: act.id });
  const imageKey = await sendPhoto(world, act.id, conversationId);
  const [message] = await list(world.collection('conversations/*/messages', conversationId));
  const reportId = await report(sam.id, {
    targetType: 'message',
    targetId: message.id,
    conversationId,
  });
  await world.call(ada.id, 'support', 'decideReport', { reportId, outcome: 'removed' });
  expect(await world.standIns.media.wasDeleted(imageKey)).toBe(true);
});

test('repeating a report after its decision reopens it', async () => {
  const { world, sam, act, ada, report } = await newDesk();
  const target = { targetType: 'profile', targetId: act.id };
  const reportId = await report(sam.id, target);
  await world.call(ada.id, 'support', 'decideReport', { reportId, outcome: 'kept' });
  await report(sam.id, target);
  expect(await load(world.collection('reports').doc(reportId))).toMatchObject({
    status: 'open',
    outcome: null,
  });
});

test('the sweep deletes closed reports after a year, and keeps open ones', async () => {
  const { world, sam, act, ada, ben, report } = await newDesk();
  const target = { targetType: 'profile', targetId: act.id };
  const reportId = await report(sam.id, target);
  await world.call(ada.id, 'support', 'decideReport', { reportId, outcome: 'kept' });
  await report(ben.id, target);
  world.advance(366 * DAY);
  await world.sweep();
  expect(await list(world.collection('reports'))).toMatchObject([{ reporterId: ben.id }]);
});

test("looking up an order's link also finds its buyer", async () => {
  const { world, sam, ada } = await newDesk();
  const order = await buyTickets(world, sam.id, (await addEvent(world)).tiers[0]);
  const text = `https://footlight.test/orders/${order.id}?returned=yes`;
  expect(await world.call(ada.id, 'support', 'lookUp', { text })).toMatchObject({
    user: { id: sam.id },
    orders: [{ id: order.id }],
  });
});

test('only admins look up an email, however it is typed, and it is logged', async () => {
  const { world, sam, ada, deeds } = await newDesk();
  const text = ` ${sam.email.toUpperCase()} `;
  await expect(world.call(sam.id, 'support', 'lookUp', { text })).rejects.toMatchObject({
    reason: 'notAllowed',
  });
  expect((await world.call(ada.id, 'support', 'lookUp', { text })).user).toMatchObject({
    id: sam.id,
    email: sam.email,
  });
  expect(await deeds()).toEqual(['lookedUp']);
});
