import { NOTICE_TOPICS } from '@footlight/domain';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  deleteField,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { test } from 'vitest';
import { addPerson, addVerified } from '../../dev/world/people';
import { newRulesWorld } from '../support/rules';

const { world, as } = await newRulesWorld();
const [owner] = await Promise.all([
  addPerson(world, { id: 'owner' }),
  addPerson(world, { id: 'stranger' }),
  addVerified(world, 'admin', { id: 'admin' }),
  ...['notifications', 'signInCodes', 'accountClosures', 'pushDevices'].map((name) =>
    world.db.doc(`${name}/owner`).set({ userId: 'owner', readAt: null }),
  ),
]);
const change = (fields, uid = 'owner') => updateDoc(doc(as(uid), 'users/owner'), fields);

test.each([null, 'stranger', 'admin'])(
  "%s can't read or write a person's details or notifications",
  async (uid) => {
    for (const name of ['users', 'notifications']) {
      await assertFails(getDoc(doc(as(uid), name, 'owner')));
      await assertFails(getDocs(collection(as(uid), name)));
    }
    await assertFails(change({ displayName: 'Changed' }, uid));
    await assertFails(
      updateDoc(doc(as(uid), 'notifications/owner'), { readAt: serverTimestamp() }),
    );
  },
);

test('people read and edit their own details', async () => {
  await assertSucceeds(getDoc(doc(as('owner'), 'users/owner')));
  const savedActIds = Array.from({ length: 200 }, (_, index) => `act-${index}`);
  await assertSucceeds(
    change({
      displayName: 'x'.repeat(60),
      phone: '+12125550142',
      language: 'de',
      mutedTopics: NOTICE_TOPICS,
      savedActIds,
    }),
  );
  await assertSucceeds(change({ phone: null, mutedTopics: [], savedActIds: [] }));
});

test.each(
  Object.entries({
    roles: ['member', 'admin'],
    verification: 'verified',
    verifiedAt: new Date(),
    authId: 'stranger',
    email: 'other@example.com',
    avatarKey: 'identity/stranger/id.jpg',
    city: null,
    lat: 1,
    blockedUserIds: ['stranger'],
    termsAcceptedAt: new Date(0),
    createdAt: new Date(0),
    unlisted: true,
  }),
)('only the server writes %s', (field, value) => assertFails(change({ [field]: value })));

test.each([
  ['displayName', '  '],
  ['displayName', 'x'.repeat(61)],
  ['displayName', deleteField()],
  ['phone', 'call me'],
  ['language', 'fr'],
  ['mutedTopics', ['gossip']],
  ['mutedTopics', Array(7).fill('money')],
  ['savedActIds', Array(201).fill('act')],
  ['savedActIds', ['acts/other']],
  ['savedActIds', [{ id: 'act' }]],
])('a bad %s is refused (%#)', (field, value) => assertFails(change({ [field]: value })));

test('nobody creates or deletes their own user', async () => {
  await assertFails(setDoc(doc(as('newcomer'), 'users/newcomer'), owner));
  await assertFails(deleteDoc(doc(as('owner'), 'users/owner')));
});

test("a notification's owner reads it and marks it read, and nothing else", async () => {
  const db = as('owner');
  const ref = doc(db, 'notifications/owner');
  await assertSucceeds(
    getDocs(query(collection(db, 'notifications'), where('userId', '==', 'owner'))),
  );
  await assertFails(updateDoc(ref, { readAt: 'yes' }));
  await assertFails(updateDoc(ref, { readAt: serverTimestamp(), userId: 'stranger' }));
  await assertFails(setDoc(doc(db, 'notifications/made-up'), { userId: 'owner' }));
  await assertFails(deleteDoc(ref));
  await assertSucceeds(updateDoc(ref, { readAt: serverTimestamp() }));
});

test.each(['signInCodes', 'accountClosures', 'pushDevices'])(
  '%s is closed to everyone',
  async (name) => {
    for (const uid of [null, 'owner', 'admin']) {
      await assertFails(getDoc(doc(as(uid), name, 'owner')));
      await assertFails(setDoc(doc(as(uid), name, 'owner'), { userId: 'owner' }));
    }
  },
);
