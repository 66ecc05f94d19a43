import { api, HOUR, MAX_CALL_BYTES } from '@footlight/domain';
import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { connectToEmulators } from '../../dev/stack/emulatorApp';
import { addVerified } from '../../dev/world/people';
import { HOURLY_QUOTAS } from '../../server/src/core/quota';
import { list } from '../../server/src/core/read';
import { createFunctions } from '../../server/src/createFunctions';
import { ACTIONS } from '../support/actionFields';
import { callAction, callFunction, getRefusal } from '../support/callFunction';
import { testStack } from '../support/testStack';
import { newWorld } from '../support/world';

/** Each `startInstance()` has its own memory and shares the world's database. */
function createDeployment() {
  const projectId = `demo-${randomUUID().slice(0, 13)}`;
  const world = newWorld({ projectId });
  const app = connectToEmulators(testStack, projectId);
  const options = { app, settings: world.settings, clock: world, ports: world.standIns };
  return { world, startInstance: () => createFunctions(options) };
}

async function countRefusals(callCount, reason, call) {
  const refusals = await Promise.all(
    Array.from({ length: callCount }, (_, index) => getRefusal(call(index))),
  );
  return refusals.filter((refusal) => refusal?.reason === reason).length;
}

describe('a callable', () => {
  const functions = createDeployment().startInstance();
  const search = (text) => ({ action: 'search', input: { text } });

  test.each([
    ['no envelope', 'places', null, 'malformed'],
    ['an unknown action', 'places', { action: 'constructor', input: {} }, 'malformed'],
    [
      'a standalone action',
      'account',
      { action: 'issueEmailCode', input: { email: 'a@footlight.test' } },
      'malformed',
    ],
    [
      'deep nesting',
      'places',
      search(JSON.parse('['.repeat(2000) + ']'.repeat(2000))),
      'malformed',
    ],
    ['an oversized body', 'places', search('x'.repeat(MAX_CALL_BYTES)), 'tooLarge'],
  ])('refuses %s', async (_description, name, data, reason) => {
    const refusal = await getRefusal(callFunction(functions[name], data, { uid: 'sam' }));
    expect(refusal).toMatchObject({ reason });
  });

  test.each(ACTIONS)('takes $callsPerMinute calls a minute of $name', async (action) => {
    const call = () => callAction(functions, action.name, null, { uid: 'kit' });
    expect(await countRefusals(action.callsPerMinute + 1, 'tooFast', call)).toBe(1);
  });

  test('counts a signed-out caller by the last X-Forwarded-For entry', async () => {
    const callCount = api.account.issueEmailCode.callsPerMinute + 1;
    const callFrom = (...forwardedFor) =>
      callAction(functions, 'account.issueEmailCode', null, { forwardedFor });
    expect(await countRefusals(callCount, 'tooFast', (index) => callFrom(`a${index}`, 'b'))).toBe(
      1,
    );
    expect(await countRefusals(callCount, 'tooFast', (index) => callFrom('a', `b${index}`))).toBe(
      0,
    );
  });
});

describe('an hourly quota', () => {
  const ACTION = 'payments.startPayoutLink';
  const LIMIT = HOURLY_QUOTAS.get(ACTION);

  async function setUp() {
    const { world, startInstance } = createDeployment();
    world.setNow('2027-05-01T16:45:00Z');
    const { id: uid } = await addVerified(world, 'promoter');
    const callNewInstance = (caller = { uid }, input = { returnUrl: 'footlight://earnings' }) =>
      callAction(startInstance(), ACTION, input, caller);
    async function exhaustQuota() {
      for (let callCount = 0; callCount < LIMIT; callCount++) await callNewInstance();
    }
    return { world, uid, callNewInstance, exhaustQuota };
  }

  test('holds across instances, and says how many minutes are left', async () => {
    const { callNewInstance, exhaustQuota } = await setUp();
    await exhaustQuota();
    await expect(callNewInstance()).rejects.toMatchObject({
      code: 'resource-exhausted',
      details: { reason: 'quotaExceeded', details: { count: 15 } },
    });
  });

  test('holds when calls race', async () => {
    const { callNewInstance } = await setUp();
    const refusalCount = await countRefusals(LIMIT + 5, 'quotaExceeded', () => callNewInstance());
    expect(refusalCount).toBeGreaterThanOrEqual(5);
  });

  test('is separate for each caller', async () => {
    const { world, callNewInstance, exhaustQuota } = await setUp();
    await exhaustQuota();
    const { id: uid } = await addVerified(world, 'promoter');
    expect(await getRefusal(callNewInstance({ uid }))).toBeNull();
  });

  test('renews in the next hour', async () => {
    const { world, callNewInstance, exhaustQuota } = await setUp();
    await exhaustQuota();
    world.advance(HOUR / 4);
    expect(await getRefusal(callNewInstance())).toBeNull();
  });

  test('writes no counter for a malformed or signed-out call', async () => {
    const { world, uid, callNewInstance } = await setUp();
    expect(await getRefusal(callNewInstance({ uid }, {}))).toMatchObject({ reason: 'malformed' });
    expect(await getRefusal(callNewInstance({}))).toMatchObject({ reason: 'signedOut' });
    expect(await list(world.collection('quotaCounters'))).toEqual([]);
  });
});
