import { expect, test } from 'vitest';
import { connectToEmulators } from '../../dev/stack/emulatorApp';
import { addEvent } from '../../dev/world/events';
import { addVerified } from '../../dev/world/people';
import { holdTickets } from '../../dev/world/tickets';
import { list, sweepOver } from '../../server/src/core/read';
import { createFunctions } from '../../server/src/createFunctions';
import { testStack } from '../support/testStack';
import { newWorld } from '../support/world';

const projectId = `demo-bare-${process.pid}`;
const world = newWorld({ projectId });
const functions = createFunctions({
  app: connectToEmulators(testStack, projectId),
  settings: world.settings,
  clock: world,
  ports: {},
});
const { id: uid } = await addVerified(world, 'promoter');

function refusalOf(name, data) {
  const rawRequest = { rawBody: Buffer.from(JSON.stringify(data)) };
  return functions[name].run({ data, auth: { uid }, rawRequest }).then(
    () => null,
    ({ details }) => details,
  );
}

test('a missing adapter is named before anything changes', async () => {
  const { id } = await holdTickets(world, uid, (await addEvent(world)).tiers[0]);
  const returnUrl = 'footlight://earnings';
  for (const [port, name, data] of [
    ['mailer', 'issueEmailCode', { email: 'sam@footlight.test' }],
    ['payments', 'createPayment', { kind: 'order', id, returnUrl }],
    ['payouts', 'payments', { action: 'startPayoutLink', input: { returnUrl } }],
    ['media', 'account', { action: 'setAvatar', input: { key: `public/${uid}/a.jpg` } }],
  ]) {
    expect(await refusalOf(name, data)).toMatchObject({ reason: 'notSetUp', details: { port } });
  }
  for (const name of ['signInCodes', 'payments'])
    expect(await list(world.collection(name))).toEqual([]);
});

test('an unknown action, an oversized call and a flood are refused', async () => {
  for (const data of [null, { action: 'constructor', input: {} }])
    expect((await refusalOf('places', data)).reason).toBe('malformed');
  expect(
    (await refusalOf('places', { action: 'search', input: { text: 'x'.repeat(70_000) } })).reason,
  ).toBe('tooLarge');
  const flood = await Promise.all(
    Array.from({ length: 31 }, () => refusalOf('places', { action: 'setArea', input: {} })),
  );
  expect(flood.filter(({ reason }) => reason === 'tooFast')).toHaveLength(1);
});

test('a sweep pages through everything, past a record that fails', async () => {
  const records = world.collection('auditLog');
  const batch = world.db.batch();
  for (let index = 0; index < 250; index++) batch.set(records.doc(String(index)), { index });
  await batch.commit();
  const done = [];
  await sweepOver(records, async ({ index }) =>
    index === 5 ? Promise.reject(new Error('Bad record')) : done.push(index),
  );
  expect(done).toHaveLength(249);
  expect(new Set(done).size).toBe(249);
});
