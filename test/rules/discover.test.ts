import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { collection, doc, getDoc, getDocs, query, setDoc, where } from 'firebase/firestore';
import { test } from 'vitest';
import { addAct } from '../../dev/world/acts';
import { addPerson, addVerified } from '../../dev/world/people';
import { indexAct } from '../../server/src/features/discover/indexAct';
import { newRulesWorld } from '../support/rules';

const { world, as } = await newRulesWorld();
await Promise.all([
  addAct(world, { id: 'listed' }),
  addAct(world, { id: 'unverified', listed: false, verifiedAt: null }),
  addPerson(world, { id: 'member' }),
  addVerified(world, 'admin', { id: 'admin' }),
]);
await indexAct(world, 'listed');

test.each([null, 'member', 'listed', 'admin'])(
  '%s can neither read nor write the index',
  async (uid) => {
    const db = as(uid);
    for (const name of ['searchShelves', 'searchPlacements']) {
      await assertFails(getDocs(collection(db, name)));
      await assertFails(getDoc(doc(db, name, 'listed')));
      await assertFails(setDoc(doc(db, name, 'listed'), { row: '[]' }));
    }
  },
);

test("no part of an unverified act's page opens for anyone but its owner", async () => {
  const [member, owner] = [as('member'), as('unverified')];
  const parts = [
    (db, id) => getDoc(doc(db, 'entertainerProfiles', id)),
    (db, id) => getDoc(doc(db, 'schedules', id)),
    (db, id) => getDocs(query(collection(db, 'media'), where('ownerId', '==', id))),
    (db, id) => getDocs(query(collection(db, 'services'), where('entertainerId', '==', id))),
    (db, id) => getDocs(query(collection(db, 'reviews'), where('entertainerId', '==', id))),
  ];
  for (const read of parts) {
    await assertSucceeds(read(member, 'listed'));
    await assertSucceeds(read(owner, 'unverified'));
    await assertFails(read(member, 'unverified'));
  }
});
