import { MINUTE } from '@footlight/domain';
import { expect, test } from 'vitest';
import { addAct } from '../../dev/world/acts';
import { addBooking } from '../../dev/world/bookings';
import { say } from '../../dev/world/chats';
import { addPerson } from '../../dev/world/people';
import { list, load } from '../../server/src/core/read';
import { departure } from '../../server/src/features/chat/departure';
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

test('refuses an empty message, a long one, a photo from elsewhere and a flood', async () => {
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
  for (let sent = 0; sent < 30; sent++) await say(world, sam.id, id, 'Hi');
  await expect(say(world, sam.id, id, 'Hi')).rejects.toMatchObject({ reason: 'flood' });
  world.advance(MINUTE);
  await expect(say(world, sam.id, id, 'Hi')).resolves.toBeUndefined();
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

test('a departure removes the conversation and its notifications', async () => {
  const { world, sam, id, bodies } = await newChat();
  await say(world, sam.id, id, 'Hi, this is Sam Carter');
  await departure.erase(world, sam.id);
  expect(await bodies()).toEqual([]);
  expect(await list(world.collection('conversations'))).toEqual([]);
  expect(await list(world.collection('notifications'))).toEqual([]);
});
