import { ACT_CATEGORIES } from '@footlight/domain';
import { beforeAll, expect, test } from 'vitest';
import { countReads } from '../../bench/countReads';
import { addAct } from '../../dev/world/acts';
import { NEW_YORK } from '../../dev/world/cities';
import { shelveCrowd } from '../../dev/world/crowd';
import { newWorld } from '../support/world';

const ACTS_PER_CATEGORY = 2;
let smallCity;
let largeCity;

async function createCity(actsPerCategory) {
  const world = newWorld();
  const profiles = await Promise.all(
    ACT_CATEGORIES.flatMap((category) =>
      Array.from({ length: actsPerCategory }, () =>
        addAct(world, { categories: [category], rules: [] }),
      ),
    ),
  );
  await shelveCrowd(
    world,
    profiles.map((profile) => ({ profile, rules: [] })),
  );
  return { world, callerId: profiles[0].id };
}

async function getReadCount({ world, callerId }, action) {
  const { reads } = await countReads(() =>
    world.call(callerId, 'discover', action, { near: NEW_YORK }),
  );
  return reads;
}

beforeAll(async () => {
  smallCity = await createCity(ACTS_PER_CATEGORY);
  largeCity = await createCity(10 * ACTS_PER_CATEGORY);
});

test.each(['search', 'browse'])(
  '%s reads at most twice as much among ten times the acts',
  async (action) => {
    const smallReadCount = await getReadCount(smallCity, action);
    const largeReadCount = await getReadCount(largeCity, action);

    expect(largeReadCount / smallReadCount).toBeLessThanOrEqual(2);
  },
);
