import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { ACT_CATEGORIES, ACT_LIMITS as MOST, dayIn, shiftDay } from '@footlight/domain';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
  writeBatch,
} from 'firebase/firestore';
import { describe, expect, test } from 'vitest';
import { addAct } from '../../dev/world/acts';
import { addPerson, addVerified } from '../../dev/world/people';
import { addSubmission } from '../../dev/world/verifications';
import { newRulesWorld } from '../support/rules';

const { world, as } = await newRulesWorld();
await Promise.all([
  addAct(world, { id: 'act' }),
  addAct(world, { id: 'rival' }),
  addAct(world, { id: 'hidden', listed: false }),
  addPerson(world, { id: 'member' }),
  addVerified(world, 'admin', { id: 'admin' }),
  world
    .collection('media')
    .doc('photo')
    .set({ ownerId: 'act', kind: 'photo', key: 'public/act/a.jpg', thumbKey: null, order: 0 }),
]);
const submissionId = await addSubmission(world, 'member');

const isAllowed = (work) =>
  work.then(
    () => true,
    (error) => (error.code === 'permission-denied' ? false : Promise.reject(error)),
  );
const inDays = (days) => shiftDay(dayIn(new Date(), 'UTC'), days);
const text = (length) => 'x'.repeat(length);
const SERVICE = {
  entertainerId: 'act',
  title: 'Set',
  description: '',
  rateType: 'hourly',
  rateCents: 100,
  minHours: null,
  active: true,
};
const RULE = { entertainerId: 'act', weekday: 5, startMin: 1320, endMin: 1680 };
const block = (date, reason = null) => [
  `blockedDates/act_${date}`,
  { entertainerId: 'act', date, reason },
];

/** Writes as the app does: in one batch with a stamp on the writer's profile. Null deletes. */
function edit(writes, details = {}, uid = 'act') {
  const db = as(uid);
  const batch = writeBatch(db);
  for (const [path, data] of writes) {
    if (data) batch.set(doc(db, path), data, { merge: true });
    else batch.delete(doc(db, path));
  }
  return batch
    .update(doc(db, 'entertainerProfiles', uid), { ...details, editedAt: serverTimestamp() })
    .commit();
}

describe('a profile', () => {
  test.each([
    ['stageName', text(MOST.stageName), text(MOST.stageName + 1)],
    ['stageName', 'A', '  '],
    ['bio', 'ü'.repeat(MOST.bio), text(MOST.bio + 1)],
    [
      'categories',
      ACT_CATEGORIES.slice(-MOST.categories),
      ACT_CATEGORIES.slice(-MOST.categories - 1),
    ],
    ['categories', ['dj'], ['juggler']],
    ['travelRadiusKm', MOST.travelRadiusKm, MOST.travelRadiusKm + 1],
    ['gapMinutes', MOST.gapMinutes, MOST.gapMinutes + 1],
  ])('holds %s to its limit', async (field, good, bad) => {
    await assertSucceeds(edit([], { [field]: good }));
    await assertFails(edit([], { [field]: bad }));
  });

  test('has no other field that its owner can write, ratings and listing among them', async () => {
    const own = ['stageName', 'bio', 'categories', 'travelRadiusKm', 'gapMinutes', 'editedAt'];
    const fields = Object.keys(
      (await getDoc(doc(as('act'), 'entertainerProfiles/act'))).data(),
    ).filter((field) => !own.includes(field));
    expect(fields).toEqual(
      expect.arrayContaining(['ratingAvg', 'listed', 'verifiedAt', 'published']),
    );
    for (const field of fields) await assertFails(edit([], { [field]: 5 }));
    await assertFails(edit([], { listed: true }, 'hidden'));
  });

  test('is never created, deleted or written by someone else', async () => {
    await assertFails(
      setDoc(doc(as('member'), 'entertainerProfiles/member'), { stageName: 'Me', listed: true }),
    );
    await assertFails(deleteDoc(doc(as('act'), 'entertainerProfiles/act')));
    for (const uid of ['rival', 'admin', null])
      await assertFails(
        updateDoc(doc(as(uid), 'entertainerProfiles/act'), {
          bio: '',
          editedAt: serverTimestamp(),
        }),
      );
  });

  test.each([
    ['member', 'act', true],
    [null, 'act', false],
    ['member', 'hidden', false],
    ['hidden', 'hidden', true],
    ['admin', 'hidden', true],
  ])('%s reading all of %s: %s', async (uid, id, expected) => {
    const db = as(uid);
    const owned = (name, field = 'entertainerId') =>
      getDocs(query(collection(db, name), where(field, '==', id)));
    const reads = [
      getDoc(doc(db, 'entertainerProfiles', id)),
      getDoc(doc(db, 'schedules', id)),
      owned('services'),
      owned('availabilityRules'),
      owned('media', 'ownerId'),
    ];
    expect(await Promise.all(reads.map(isAllowed))).toEqual(reads.map(() => expected));
  });
});

