import { api } from '@footlight/domain';
import { expect, test } from 'vitest';
import { sampleCalls } from '../../dev/sample/calls';
import { buildSample, PEOPLE } from '../../dev/sample/sample';
import { outcomeOf } from '../support/outcome';
import { newWorld } from '../support/world';

const world = newWorld();
const sample = await buildSample(world);
const calls = sampleCalls(world, sample);

test('the table has every action', () => {
  const declared = Object.entries(api).flatMap(([feature, actions]) =>
    Object.keys(actions).map((action) => `${feature}.${action}`),
  );
  expect(calls.map(({ name }) => name).sort()).toEqual(declared.sort());
});

test.each(calls)('$name is for $allowed', async ({ allowed, prepare, send }) => {
  const input = await prepare();
  const outcomeFor = (caller) => outcomeOf(send(world, sample.ids[caller] ?? null, input));
  for (const caller of ['signedOut', ...PEOPLE].filter((each) => !allowed.includes(each))) {
    expect.soft(await outcomeFor(caller), caller).toMatch(/^(signedOut|notAllowed|notFound)$/);
  }
  expect(await outcomeFor(allowed[0])).toBe('done');
});
