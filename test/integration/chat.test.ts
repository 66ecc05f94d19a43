import { MAX_BLOCKED, MINUTE } from '@footlight/domain';
import { describe, expect, test } from 'vitest';
import { addAct } from '../../dev/world/acts';
import { addBooking } from '../../dev/world/bookings';
import { say, sendPhoto } from '../../dev/world/chats';
import { addPerson } from '../../dev/world/people';
import { addFile } from '../../dev/world/verifications';
import { list, load } from '../../server/src/core/read';
import { tracesOf } from '../support/traces';
import { newWorld } from '../support/world';

async function newChat() {
  const world = newWorld();
  const [sam, act] = await Promise.all([addPerson(world), addAct(world)]);
  const { conversationId: id } = await world.call(sam.id, 'chat', 'open', { actId: act.id });
  const bodies = async () =>
    (await list(world.collection('conversations/*/messages', id).orderBy('sentAt'))).map(
      ({ body }) => body,
    );
  return {
    world,
    sam,
    act,
    id,
    bodies,
    conversation: () => load(world.collection('conversations').doc(id)),
  };
}

test('masks before storing until the pair has a paid booking', async () => {
  const { world, sam, act, id, bodies, conversation } = await newChat();
  await say(world, sam.id, id, '212-555-0142 or act@example.com');
  expect((await conversation()).lastBody).toBe('••• or •••');
  world.advance(MINUTE);
  const booking = await addBooking(world, {
    customerId: sam.id,
    act,
    startAt: new Date('2027-06-12T22:00Z'),
    endAt: new Date('2027-06-13T01:30Z'),
    state: 'paid',
  });
  await say(world, act.id, id, '212-555-0142');
  expect(await bodies()).toEqual(['••• or •••', '212-555-0142']);
  expect((await conversation()).bookingId).toBe(booking.id);
  expect(await world.call(act.id, 'chat', 'open', { bookingId: booking.id })).toEqual({
    conversationId: id,
  });
});

test('opens only with a listed act or through a booking', async () => {
  const { world, sam, act, id } = await newChat();
  const stranger = await addPerson(world);
  await expect(world.call(act.id, 'chat', 'open', { actId: sam.id })).rejects.toMatchObject({
    reason: 'notFound',
  });
  await expect(world.call(act.id, 'chat', 'open', { actId: act.id })).rejects.toMatchObject({
    reason: 'yourself',
  });
  await expect(say(world, stranger.id, id, 'Hi')).rejects.toMatchObject({ reason: 'notFound' });
  await expect(
    world.call(stranger.id, 'chat', 'setBlocked', { userId: sam.id, isBlocked: true }),
  ).rejects.toMatchObject({ reason: 'notFound' });
});

test('a repeated message is stored once, and unread messages make one notification', async () => {
  const { world, sam, act, id, bodies, conversation } = await newChat();
  const message = { conversationId: id, body: 'Hi', key: 'same-key-twice' };
  await world.call(sam.id, 'chat', 'send', message);
  await world.call(sam.id, 'chat', 'send', message);
  await say(world, sam.id, id, 'Still there?');
  expect(await bodies()).toHaveLength(2);
  expect(await conversation()).toMatchObject({ unread: { [act.id]: 2 }, unreadBy: [act.id] });
  await world.call(act.id, 'chat', 'markRead', { conversationId: id });
  expect(await conversation()).toMatchObject({ unread: { [act.id]: 0 }, unreadBy: [] });
  expect(await list(world.collection('notifications'))).toMatchObject([
    { userId: act.id, kind: 'newMessage', readAt: world.now() },
  ]);
});

test('a message after the chat was read renews its one notification', async () => {
  const { world, sam, act, id } = await newChat();
  await say(world, sam.id, id, 'Hi');
  await world.call(act.id, 'chat', 'markRead', { conversationId: id });
  world.advance(MINUTE);
  await say(world, sam.id, id, 'One more thing');
  expect(await list(world.collection('notifications'))).toMatchObject([
    { userId: act.id, readAt: null, createdAt: world.now() },
  ]);
});

