import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { expect, test } from 'vitest';
import { addAct } from '../../dev/world/acts';
import { addEvent } from '../../dev/world/events';
import { addPerson, addVerified } from '../../dev/world/people';
import { invitationRef } from '../../server/src/features/events/invitations';
import { newRulesWorld } from '../support/rules';

const { world, as } = await newRulesWorld();
const [{ id: promoterId }, stranger, admin, act] = await Promise.all([
  addVerified(world, 'promoter'),
  addPerson(world),
  addVerified(world, 'admin'),
  addAct(world),
]);
const [draft, ...visible] = await Promise.all(
  ['draft', 'published', 'cancelled', 'ended'].map((status) =>
    addEvent(world, { promoterId, status }),
  ),
);
await world.call(promoterId, 'events', 'invite', { eventId: draft.id, actId: act.id });
const invitation = invitationRef(world, draft.id, act.id).path;

const readEvent = (uid, { id }) => as(uid).doc(`events/${id}`).get();
const readTiers = (uid, { id }) =>
  as(uid).collection('ticketTiers').where('eventId', '==', id).get();

test.each(visible)('a $status event and its tiers need only a sign-in', async (event) => {
  for (const read of [readEvent, readTiers]) {
    await assertSucceeds(read(stranger.id, event));
    await assertFails(read(null, event));
  }
});

test('a draft and its tiers are for its promoter and admins', async () => {
  for (const read of [readEvent, readTiers]) {
    for (const uid of [promoterId, admin.id]) await assertSucceeds(read(uid, draft));
    for (const uid of [stranger.id, act.id, null]) await assertFails(read(uid, draft));
  }
});

test('a list must rule out the drafts of others', async () => {
  const events = (uid) => as(uid).collection('events');
  expect((await events(stranger.id).where('status', '==', 'published').get()).size).toBe(1);
  expect((await events(promoterId).where('promoterId', '==', promoterId).get()).size).toBe(4);
  await assertFails(events(stranger.id).where('promoterId', '==', promoterId).get());
  await assertFails(as(stranger.id).collection('ticketTiers').get());
});

test('a missing event reads as missing', async () => {
  expect((await readEvent(stranger.id, { id: 'gone' })).exists).toBe(false);
});

test('an invitation is between its promoter and its act', async () => {
  for (const uid of [promoterId, act.id]) await assertSucceeds(as(uid).doc(invitation).get());
  for (const uid of [stranger.id, null]) await assertFails(as(uid).doc(invitation).get());
});

test('only the server writes events, tiers and invitations', async () => {
  const writes = [
    [`events/${draft.id}`, { status: 'published' }],
    [`events/${visible[0].id}`, { lineupIds: [act.id] }],
    [`ticketTiers/${draft.tiers[0].id}`, { quantity: 1 }],
    [invitation, { state: 'accepted' }],
  ];
  for (const db of [promoterId, act.id, admin.id].map(as)) {
    for (const [path, fields] of writes) {
      await assertFails(db.doc(path).update(fields));
      await assertFails(db.doc(path).delete());
      await assertFails(db.doc(`${path}-new`).set({ ...fields, promoterId }));
    }
  }
});
