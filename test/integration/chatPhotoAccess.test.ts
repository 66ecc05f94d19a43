import { after, HOUR, supportConversationId } from '@footlight/domain';
import { beforeEach, expect, test } from 'vitest';
import { createPeople } from '../../dev/standIns/media/people';
import { addAct } from '../../dev/world/acts';
import { askSupport, sendPhoto } from '../../dev/world/chats';
import { addPerson, addVerified } from '../../dev/world/people';
import { list } from '../../server/src/core/read';
import { newWorld } from '../support/world';

let world, people, member, admin, conversationId, reportId;

beforeEach(async () => {
  // The media store reads the system clock.
  world = newWorld().at(new Date());
  people = createPeople(world.auth, world.db);
  [member, admin] = await Promise.all([addPerson(world), addVerified(world, 'admin')]);
  const act = await addAct(world);
  ({ conversationId } = await world.call(member.id, 'chat', 'open', { actId: act.id }));
  await sendPhoto(world, act.id, conversationId);
  const [message] = await list(world.collection('conversations/*/messages', conversationId));
  await world.call(member.id, 'support', 'report', {
    targetType: 'message',
    targetId: message.id,
    conversationId,
    reason: 'abuse',
    note: '',
  });
  [{ id: reportId }] = await list(world.collection('reports'));
});

test('a participant can open the photos of a private chat', async () => {
  expect(await people.canReadChat(member.id, conversationId)).toBe(true);
});

test('an admin can open them only after a logged reading of the chat', async () => {
  expect(await people.canReadChat(admin.id, conversationId)).toBe(false);
  await world.call(admin.id, 'support', 'readEvidence', { reportId });
  expect(await people.canReadChat(admin.id, conversationId)).toBe(true);
});

test("one admin's reading grants nothing to another admin", async () => {
  const otherAdmin = await addVerified(world, 'admin');
  await world.call(admin.id, 'support', 'readEvidence', { reportId });
  expect(await people.canReadChat(otherAdmin.id, conversationId)).toBe(false);
});

test('the access expires an hour after the reading', async () => {
  await world.at(after(world.now(), -HOUR)).call(admin.id, 'support', 'readEvidence', { reportId });
  expect(await people.canReadChat(admin.id, conversationId)).toBe(false);
});

test("only admins can open the photos of another person's support chat", async () => {
  const stranger = await addPerson(world);
  await askSupport(world, member.id, 'Help');
  expect(await people.canReadChat(admin.id, supportConversationId(member.id))).toBe(true);
  expect(await people.canReadChat(stranger.id, supportConversationId(member.id))).toBe(false);
});
