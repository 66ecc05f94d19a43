import { ACT_LIMITS } from '@footlight/domain';
import { expect, test } from 'vitest';
import { addAct } from '../../dev/world/acts';
import { AUSTIN, BERLIN, NEW_YORK } from '../../dev/world/cities';
import { shelveCrowd } from '../../dev/world/crowd';
import { list } from '../../server/src/core/read';
import { departure } from '../../server/src/features/discover/departure';
import { indexAct } from '../../server/src/features/discover/indexAct';
import { ACTS_PER_PAGE } from '../../server/src/features/discover/searchActs';
import { actsAround, ROWS_PER_SHELF } from '../../server/src/features/discover/shelves';
import { newWorld } from '../support/world';

const shelvesOf = (world) => list(world.collection('searchShelves'));
const times = (length, make) => Array.from({ length }, (_, number) => make(number));

async function publish(world, profile) {
  await world.collection('entertainerProfiles').doc(profile.id).set(profile);
  await indexAct(world, profile.id);
}

test('edits that race leave one row, the latest, and true counts', async () => {
  const world = newWorld();
  const act = await addAct(world);
  await Promise.all(
    times(6, (number) =>
      publish(world, {
        ...act,
        stageName: `Take ${number}`,
        position: [AUSTIN, BERLIN][number % 2],
      }),
    ),
  );
  const latest = (await world.collection('entertainerProfiles').doc(act.id).get()).data();
  const shelves = await shelvesOf(world);
  expect(shelves.flatMap(({ rows }) => Object.keys(rows))).toEqual([act.id]);
  for (const { count, rows } of shelves) expect(count).toBe(Object.keys(rows).length);
  expect(await actsAround(world, latest.position, 1)).toMatchObject([
    { stageName: latest.stageName },
  ]);
});

test('10,000 of the longest rows at one point stay under 1 MiB a document', async () => {
  const world = newWorld();
  const model = await addAct(world);
  const longest = (number) => ({
    ...model,
    id: String(number).padStart(128, 'x'),
    // JSON spends six bytes on a control character, more than on any other.
    stageName: '\u0001'.repeat(ACT_LIMITS.stageName),
    categories: ['comedian', 'singer', 'dancer'],
    startingRate: { rateType: 'hourly', rateCents: 100_000_000 },
    ratingAvg: 14 / 3,
    ratingCount: 99_999,
  });
  await shelveCrowd(
    world,
    times(9998, (number) => ({ profile: longest(number), rules: [] })),
  );
  for (const number of [9998, 9999, 10_000]) await publish(world, longest(number));

  const shelves = await shelvesOf(world);
  const sizes = shelves.map(({ rows }) => Object.keys(rows).length).sort((a, b) => b - a);
  expect(sizes).toEqual([...times(10, () => ROWS_PER_SHELF), 1]);
  for (const shelf of shelves)
    expect(Buffer.byteLength(JSON.stringify(shelf))).toBeLessThan(0.7 * 2 ** 20);
  expect(await actsAround(world, NEW_YORK, 25)).toHaveLength(10_001);
});

test('loading a crowd at once gives the shelves that indexing each act gives', async () => {
  const [slow, quick] = [newWorld(), newWorld()];
  const rules = [{ weekday: 5, startMin: 1320, endMin: 1680 }];
  const profiles = await Promise.all(
    [AUSTIN, AUSTIN, BERLIN].map((city) => addAct(slow, { city, rules })),
  );
  await Promise.all(profiles.map(({ id }) => indexAct(slow, id)));
  await shelveCrowd(
    quick,
    profiles.map((profile) => ({ profile, rules })),
  );
  expect(await shelvesOf(slow)).toHaveLength(2);
  expect(await shelvesOf(quick)).toEqual(await shelvesOf(slow));
});

test('a search through many acts that all fall away stops, and can be continued', async () => {
  const world = newWorld();
  const act = await addAct(world, { id: 'zed' });
  await shelveCrowd(
    world,
    times(10 * ACTS_PER_PAGE, (number) => ({
      profile: { ...act, id: `gone${number}` },
      rules: [],
    })),
  );
  await indexAct(world, act.id);
  const search = (after) => world.call(act.id, 'discover', 'search', { near: NEW_YORK, after });
  const first = await search();
  expect(first).toMatchObject({ acts: [], next: expect.any(Array), loosen: [] });
  expect(await search(first.next)).toMatchObject({ acts: [{ id: 'zed' }], next: null });
});

test('deleting an account takes its name out of the index', async () => {
  const world = newWorld();
  const { id } = await addAct(world);
  await indexAct(world, id);
  await departure.erase(world, id);
  await departure.erase(world, id);
  expect((await shelvesOf(world)).map(({ count, rows }) => [count, rows])).toEqual([[0, {}]]);
  expect(await list(world.collection('searchPlacements'))).toEqual([]);
});
