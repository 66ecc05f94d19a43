import { expect, test } from 'vitest';
import { storePublic } from '../../dev/seed/art/canvas';
import { drawPortrait } from '../../dev/seed/art/portrait';
import { AUSTIN, BERLIN } from '../../dev/world/cities';
import { addPerson, addVerified } from '../../dev/world/people';
import { find } from '../../server/src/core/read';
import { newWorld } from '../support/world';

const world = newWorld();
const userOf = (uid) => find(world.collection('users').doc(uid));
const signUp = (uid, answers = {}) =>
  world.call(uid, 'account', 'signUp', {
    displayName: ' Robin Ellis ',
    acceptsTerms: true,
    roles: [],
    ...answers,
  });
const newcomer = async (uid, emailVerified = true) =>
  (await world.auth.createUser({ uid, email: `${uid}@example.com`, emailVerified })).uid;

test('sign-up makes an unverified Member with the picked roles and city', async () => {
  await signUp(await newcomer('robin'), {
    roles: ['promoter'],
    area: { cityId: BERLIN.id },
    language: 'de',
    verification: 'verified',
  });
  expect(await userOf('robin')).toMatchObject({
    authId: 'robin',
    displayName: 'Robin Ellis',
    email: 'robin@example.com',
    roles: ['member', 'promoter'],
    city: BERLIN,
    language: 'de',
    verification: 'none',
    termsAcceptedAt: world.now(),
  });
});

test('sign-up refuses admin, unaccepted terms, a bad name and an unknown city, and writes nothing', async () => {
  const uid = await newcomer('hasty');
  for (const answers of [
    { roles: ['admin'] },
    { acceptsTerms: false },
    { displayName: ' ' },
    { displayName: 'x'.repeat(61) },
  ]) {
    await expect(signUp(uid, answers)).rejects.toMatchObject({ reason: 'malformed' });
  }
  await expect(signUp(uid, { area: { cityId: '1' } })).rejects.toMatchObject({
    reason: 'unknownCity',
  });
  expect(await userOf(uid)).toBeNull();
});

test('sign-up needs a living sign-in with a proved address', async () => {
  await expect(signUp(await newcomer('unproved', false))).rejects.toMatchObject({
    reason: 'emailUnconfirmed',
  });
  await expect(signUp('deleted')).rejects.toMatchObject({ reason: 'signedOut' });
});

test('signing up again changes nothing', async () => {
  const user = await addVerified(world, 'entertainer');
  await signUp(user.id);
  expect(await userOf(user.id)).toEqual(user);
});

test('a role is added once, and never admin', async () => {
  const { id } = await addPerson(world);
  for (const role of ['entertainer', 'promoter', 'entertainer'])
    await world.call(id, 'account', 'addRole', { role });
  await expect(world.call(id, 'account', 'addRole', { role: 'admin' })).rejects.toMatchObject({
    reason: 'malformed',
  });
  expect((await userOf(id)).roles).toEqual(['member', 'entertainer', 'promoter']);
});

test('a position names its city, and choosing a city forgets the position', async () => {
  const { id } = await addPerson(world);
  await world.call(id, 'places', 'setArea', { lat: 30.28, lng: -97.73 });
  expect(await userOf(id)).toMatchObject({ city: AUSTIN, lat: 30.28, lng: -97.73 });
  await world.call(id, 'places', 'setArea', { cityId: BERLIN.id });
  expect(await userOf(id)).toMatchObject({ city: BERLIN, lat: null, lng: null });
});

test("a photo must be one's own upload, and the one it replaces is deleted", async () => {
  const [{ id }, other] = await Promise.all([addPerson(world), addPerson(world)]);
  const photo = await drawPortrait('robin');
  const [first, second] = await Promise.all(
    ['a.jpg', 'b.jpg'].map((name) => storePublic(world, id, name, photo)),
  );
  const choose = (key, uid = id) => world.call(uid, 'account', 'setAvatar', { key });
  await expect(choose(first, other.id)).rejects.toMatchObject({ reason: 'notAllowed' });
  await expect(choose(`public/${id}/lost.jpg`)).rejects.toMatchObject({ reason: 'fileMissing' });

  for (const key of [first, second, second]) await choose(key);
  expect([(await userOf(id)).avatarKey, await world.standIns.media.keys()]).toEqual([
    second,
    [second],
  ]);
  await choose(null);
  expect([(await userOf(id)).avatarKey, await world.standIns.media.keys()]).toEqual([null, []]);
});
