import {
  commonRefusal,
  EVENT_LIMITS,
  eventsRefusal,
  lowestTierPrice,
  maxTicketPriceCents,
} from '@footlight/domain';
import type { Handler } from '../../core/feature';
import { requireRole } from '../../core/guards';
import { fixedId } from '../../core/ids';
import { loadEditableEvent, tiersOf } from './ownEvent';

export const saveTier: Handler<'events', 'saveTier'> = async (call, input) => {
  await requireRole(call, 'promoter');
  const { eventId, details } = input;
  const tierId = input.tierId ?? fixedId('tier', eventId, input.requestKey);
  // Holding seats writes the same document, so `sold` can't pass the new quantity unseen.
  await call.db.runTransaction(async (transaction) => {
    const { currency, endAt, fromPriceCents } = await loadEditableEvent(call, eventId, transaction);
    const tiers = await tiersOf(call, eventId, transaction);
    const before = tiers.find(({ id }) => id === tierId);
    const others = tiers.filter((tier) => tier !== before);
    const { salesEndAt = endAt } = details;
    const maxCents = maxTicketPriceCents(currency);

    if (input.tierId && !before) throw commonRefusal('notFound');
    if (others.length >= EVENT_LIMITS.tiers)
      throw eventsRefusal('tooManyTiers', { max: EVENT_LIMITS.tiers });
    if (others.some(({ name }) => name.toLowerCase() === details.name.toLowerCase()))
      throw eventsRefusal('tierNameTaken');
    if (details.priceCents > maxCents) throw eventsRefusal('priceTooHigh', { maxCents, currency });
    if (before && details.quantity < before.sold)
      throw eventsRefusal('belowSold', { sold: before.sold });
    if (salesEndAt > endAt) throw eventsRefusal('salesEndAfterEvent');

    const order = (others.at(-1)?.order ?? -1) + 1;
    transaction.set(call.collection('ticketTiers').doc(tierId), {
      ...(before ?? { id: tierId, eventId, currency, sold: 0, order }),
      ...details,
      salesEndAt,
    });
    const lowest = lowestTierPrice([...others, details]);
    if (lowest !== fromPriceCents)
      transaction.update(call.collection('events').doc(eventId), { fromPriceCents: lowest });
  });
  return { tierId };
};
