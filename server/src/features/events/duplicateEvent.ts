import { after, nextEdition } from '@footlight/domain';
import type { Handler } from '../../core/feature';
import { requireRole } from '../../core/guards';
import { fixedId } from '../../core/ids';
import { find } from '../../core/read';
import { newDraft } from './newDraft';
import { loadOwnEvent, tiersOf } from './ownEvent';

/** The lineup isn't copied: no act has agreed to the new date. */
export const duplicateEvent: Handler<'events', 'duplicate'> = async (call, input) => {
  const promoter = await requireRole(call, 'promoter');
  const original = await loadOwnEvent(call, input.eventId);
  const tiers = await tiersOf(call, original.id);
  const eventId = fixedId('copy', original.id, input.requestKey);
  const ref = call.collection('events').doc(eventId);
  const span = nextEdition(original, original.timeZone, call.now());

  await call.db.runTransaction(async (transaction) => {
    if (await find(ref, transaction)) return;
    transaction.set(ref, { ...original, ...span, ...newDraft(call, eventId, promoter) });
    for (const { name, priceCents, currency, quantity, order, ...tier } of tiers) {
      const id = fixedId('tier', eventId, tier.id);
      const salesEndAt = after(span.endAt, tier.salesEndAt.getTime() - original.endAt.getTime());
      const copy = { id, eventId, name, priceCents, currency, quantity, order, salesEndAt };
      transaction.set(call.collection('ticketTiers').doc(id), { ...copy, sold: 0 });
    }
  });
  return { eventId };
};
