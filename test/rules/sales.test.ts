import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { doorShiftId } from '@footlight/domain';
import { expect, test } from 'vitest';
import { inviteToDoor, putOnDoor, scanAtDoor } from '../../dev/world/door';
import { addEvent } from '../../dev/world/events';
import { addPerson, addVerified } from '../../dev/world/people';
import { list } from '../../server/src/core/read';
import { newRulesWorld } from '../support/rules';
import { addSoldNight } from '../support/sales';

const { world, as } = await newRulesWorld();
const { event, buyer, order, ticket } = await addSoldNight(world);
const [staff, admin, unsold] = await Promise.all([
  addPerson(world),
  addVerified(world, 'admin'),
  addEvent(world),
]);
await putOnDoor(world, event, staff.id);
await scanAtDoor(world, event, ticket.code);
const { token } = await inviteToDoor(world, event);
const [admission] = await list(world.collection('admissions').limit(1));

const PEOPLE = {
  signedOut: null,
  rival: unsold.promoterId,
  buyer: buyer.id,
  staff: staff.id,
  promoter: event.promoterId,
  admin: admin.id,
};
const devices = Object.entries(PEOPLE).map(([name, uid]) => [name, as(uid)]);
const DOCUMENTS = [
  ['totals', `eventSales/${event.id}`, ['promoter', 'admin']],
  ['sales by minute', `eventSales/${event.id}/salesDays/2027-05-01`, ['promoter', 'admin']],
  ['a sales row', `salesRows/${order.id}`, ['promoter', 'admin']],
  ['the head count', `attendance/${event.id}`, ['staff', 'promoter', 'admin']],
  ['a shift', `doorShifts/${doorShiftId(event.id, staff.id)}`, ['staff', 'promoter', 'admin']],
  ['an invitation', `doorInvites/${token}`, ['promoter']],
  ['an admission', `admissions/${admission.id}`, []],
];

async function whoCan(deed) {
  const allowed = [];
  for (const [name, db] of devices) {
    await deed(db).then(
      () => allowed.push(name),
      ({ code }) => expect(code).toBe('permission-denied'),
    );
  }
  return allowed;
}

test.each(DOCUMENTS)('%s has its readers and no writer', async (_name, path, readers) => {
  expect(await whoCan((db) => db.doc(path).get())).toEqual(readers);
  expect(await whoCan((db) => db.doc(path).set({ tiers: {} }, { merge: true }))).toEqual([]);
  expect(await whoCan((db) => db.doc(path).delete())).toEqual([]);
});

test.each(['eventSales', 'salesRows', 'doorShifts'])(
  'only its promoter and admins list %s',
  async (name) => {
    expect(
      await whoCan((db) =>
        db.collection(name).where('promoterId', '==', event.promoterId).limit(5).get(),
      ),
    ).toEqual(['promoter', 'admin']);
    expect(await whoCan((db) => db.collection(name).limit(5).get())).toEqual(['admin']);
  },
);

test('nobody makes themselves door staff', async () => {
  const shift = { eventId: event.id, userId: buyer.id, promoterId: buyer.id };
  await assertFails(
    as(buyer.id)
      .doc(`doorShifts/${doorShiftId(event.id, buyer.id)}`)
      .set(shift),
  );
});

test('before the first sale only the promoter may listen to the figures', async () => {
  await assertSucceeds(as(unsold.promoterId).doc(`eventSales/${unsold.id}`).get());
  await assertSucceeds(as(unsold.promoterId).doc(`attendance/${unsold.id}`).get());
  await assertFails(as(staff.id).doc(`attendance/${unsold.id}`).get());
});
