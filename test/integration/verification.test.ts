import { expect, test, vi } from 'vitest';
import { addAct } from '../../dev/world/acts';
import { addEvent } from '../../dev/world/events';
import { addPerson, addVerified } from '../../dev/world/people';
import { addFile, addSubmission } from '../../dev/world/verifications';
import { find, list } from '../../server/src/core/read';
import { departure as logDeparture } from '../../server/src/features/admin/departure';
import { departure } from '../../server/src/features/verification/departure';
import { finishDecidedCases } from '../../server/src/features/verification/followUp';
import { newWorld } from '../support/world';

async function openCase(details = {}) {
  const world = newWorld();
  const [admin, user] = await Promise.all([
    addVerified(world, 'admin', { displayName: 'Ada' }),
    addPerson(world, details),
  ]);
  const submissionId = await addSubmission(world, user.id);
  return {
    world,
    admin,
    user,
    submissionId,
    read: (name, id) => find(world.collection(name).doc(id)),
    all: (name) => list(world.collection(name)),
    decide: (action, input = {}, uid = admin.id) =>
      world.call(uid, 'verification', action, { submissionId, userId: user.id, ...input }),
  };
}

test('a rejection gives its reason, deletes the images and allows another try', async () => {
  const { world, user, submissionId, read, all, decide } = await openCase();
  expect((await read('users', user.id)).verification).toBe('pending');
  await decide('reject', { reason: 'Too dark' });
  expect(await read('verificationSubmissions', submissionId)).toMatchObject({
    status: 'rejected',
    reason: 'Too dark',
    idImageKey: null,
    selfieKey: null,
    needsFollowUp: false,
  });
  expect(await all('notifications')).toMatchObject([
    { userId: user.id, kind: 'identityRejected', details: { reason: 'Too dark' } },
  ]);

  const second = await addSubmission(world, user.id);
  expect((await read('verificationSubmissions', second)).earlierReason).toBe('Too dark');
  await decide('approve', { submissionId: second });
  expect(await read('users', user.id)).toMatchObject({
    verification: 'verified',
    verifiedAt: world.now(),
  });
  expect(await world.standIns.media.keys()).toEqual([]);
  expect((await all('auditLog')).map(({ deed }) => deed).sort()).toEqual(['approved', 'rejected']);
  await expect(addSubmission(world, user.id)).rejects.toMatchObject({ reason: 'alreadyVerified' });
});

test('bad submissions are refused and change nothing; a repeated one is the same case', async () => {
  const world = newWorld();
  const { id } = await addPerson(world);
  const good = {
    requestKey: 'first-try',
    legalName: 'Sam Carter',
    dob: '2009-05-01',
    idImageKey: await addFile(world, id, 'identity'),
    selfieKey: await addFile(world, id, 'identity'),
  };
  const submit = (changes) => world.call(id, 'verification', 'submit', { ...good, ...changes });
  for (const [changes, refusal] of [
    [{ dob: '2009-05-02' }, { reason: 'underAge', details: { age: 18 } }],
    [{ dob: '1990-02-30' }, { reason: 'malformed' }],
    [{ selfieKey: good.idImageKey }, { reason: 'malformed' }],
    [{ selfieKey: `identity/${id}/never-sent.jpg` }, { reason: 'fileMissing' }],
    [{ selfieKey: await addFile(world, 'someone', 'identity') }, { reason: 'notAllowed' }],
    [{ idImageKey: await addFile(world, id, 'public') }, { reason: 'notAllowed' }],
    [
      { idImageKey: await addFile(world, id, 'identity', Buffer.from('words')) },
      { reason: 'fileUnsupported' },
    ],
  ])
    await expect(submit(changes)).rejects.toMatchObject(refusal);
  expect(await list(world.collection('verificationSubmissions'))).toEqual([]);

  expect(await submit()).toEqual(await submit());
  await expect(submit({ requestKey: 'second-try' })).rejects.toMatchObject({
    reason: 'alreadyPending',
  });
});

test('withdrawing leaves neither images nor details, and nothing to decide', async () => {
  const { world, user, read, all, decide } = await openCase();
  await decide('withdraw', {}, user.id);
  expect((await read('users', user.id)).verification).toBe('none');
  expect([await all('verificationSubmissions'), await world.standIns.media.keys()]).toEqual([
    [],
    [],
  ]);
  await expect(decide('approve')).rejects.toMatchObject({ reason: 'notFound' });
  await expect(decide('withdraw', {}, user.id)).rejects.toMatchObject({
    reason: 'nothingToWithdraw',
  });
});

test.each([
  [['member'], 'notAllowed'],
  [['member', 'admin'], 'ownCase'],
])('someone with the roles %j does not decide their own case', async (roles, reason) => {
  const { user, decide } = await openCase({ roles });
  for (const action of ['approve', 'reject', 'revoke'])
    await expect(decide(action, { reason: 'Because' }, user.id)).rejects.toMatchObject({ reason });
});

test("of two agents at once, the second is shown the first one's decision", async () => {
  const { world, all, decide } = await openCase();
  const other = await addVerified(world, 'admin', { displayName: 'Bo' });
  const [approval, rejection] = await Promise.allSettled([
    decide('approve'),
    decide('reject', { reason: 'Expired' }, other.id),
  ]);
  expect(approval.reason ?? rejection.reason).toMatchObject(
    approval.reason
      ? { reason: 'alreadyRejected', details: { agent: 'Bo', reason: 'Expired' } }
      : { reason: 'alreadyApproved', details: { agent: 'Ada' } },
  );
  expect(await all('auditLog')).toHaveLength(1);
});

test('the sweep deletes the images when storage was down at the decision', async () => {
  const { world, user, read, decide } = await openCase();
  const outage = vi.spyOn(world.standIns.media, 'delete').mockRejectedValue(new Error('Down'));
  await decide('approve');
  expect((await read('users', user.id)).verification).toBe('verified');
  expect(await world.standIns.media.keys()).toHaveLength(2);
  outage.mockRestore();
  await finishDecidedCases(world);
  expect(await world.standIns.media.keys()).toEqual([]);
});

test('revoking hides the profile and stops sales, until a new check passes', async () => {
  const { world, read, decide } = await openCase();
  const { id: userId } = await addAct(world);
  await world
    .collection('users')
    .doc(userId)
    .update({ roles: ['member', 'entertainer', 'promoter'] });
  const event = await addEvent(world, { promoterId: userId });
  const standing = async () => [
    (await read('entertainerProfiles', userId)).listed,
    (await read('events', event.id)).salesStopped,
  ];

  await decide('revoke', { userId, reason: 'Borrowed ID' });
  expect(await standing()).toEqual([false, true]);
  await decide('approve', { submissionId: await addSubmission(world, userId) });
  expect(await standing()).toEqual([true, false]);
  await decide('revoke', { userId, reason: 'Again' });
  await expect(decide('revoke', { userId, reason: 'Twice' })).rejects.toMatchObject({
    reason: 'alreadyRejected',
    details: { reason: 'Again' },
  });
});

test('leaving removes cases, images and every name in the log', async () => {
  const { world, user, admin, all, decide } = await openCase();
  await decide('reject', { reason: 'Too dark' });
  await addSubmission(world, user.id);
  for (const { id } of [admin, user, user])
    await Promise.all([departure.erase(world, id), logDeparture.erase(world, id)]);
  expect([await all('verificationSubmissions'), await world.standIns.media.keys()]).toEqual([
    [],
    [],
  ]);
  expect(await all('auditLog')).toMatchObject([{ deed: 'rejected', adminName: '', note: '' }]);
});