test('refuses an empty message, a long one and another person’s photo', async () => {
  const { world, sam, act, id } = await newChat();
  await expect(say(world, sam.id, id, '  \n')).rejects.toMatchObject({ reason: 'emptyMessage' });
  await expect(say(world, sam.id, id, 'a'.repeat(2001))).rejects.toMatchObject({
    reason: 'longMessage',
    details: { max: 2000 },
  });
  const photo = {
    conversationId: id,
    body: '',
    key: 'with-a-photo',
    imageKey: `chat/${act.id}/${id}/a.jpg`,
  };
  await expect(world.call(sam.id, 'chat', 'send', photo)).rejects.toMatchObject({
    reason: 'notAllowed',
  });
});

test('blocking hides the conversation and stops messages both ways, until unblocked', async () => {
  const { world, sam, act, id, conversation } = await newChat();
  await say(world, sam.id, id, 'Hi');
  await world.call(act.id, 'chat', 'setBlocked', { userId: sam.id, isBlocked: true });
  expect(await conversation()).toMatchObject({ listedFor: [sam.id], unreadBy: [] });
  expect(await world.call(act.id, 'chat', 'blockedPeople', {})).toMatchObject([
    { name: 'Sam Carter' },
  ]);
  await expect(say(world, sam.id, id, 'Hi')).rejects.toMatchObject({ reason: 'notDelivered' });
  await expect(say(world, act.id, id, 'Hi')).rejects.toMatchObject({ reason: 'blockedByYou' });
  await world.call(act.id, 'chat', 'setBlocked', { userId: sam.id, isBlocked: false });
  expect(await conversation()).toMatchObject({ listedFor: [sam.id, act.id], unreadBy: [act.id] });
});

test('a conversation follows a replaced avatar', async () => {
  const { world, sam, id, conversation } = await newChat();
  await world.call(sam.id, 'account', 'setAvatar', { key: await addFile(world, sam.id, 'public') });
  await say(world, sam.id, id, 'Hi');
  const key = await addFile(world, sam.id, 'public');
  await world.call(sam.id, 'account', 'setAvatar', { key });
  expect((await conversation()).people[sam.id].pictureKey).toBe(key);
});

test('the block list holds at most MAX_BLOCKED people', async () => {
  const { world, sam, act } = await newChat();
  const blockedUserIds = Array.from({ length: MAX_BLOCKED }, (_, index) => `user-${index}`);
  await world.collection('users').doc(sam.id).update({ blockedUserIds });
  await expect(
    world.call(sam.id, 'chat', 'setBlocked', { userId: act.id, isBlocked: true }),
  ).rejects.toMatchObject({ reason: 'tooManyBlocked', details: { max: 500 } });
});

describe('after one participant deletes their account', () => {
  async function createChatWithDeletedAccount() {
    const chat = await newChat();
    const { world, sam, act, id } = chat;
    const keptImageKey = await sendPhoto(world, act.id, id, 'Hello Sam Carter, this is my rig');
    world.advance(MINUTE);
    await sendPhoto(world, sam.id, id, 'And this is my garden');
    await world.call(sam.id, 'account', 'delete', {});
    return { ...chat, keptImageKey };
  }

  test('the other keeps their own messages and photos, without the name', async () => {
    const { world, bodies, keptImageKey } = await createChatWithDeletedAccount();
    expect(await bodies()).toEqual(['Hello •••, this is my rig']);
    expect(await world.standIns.media.keys()).toEqual([keptImageKey]);
  });

  test('the inbox entry holds nothing of the deleted account', async () => {
    const { world, sam, act, conversation } = await createChatWithDeletedAccount();
    expect(await conversation()).toMatchObject({
      listedFor: [act.id],
      lastBody: 'Hello •••, this is my rig',
      unreadBy: [],
    });
    expect(await tracesOf(world, [sam.id, 'Sam Carter', 'garden'])).toEqual([]);
  });

  test('no message can be sent', async () => {
    const { world, act, id } = await createChatWithDeletedAccount();
    await expect(say(world, act.id, id, 'Hello?')).rejects.toMatchObject({
      reason: 'notDelivered',
    });
  });

  test('the conversation is deleted with the second account', async () => {
    const { world, act, id } = await createChatWithDeletedAccount();
    await world.call(act.id, 'account', 'delete', {});
    expect(await tracesOf(world, [id])).toEqual([]);
  });

  test('the account is removed from block lists', async () => {
    const { world, sam, act } = await newChat();
    await world.call(act.id, 'chat', 'setBlocked', { userId: sam.id, isBlocked: true });
    await world.call(sam.id, 'account', 'delete', {});
    expect(await world.call(act.id, 'chat', 'blockedPeople', {})).toEqual([]);
  });
});