describe("an act's records", () => {
  test.each([
    [
      `services/act_${MOST.services - 1}`,
      {
        ...SERVICE,
        rateCents: MOST.rateUnits * 100,
        minHours: 1.5,
        title: text(MOST.serviceTitle),
        description: text(MOST.serviceDescription),
      },
    ],
    [`availabilityRules/act_${MOST.weeklyWindows - 1}`, RULE],
    block(inDays(MOST.blockedDaysAhead), text(MOST.blockedReason)),
  ])('%s is written and deleted by its owner alone, with the stamp', async (path, data) => {
    await assertFails(setDoc(doc(as('act'), path), data));
    await assertSucceeds(edit([[path, data]]));
    for (const attempt of [data, { ...data, entertainerId: 'rival' }, null])
      await assertFails(edit([[path, attempt]], {}, 'rival'));
    await assertFails(edit([[path, { entertainerId: 'rival' }]]));
    await assertFails(edit([[path, { extra: 1 }]]));
    await assertSucceeds(edit([[path, null]]));
  });

  test.each([
    ['services/act_1', { ...SERVICE, rateCents: 99 }],
    ['services/act_1', { ...SERVICE, rateCents: MOST.rateUnits * 100 + 1 }],
    ['services/act_1', { ...SERVICE, rateCents: 100.5 }],
    ['services/act_1', { ...SERVICE, minHours: MOST.minHours + 1 }],
    ['services/act_1', { ...SERVICE, title: text(MOST.serviceTitle + 1) }],
    [`services/act_${MOST.services}`, SERVICE],
    [`availabilityRules/act_${MOST.weeklyWindows}`, RULE],
    ['availabilityRules/act_8', { ...RULE, endMin: 1320 }],
    ['availabilityRules/act_8', { ...RULE, weekday: 7 }],
    block(inDays(-3)),
    block(inDays(MOST.blockedDaysAhead + 3)),
    block(`${inDays(400).slice(0, 4)}-02-31`),
    ['media/photo', { key: 'identity/member/id.jpg' }],
    ['media/photo', null],
    ['media/new', { ownerId: 'act', order: 1 }],
    ['schedules/act', { busy: [] }],
  ])('%s refuses %j', async (path, data) => {
    await assertFails(edit([[path, data]]));
  });

  test('media is reordered by its owner alone', async () => {
    await assertSucceeds(edit([['media/photo', { order: MOST.mediaItems - 1 }]]));
    await assertFails(edit([['media/photo', { order: 1 }]], {}, 'rival'));
  });

  test('the longest range is one write, and its reasons stay private', async () => {
    await assertSucceeds(
      edit(
        Array.from({ length: MOST.blockedDaysAtOnce }, (_, day) => block(inDays(day), 'Hospital')),
      ),
    );
    const read = (uid) =>
      isAllowed(
        getDocs(query(collection(as(uid), 'blockedDates'), where('entertainerId', '==', 'act'))),
      );
    expect(await Promise.all(['act', 'member', 'admin'].map(read))).toEqual([true, false, false]);
  });
});

describe('identity', () => {
  const path = `verificationSubmissions/${submissionId}`;
  const readers = (read) =>
    Promise.all(['member', 'admin', 'act', null].map((uid) => isAllowed(read(as(uid)))));

  test('an ID is read by its submitter and admins, and an email or position by its owner', async () => {
    expect(await readers((db) => getDoc(doc(db, path)))).toEqual([true, true, false, false]);
    expect(await readers((db) => getDocs(collection(db, 'verificationSubmissions')))).toEqual([
      false,
      true,
      false,
      false,
    ]);
    expect(await readers((db) => getDoc(doc(db, 'users/member')))).toEqual([
      true,
      false,
      false,
      false,
    ]);
    expect(await readers((db) => getDocs(collection(db, 'auditLog')))).toEqual([
      false,
      true,
      false,
      false,
    ]);
  });

  test.each(['member', 'admin'])(
    '%s can verify nobody, grant no role and write no log',
    async (uid) => {
      const db = as(uid);
      await assertFails(updateDoc(doc(db, path), { status: 'verified' }));
      await assertFails(
        setDoc(doc(db, 'verificationSubmissions/own'), { userId: uid, status: 'verified' }),
      );
      await assertFails(updateDoc(doc(db, 'users/member'), { verification: 'verified' }));
      await assertFails(updateDoc(doc(db, 'users/member'), { roles: ['member', 'admin'] }));
      await assertFails(setDoc(doc(db, 'auditLog/entry'), { deed: 'approved' }));
    },
  );
});
