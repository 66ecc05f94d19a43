import { detailsOfEvent } from '@footlight/domain';
import { randomUUID } from 'node:crypto';
import { addEvent } from '../../dev/world/events';
import { find, list } from '../../server/src/core/read';
import { tiersOf } from '../../server/src/features/events/ownEvent';

/** An event, and what its promoter can do to it through the handlers. */
export async function promote(world, plan = {}) {
  const event = await addEvent(world, plan);
  const [tier] = event.tiers;
  const stored = (id = event.id) => find(world.collection('events').doc(id));
  const act = (action, input = {}, uid = event.promoterId) =>
    world.call(
      uid,
      'events',
      action,
      JSON.parse(JSON.stringify({ eventId: event.id, requestKey: randomUUID(), ...input })),
    );
  return {
    event,
    tier,
    stored,
    act,
    storedTiers: (id = event.id) => tiersOf(world, id),
    edit: async (changes, input = {}) =>
      act('save', { details: { ...detailsOfEvent(await stored()), ...changes }, ...input }),
    editTier: (changes) => act('saveTier', { tierId: tier.id, details: { ...tier, ...changes } }),
  };
}

export async function noticeKindsOf(world, uid) {
  const notices = await list(
    world.collection('notifications').where('userId', '==', uid).limit(50),
  );
  return notices.map(({ kind }) => kind).sort();
}
