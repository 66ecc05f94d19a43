import { DAY } from '@footlight/domain';
import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test, vi } from 'vitest';
import { addPerson } from '../../dev/world/people';
import { notify } from '../../server/src/core/notify';
import { find } from '../../server/src/core/read';
import { pushNotification } from '../../server/src/features/notifications/pushNotification';
import { deleteOldNotifications } from '../../server/src/features/notifications/deleteOldNotifications';
import { newWorld } from '../support/world';

let world;
beforeEach(() => void (world = newWorld()));

const register = (uid, token, timeZone = 'Europe/Berlin') =>
  world.call(uid, 'notifications', 'registerDevice', { token, timeZone });
const stored = (id) => find(world.collection('notifications').doc(id));
const deliver = (after) => pushNotification(world, { id: after.id, before: null, after });
const pushedTokens = () => world.standIns.push.state.pushes.map(({ token }) => token);

async function tell(userId) {
  const [batch, id] = [world.db.batch(), randomUUID()];
  notify(world, batch, {
    id,
    userId,
    kind: 'newMessage',
    path: '/chats/c1',
    details: { name: 'Nova' },
  });
  await batch.commit();
  return stored(id);
}

test("a push is in the person's language, and goes once though the trigger fires twice", async () => {
  const { id } = await addPerson(world, { language: 'de' });
  await register(id, 'phone');
  const notification = await tell(id);
  await deliver(notification);
  await deliver(notification);
  expect(await world.standIns.push.collect('phone')).toEqual([
    {
      token: 'phone',
      title: 'Neue Nachricht',
      body: 'Nova hat dir geschrieben.',
      path: '/chats/c1',
    },
  ]);
});

test.each([
  ['2027-06-12T18:00:00Z', false],
  ['2028-06-10T18:00:00Z', true],
])('a push in 2027 about %s includes the year: %s', async (instant, expected) => {
  const { id } = await addPerson(world);
  await register(id, 'phone');
  const details = { stageName: 'Nova', startAt: new Date(instant) };
  await deliver({ ...(await tell(id)), kind: 'bookingDeclined', details });
  const [{ body }] = await world.standIns.push.collect('phone');
  expect(body.includes(instant.slice(0, 4))).toBe(expected);
});

test('a notification that was read before its trigger ran is not pushed', async () => {
  const { id } = await addPerson(world);
  await register(id, 'phone');
  const notification = await tell(id);
  await world.call(id, 'notifications', 'markAllRead', {});
  await deliver(notification);
  expect(pushedTokens()).toEqual([]);
});

test('a muted topic is listed but not pushed', async () => {
  const { id } = await addPerson(world, { mutedTopics: ['messages'] });
  await register(id, 'phone');
  const notification = await tell(id);
  await deliver(notification);
  expect([pushedTokens(), await stored(notification.id)]).toEqual([[], notification]);
});

test('a failed push fails nothing, and the other device still gets its own', async () => {
  const { id } = await addPerson(world);
  await Promise.all([register(id, 'phone'), register(id, 'tablet')]);
  vi.spyOn(world.standIns.push, 'send').mockRejectedValueOnce(new Error('Push is down'));
  await deliver(await tell(id));
  expect(pushedTokens()).toHaveLength(1);
});

test("a device gets only its current person's pushes", async () => {
  const [last, next] = await Promise.all([addPerson(world), addPerson(world)]);
  const forget = (registration) => world.call(null, 'notifications', 'forgetDevice', registration);
  const stale = await register(last.id, 'shared');
  const current = await register(next.id, 'shared');
  await deliver(await tell(last.id));
  expect(pushedTokens()).toEqual([]);

  await forget(stale);
  await deliver(await tell(next.id));
  expect(await world.standIns.push.collect('shared')).toHaveLength(1);

  await forget(current);
  await deliver(await tell(next.id));
  expect(pushedTokens()).toEqual([]);
});

test('an eleventh device replaces the oldest, and an unknown zone is refused', async () => {
  const { id } = await addPerson(world);
  for (let device = 0; device <= 10; device++) {
    await register(id, `device-${device}`);
    world.advance(1000);
  }
  const kept = (await world.collection('pushDevices').limit(20).get()).docs.map(
    (doc) => doc.data().token,
  );
  expect(kept).toHaveLength(10);
  expect(kept).not.toContain('device-0');
  await expect(register(id, 'phone', 'Mars/Olympus')).rejects.toMatchObject({
    reason: 'malformed',
  });
});

test("marking all as read goes past one page, and leaves other people's alone", async () => {
  const own = await Promise.all(Array.from({ length: 101 }, () => tell('reader')));
  const others = await tell('other');
  await world.call('reader', 'notifications', 'markAllRead', {});
  const all = await Promise.all([...own, others].map(({ id }) => stored(id)));
  expect(all.filter(({ readAt }) => readAt === null)).toEqual([others]);
});

test('notifications are kept for 90 days', async () => {
  const old = await tell('reader');
  world.advance(2 * DAY);
  const recent = await tell('reader');
  world.advance(89 * DAY);
  await deleteOldNotifications(world);
  expect([await stored(old.id), await stored(recent.id)]).toEqual([null, recent]);
});
