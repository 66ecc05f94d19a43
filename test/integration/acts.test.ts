import { after, DAY } from '@footlight/domain';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { addAct } from '../../dev/world/acts';
import { BERLIN, NEW_YORK } from '../../dev/world/cities';
import { addPerson, addVerified } from '../../dev/world/people';
import { addFile, addSubmission } from '../../dev/world/verifications';
import { find, list } from '../../server/src/core/read';
import { departure } from '../../server/src/features/acts/departure';
import { dropPastBlocks } from '../../server/src/features/acts/dropPastBlocks';
import { followActEdit } from '../../server/src/features/acts/followActEdit';
import { unpublishAct } from '../../server/src/features/acts/unpublishAct';
import { movieHeaders } from '../support/movie';
import { newWorld } from '../support/world';

const DETAILS = {
  stageName: 'Low Tide',
  categories: ['dj'],
  bio: '',
  travelRadiusKm: 50,
  gapMinutes: 0,
  cityId: NEW_YORK.id,
};

function studioOf(world, id) {
  const ref = world.collection('entertainerProfiles').doc(id);
  const call = (action, input = {}) => world.call(id, 'acts', action, input);
  return {
    world,
    id,
    call,
    profile: () => find(ref),
    schedule: () => find(world.collection('schedules').doc(id)),
    put: (name, suffix, record) =>
      world
        .collection(name)
        .doc(`${id}_${suffix}`)
        .set({ entertainerId: id, ...record }),
    add: async (content, ending, more) =>
      call('addMedia', {
        requestKey: randomUUID(),
        key: await addFile(world, id, 'public', content, ending),
        ...more,
      }),
    /** As the app edits: with a stamp, whose trigger is then delivered twice. */
    async edit(changes) {
      const before = await find(ref);
      await ref.update({ ...changes, editedAt: after(before.editedAt, 1) });
      const change = { id, before, after: await find(ref) };
      await followActEdit(world, change);
      await followActEdit(world, change);
    },
  };
}

async function listedAct() {
  const world = newWorld();
  return studioOf(world, (await addAct(world)).id);
}

test('an act is listed only while it is both published and verified', async () => {
  const world = newWorld({ currency: 'JPY' });
  const { id } = await addPerson(world, {
    roles: ['member', 'entertainer'],
    lat: 40.7712,
    lng: -73.9634,
  });
  const { call, profile, put } = studioOf(world, id);
  await call('create', DETAILS);
  await call('create', { ...DETAILS, stageName: 'Sent again' });
  expect(await profile()).toMatchObject({
    stageName: 'Low Tide',
    centsPerUnit: 1,
    position: { lat: 40.78, lng: -73.9737 },
  });
  await expect(call('publish')).rejects.toMatchObject({ reason: 'needsService' });

  await put('services', 0, { rateType: 'flat', rateCents: 10000, active: true });
  await call('publish');
  expect(await profile()).toMatchObject({ published: true, listed: false });
  expect(await list(world.collection('reports'))).toMatchObject([
    { targetId: id, reason: 'firstPublication' },
  ]);

  await world.call((await addVerified(world, 'admin')).id, 'verification', 'approve', {
    submissionId: await addSubmission(world, id),
  });
  expect(await profile()).toMatchObject({ listed: true, verifiedAt: world.now() });
  await call('pause');
  expect(await profile()).toMatchObject({ published: false, listed: false });
});

test('a profile needs the role and details within the limits', async () => {
  const world = newWorld();
  const [member, act] = await Promise.all([addPerson(world), addVerified(world, 'entertainer')]);
  await expect(world.call(member.id, 'acts', 'create', DETAILS)).rejects.toMatchObject({
    reason: 'notAllowed',
  });
  await expect(
    world.call(act.id, 'acts', 'create', { ...DETAILS, bio: 'x'.repeat(1001) }),
  ).rejects.toMatchObject({ reason: 'malformed', details: { field: 'bio' } });
  await expect(world.call(act.id, 'acts', 'publish', {})).rejects.toMatchObject({
    reason: 'notFound',
  });
});

test('edits reach the starting rate and the schedule, which keeps its gigs and gives no reasons', async () => {
  const { world, id, call, put, edit, profile, schedule } = await listedAct();
  const busy = [{ startAt: after(world.now(), DAY), endAt: after(world.now(), 2 * DAY) }];
  await world.collection('schedules').doc(id).update({ busy });
  await put('services', 1, { rateType: 'flat', rateCents: 5000, active: true });
  await put('services', 2, { rateType: 'hourly', rateCents: 100, active: false });
  await put('availabilityRules', 5, { weekday: 5, startMin: 1320, endMin: 1680 });
  for (const date of ['2027-04-20', '2027-06-12'])
    await put('blockedDates', date, { date, reason: 'Dentist' });
  await edit({ gapMinutes: 60 });
  await call('move', { cityId: BERLIN.id });

  expect((await profile()).startingRate).toEqual({ rateType: 'flat', rateCents: 5000 });
  expect(await schedule()).toEqual({
    id,
    busy,
    gapMinutes: 60,
    timeZone: 'Europe/Berlin',
    blockedDates: ['2027-06-12'],
    rules: expect.arrayContaining([{ weekday: 5, startMin: 1320, endMin: 1680 }]),
  });
  await dropPastBlocks(world);
  expect(await list(world.collection('blockedDates'))).toMatchObject([{ date: '2027-06-12' }]);
});

