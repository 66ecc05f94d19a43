import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { describe, test } from 'vitest';
import { addPerson, addVerified } from '../../dev/world/people';
import { newRulesWorld } from '../support/rules';

const { world, as } = await newRulesWorld();
const [owner, stranger, admin] = await Promise.all([
  addPerson(world),
  addPerson(world),
  addVerified(world, 'admin'),
]);
const OWNER_FIELDS = { payments: 'payerId', refunds: 'payerId', payouts: 'payeeId' };
const record = { payerId: owner.id, payeeId: owner.id, sellerId: stranger.id, amountCents: 100 };

describe.each([...Object.keys(OWNER_FIELDS), 'payoutAccounts'])('%s', (name) => {
  const path = `${name}/${owner.id}`;

  test('are written by the server alone', async () => {
    for (const { id } of [owner, admin]) await assertFails(as(id).doc(path).set(record));
    await world.db.doc(path).set(record);
    for (const { id } of [owner, admin]) {
      await assertFails(as(id).doc(path).update({ amountCents: 999 }));
      await assertFails(as(id).doc(path).delete());
    }
  });

  test('are read by their owner and by admins', async () => {
    await world.db.doc(path).set(record);
    for (const uid of [owner.id, admin.id]) await assertSucceeds(as(uid).doc(path).get());
    for (const uid of [stranger.id, null]) await assertFails(as(uid).doc(path).get());
  });
});

test.each(Object.entries(OWNER_FIELDS))(
  '%s are listed only by their own %s',
  async (name, field) => {
    const owned = (uid) => as(uid).collection(name).where(field, '==', owner.id).get();
    await assertSucceeds(owned(owner.id));
    await assertFails(owned(stranger.id));
    await assertFails(as(owner.id).collection(name).get());
    await assertSucceeds(as(admin.id).collection(name).where('state', '==', 'failed').get());
  },
);
