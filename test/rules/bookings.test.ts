import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { expect, test } from 'vitest';
import { addAct } from '../../dev/world/acts';
import { addBooking } from '../../dev/world/bookings';
import { addPerson, addVerified } from '../../dev/world/people';
import { between, june } from '../support/bookingScene';
import { newRulesWorld } from '../support/rules';

const { world, as } = await newRulesWorld();
const [act, customer, stranger, agent] = await Promise.all([
  addAct(world),
  addPerson(world),
  addPerson(world),
  addVerified(world, 'admin'),
]);
const { id } = await addBooking(world, {
  customerId: customer.id,
  act,
  state: 'paid',
  ...between('12T18:00', '12T21:30'),
});
await world
  .at(june('20T12:00'))
  .call(customer.id, 'reviews', 'write', { bookingId: id, rating: 4, text: '' });

test('a booking is read by its two parties and by admins', async () => {
  for (const person of [customer, act, agent])
    await assertSucceeds(as(person.id).doc(`bookings/${id}`).get());
  for (const uid of [stranger.id, null]) await assertFails(as(uid).doc(`bookings/${id}`).get());
});

test.each([
  ['customerId', '==', customer.id, customer.id],
  ['entertainerId', '==', act.id, act.id],
  ['partyIds', 'array-contains', act.id, act.id],
  ['state', '==', 'completed', agent.id],
])('a list by %s is refused to a stranger', async (field, operator, value, readerId) => {
  const listAs = (uid) => as(uid).collection('bookings').where(field, operator, value).get();
  expect((await listAs(readerId)).size).toBe(1);
  await assertFails(listAs(stranger.id));
});

test.each(['bookings', 'reviews'])('nobody writes %s from the app', async (name) => {
  for (const { id: uid } of [customer, act, agent]) {
    const collection = as(uid).collection(name);
    await assertFails(collection.doc(id).update({ rating: 5 }));
    await assertFails(collection.doc(id).delete());
    await assertFails(collection.add({ customerId: uid, authorId: uid, partyIds: [uid] }));
  }
});

test('reviews are read by signed-in people while the act is listed, and always by those concerned', async () => {
  const listAs = (uid) => as(uid).collection('reviews').where('entertainerId', '==', act.id).get();
  await assertSucceeds(listAs(stranger.id));
  await assertFails(listAs(null));
  await world.collection('entertainerProfiles').doc(act.id).update({ listed: false });
  await assertFails(listAs(stranger.id));
  for (const person of [customer, act, agent])
    await assertSucceeds(as(person.id).doc(`reviews/${id}`).get());
});