test('support sees a new stage name, even one taken while paused, and a return after a takedown', async () => {
  const { world, id, call, edit, profile } = await listedAct();
  const queue = () => list(world.collection('reports'));
  await edit({ bio: 'New words' });
  await call('pause');
  await edit({ stageName: 'Quiet Change' });
  expect(await queue()).toEqual([]);
  await call('publish');
  expect(await queue()).toMatchObject([{ reason: 'newStageName', excerpt: 'Quiet Change' }]);
  await edit({ stageName: 'Open Change' });
  expect(await queue()).toMatchObject([{ excerpt: 'Open Change' }]);

  await unpublishAct(world, id);
  expect((await profile()).listed).toBe(false);
  await call('publish');
  expect(await queue()).toMatchObject([{ reason: 'firstPublication', status: 'open' }]);
});

test('the cover is the first photo, through reordering and deleting', async () => {
  const { world, id, call, add, edit, profile } = await listedAct();
  const item = ({ mediaId }) => find(world.collection('media').doc(mediaId));
  await add(movieHeaders(60), 'mp4');
  const first = await item(await add());
  const second = await item(
    await add(undefined, 'jpg', { thumbKey: await addFile(world, id, 'public') }),
  );
  expect((await profile()).coverKey).toBe(first.key);

  await world.collection('media').doc(first.id).update({ order: 9 });
  await edit();
  expect(await profile()).toMatchObject({ coverKey: second.key, thumbKey: second.thumbKey });

  await expect(
    world.call((await addAct(world)).id, 'acts', 'removeMedia', { mediaId: second.id }),
  ).rejects.toMatchObject({ reason: 'notFound' });
  await call('removeMedia', { mediaId: second.id });
  expect((await profile()).coverKey).toBe(first.key);
  expect(await world.standIns.media.keys()).toHaveLength(2);
});

test('the server refuses bad media with the limit named', async () => {
  const { world, id, add } = await listedAct();
  const others = await addFile(world, 'someone', 'public');
  for (const [args, refusal] of [
    [[movieHeaders(61), 'mp4'], { reason: 'videoTooLong', details: { seconds: 60 } }],
    [[movieHeaders(0), 'mp4'], { reason: 'videoUnreadable' }],
    [[Buffer.alloc(10 * 2 ** 20 + 1)], { reason: 'fileTooLarge', details: { megabytes: 10 } }],
    [[movieHeaders(600), 'jpg'], { reason: 'fileUnsupported' }],
    [[undefined, 'jpg', { key: `public/${id}/cut-off.jpg` }], { reason: 'fileMissing' }],
    [[undefined, 'jpg', { key: others }], { reason: 'notAllowed' }],
    [[undefined, 'jpg', { thumbKey: others }], { reason: 'notAllowed' }],
  ])
    await expect(add(...args)).rejects.toMatchObject(refusal);
  expect(await list(world.collection('media'))).toEqual([]);
});

test('two uploads at once never make a 31st item, and a repeat is the same item', async () => {
  const { world, id, put, add } = await listedAct();
  await Promise.all(
    Array.from({ length: 28 }, (_, order) =>
      put('media', order, {
        ownerId: id,
        kind: 'photo',
        key: `public/${id}/${order}.jpg`,
        thumbKey: null,
        order,
      }),
    ),
  );
  const repeat = () => add(undefined, 'jpg', { requestKey: 'the-same-key' });
  expect(await repeat()).toEqual(await repeat());
  const results = await Promise.allSettled([add(), add()]);
  expect(results.flatMap(({ reason }) => reason ?? [])).toMatchObject([
    { reason: 'galleryFull', details: { limit: 30 } },
  ]);
  expect(await list(world.collection('media'))).toHaveLength(30);
});

test('leaving removes every record of the act', async () => {
  const { world, id, add, put } = await listedAct();
  await add();
  await put('blockedDates', '2027-06-12', { date: '2027-06-12', reason: 'Dentist' });
  await departure.erase(world, id);
  await departure.erase(world, id);
  expect((await world.db.listCollections()).map((collection) => collection.id)).toEqual(['users']);
});
