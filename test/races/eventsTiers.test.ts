import { expect, test } from 'vitest';
import { addPerson } from '../../dev/world/people';
import { holdTickets } from '../../dev/world/tickets';
import { promote } from '../support/events';
import { newWorld } from '../support/world';

test('cutting a tier while someone buys lets one of the two through, never both', async () => {
  const race = async () => {
    const world = newWorld();
    const [{ tier, editTier, storedTiers }, buyer] = await Promise.all([
      promote(world),
      addPerson(world),
    ]);
    const outcomes = await Promise.allSettled([
      editTier({ quantity: 2 }),
      holdTickets(world, buyer.id, tier, 5),
    ]);
    const [{ quantity, sold }] = await storedTiers();
    return {
      quantity,
      sold,
      refusals: outcomes.flatMap(({ reason }) => (reason ? [reason.reason] : [])),
    };
  };
  for (const outcome of await Promise.all([race(), race(), race(), race()])) {
    expect([
      { quantity: 2, sold: 0, refusals: ['fewerLeft'] },
      { quantity: 100, sold: 5, refusals: ['belowSold'] },
    ]).toContainEqual(outcome);
  }
});
