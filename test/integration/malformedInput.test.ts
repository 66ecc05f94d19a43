import fc from 'fast-check';
import { WriteBatch } from 'firebase-admin/firestore';
import { afterAll, expect, test, vi } from 'vitest';
import { sampleCalls } from '../../dev/sample/calls';
import { buildSample } from '../../dev/sample/sample';
import { outcomeOf } from '../support/outcome';
import { newWorld } from '../support/world';

const AWKWARD = [
  undefined,
  null,
  '',
  ' ',
  '../users/x',
  '__proto__',
  'constructor',
  'missing-record',
  '\ud800',
  'x'.repeat(30_000),
  -1,
  0.5,
  2 ** 53,
  true,
  [],
  {},
  '2099-12-31T00:00:00Z',
  '2027-02-30',
];

function spoiled(input, values) {
  return Object.entries(input).flatMap(([field, valid]) => {
    const nested = valid?.constructor === Object ? spoiled(valid, values) : [];
    return [...values, ...nested].map((value) => ({ ...input, [field]: value }));
  });
}

const world = newWorld();
const sample = await buildSample(world);
// Every write, in a transaction or not, is first added to a batch.
const writes = ['create', 'set', 'update', 'delete'].map((method) =>
  vi.spyOn(WriteBatch.prototype, method),
);
afterAll(() => vi.restoreAllMocks());

test.each(sampleCalls(world, sample).map((call, seed) => ({ ...call, seed })))(
  '$name survives spoiled input',
  async ({ allowed, prepare, send, seed }) => {
    const valid = await prepare();
    const values = [...AWKWARD, ...fc.sample(fc.jsonValue(), { seed, numRuns: 6 })];
    for (const input of [...values, ...spoiled(valid, values), valid]) {
      for (const write of writes) write.mockClear();
      const outcome = await outcomeOf(send(world, sample.ids[allowed[0]] ?? null, input));
      const sent = JSON.stringify(input)?.slice(0, 300);
      expect(outcome, sent).not.toMatch(/^crash/);
      if (outcome === 'malformed' || outcome === 'notFound')
        expect(writes.flatMap(({ mock }) => mock.calls).length, sent).toBe(0);
    }
  },
);
