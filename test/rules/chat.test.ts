import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { supportConversationId } from '@footlight/domain';
import { test } from 'vitest';
import { addAct } from '../../dev/world/acts';
import { askSupport, say } from '../../dev/world/chats';
import { addPerson, addVerified } from '../../dev/world/people';
import { newRulesWorld } from '../support/rules';

const { world, as } = await newRulesWorld();
const [sam, act, stranger, admin] = await Promise.all([
  addPerson(world),
  addAct(world),
  addPerson(world),
  addVerified(world, 'admin'),
]);
const { conversationId: chat } = await world.call(sam.id, 'chat', 'open', { actId: act.id });
await say(world, sam.id, chat, 'Hi');
await askSupport(world, sam.id, 'Help');
const messages = (uid, id) => as(uid).collection(`conversations/${id}/messages`);

test('a private chat is read by its two people alone', async () => {
  for (const uid of [sam.id, act.id]) await assertSucceeds(messages(uid, chat).get());
  for (const uid of [null, stranger.id, admin.id]) await assertFails(messages(uid, chat).get());
  const inbox = (uid) =>
    as(uid).collection('conversations').where('listedFor', 'array-contains', sam.id).get();
  await assertSucceeds(inbox(sam.id));
  await assertFails(inbox(admin.id));
});

test('a support chat is read by its asker and by admins', async () => {
  const id = supportConversationId(sam.id);
  for (const uid of [sam.id, admin.id]) await assertSucceeds(messages(uid, id).get());
  await assertFails(messages(stranger.id, id).get());
  await assertFails(as(sam.id).collection('conversations').where('kind', '==', 'support').get());
});

test('nobody writes a message, a conversation or a report directly', async () => {
  await assertFails(messages(sam.id, chat).add({ authorId: sam.id, body: '212-555-0142' }));
  await assertFails(as(sam.id).doc(`conversations/${chat}`).update({ lastBody: 'x' }));
  await assertFails(as(admin.id).collection('reports').add({ status: 'open' }));
  await assertFails(as(sam.id).collection('reports').get());
});
