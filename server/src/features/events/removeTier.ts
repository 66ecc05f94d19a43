import { eventsRefusal, lowestTierPrice } from '@footlight/domain';
import type { Handler } from '../../core/feature';
import { requireRole } from '../../core/guards';
import { loadEditableEvent, tiersOf } from './ownEvent';

export const removeTier: Handler<'events', 'removeTier'> = async (call, { eventId, tierId }) => {
  await requireRole(call, 'promoter');
  await call.db.runTransaction(async (transaction) => {
    const event = await loadEditableEvent(call, eventId, transaction);
    const tiers = await tiersOf(call, eventId, transaction);
    const tier = tiers.find(({ id }) => id === tierId);
    if (!tier) return;
    // A lapsed order counts too: its money may still arrive.
    const orders = call.collection('orders').where('tierId', '==', tierId).limit(1);
    if (tier.sold > 0 || !(await transaction.get(orders)).empty)
      throw eventsRefusal('tierHasOrders');
    const others = tiers.filter((each) => each !== tier);
    if (event.status === 'published' && others.length === 0) throw eventsRefusal('needsTier');
    transaction.delete(call.collection('ticketTiers').doc(tierId));
    transaction.update(call.collection('events').doc(eventId), {
      fromPriceCents: lowestTierPrice(others),
    });
  });
};
