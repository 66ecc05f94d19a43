import { after, DAY } from '@footlight/domain';
import { expect, test } from 'vitest';
import { addEvent } from '../../dev/world/events';
import { load } from '../../server/src/core/read';
import { followTier } from '../../server/src/features/events/offer';
import { newWorld } from '../support/world';

test("a list's price is the cheapest ticket that can still be bought", async () => {
  const world = newWorld();
  const { id, tiers } = await addEvent(world, {
    tiers: [
      { name: 'Early bird', priceCents: 1800, quantity: 1 },
      { name: 'Advance', priceCents: 2000, quantity: 1, salesEndAt: after(world.now(), DAY) },
      { name: 'General', priceCents: 2500, quantity: 1 },
    ],
  });
  const offer = async () => (await load(world.collection('events').doc(id))).offer;
  async function sellOut(tier) {
    await world.collection('ticketTiers').doc(tier.id).update({ sold: 1 });
    await followTier(world, { id: tier.id, before: tier, after: { ...tier, sold: 1 } });
    return offer();
  }

  expect(await sellOut(tiers[0])).toBe(2000);
  world.advance(DAY);
  await world.sweep();
  expect(await offer()).toBe(2500);
  expect(await sellOut(tiers[2])).toBe('closed');
  expect(await sellOut(tiers[1])).toBe('soldOut');
});
