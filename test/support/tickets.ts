import { salesTotalsOf } from '@footlight/domain';
import { expect } from 'vitest';
import { addEvent } from '../../dev/world/events';
import { addCrowd } from '../../dev/world/tickets';
import { list, load } from '../../server/src/core/read';
import { newWorld } from './world';

/** A new marketplace with one event on sale, some buyers, and ways to look at what is stored. */
export async function openSale(tier = {}, { buyers = 3, ...plan } = {}) {
  const world = newWorld();
  const tiers = [
    { name: 'General', priceCents: 2500, quantity: 100, ...tier },
    { name: 'Balcony', priceCents: 6000, quantity: 10 },
  ];
  const [event, people] = await Promise.all([
    addEvent(world, { tiers, ...plan }),
    addCrowd(world, buyers),
  ]);
  const read = (name, id) => load(world.collection(name).doc(id));
  const all = (name) => list(world.collection(name).limit(5000));
  return {
    world,
    event,
    tier: event.tiers[0],
    people,
    read,
    all,
    change: (fields) => world.collection('events').doc(event.id).update(fields),
    sold: async (index = 0) => (await read('ticketTiers', event.tiers[index].id)).sold,
    figures: async () => salesTotalsOf(await read('eventSales', event.id)),
    told: async (kind) =>
      (await all('notifications'))
        .filter((notification) => notification.kind === kind)
        .map(({ userId }) => userId)
        .sort(),
  };
}

export const refused = (call, reason) => expect(call).rejects.toMatchObject({ reason });
