import { beforeEach, expect, test } from 'vitest';
import { addAct } from '../../dev/world/acts';
import { addEvent } from '../../dev/world/events';
import { linkPayoutAccount } from '../../dev/world/payments';
import { addPerson } from '../../dev/world/people';
import { load } from '../../server/src/core/read';
import { addGig, addPlayedGig } from '../support/money';
import { outcomeOf } from '../support/outcome';
import { newWorld } from '../support/world';

let world;
beforeEach(() => void (world = newWorld()));

const removeRole = (uid, role) => outcomeOf(world.call(uid, 'account', 'removeRole', { role }));
const loadProfile = (uid) => load(world.collection('entertainerProfiles').doc(uid));

test('removing a role keeps the other roles', async () => {
  const { id } = await addPerson(world, { roles: ['member', 'entertainer', 'promoter'] });
  await removeRole(id, 'entertainer');
  expect((await load(world.collection('users').doc(id))).roles).toEqual(['member', 'promoter']);
});

test.each(['member', 'admin'])('the %s role cannot be removed', async (role) => {
  const { id } = await addPerson(world, { roles: ['member', 'admin'] });
  expect(await removeRole(id, role)).toBe('malformed');
});

test('removing the entertainer role unlists the act', async () => {
  const act = await addAct(world);
  await removeRole(act.id, 'entertainer');
  expect(await loadProfile(act.id)).toMatchObject({ published: false, listed: false });
});

test('an entertainer who adds the role again can publish the same act', async () => {
  const act = await addAct(world, { stageName: 'Low Tide' });
  await removeRole(act.id, 'entertainer');
  await world.call(act.id, 'account', 'addRole', { role: 'entertainer' });
  await world.call(act.id, 'acts', 'publish', {});
  expect(await loadProfile(act.id)).toMatchObject({ stageName: 'Low Tide', listed: true });
});

test.each(['requested', 'accepted', 'paid'])('a %s booking blocks the removal', async (state) => {
  const { act } = await addGig(world, { state });
  expect(await removeRole(act.id, 'entertainer')).toBe('roleHasBookings');
});

test('an accepted lineup invitation blocks the removal', async () => {
  const [act, { id: eventId, promoterId }] = await Promise.all([addAct(world), addEvent(world)]);
  await world.call(promoterId, 'events', 'invite', { eventId, actId: act.id });
  await world.call(act.id, 'events', 'answerInvitation', { eventId, accepts: true });
  expect(await removeRole(act.id, 'entertainer')).toBe('roleHasLineups');
});

test('a payout blocks the removal until it is sent', async () => {
  const { act } = await addPlayedGig(world);
  expect(await removeRole(act.id, 'entertainer')).toBe('roleHasPayouts');

  await linkPayoutAccount(world, act.id);
  await world.sweep();
  expect(await removeRole(act.id, 'entertainer')).toBe('done');
});

test.each([
  ['published', 'roleHasEvents'],
  ['draft', 'done'],
])('removing the promoter role with a %s event gives %s', async (status, expected) => {
  const { promoterId } = await addEvent(world, { status });
  expect(await removeRole(promoterId, 'promoter')).toBe(expected);
});

test('of a concurrent publication and removal, only one succeeds', async () => {
  const { id: eventId, promoterId } = await addEvent(world, { status: 'draft' });
  const outcomes = await Promise.all([
    outcomeOf(world.call(promoterId, 'events', 'publish', { eventId })),
    removeRole(promoterId, 'promoter'),
  ]);
  expect([
    ['done', 'roleHasEvents'],
    ['notAllowed', 'done'],
  ]).toContainEqual(outcomes);
});
