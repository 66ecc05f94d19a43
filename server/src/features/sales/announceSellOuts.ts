import { addUpSales, tierStanding, type EventSales } from '@footlight/domain';
import type { Context } from '../../core/context';
import type { Change } from '../../core/feature';
import { fixedId } from '../../core/ids';
import { notify } from '../../core/notify';
import { find, load } from '../../core/read';

function issuedIn(sales: EventSales | null, tierId: string): number {
  const { sold, guests } = addUpSales([sales?.tiers[tierId]]);
  return sold + guests;
}

/** Tells the promoter once for each size of a tier, however often its last seat is refunded and resold. */
export async function announceSellOuts(
  context: Context,
  { id: eventId, before, after }: Change<EventSales>,
): Promise<void> {
  for (const tierId of Object.keys(after?.tiers ?? {})) {
    if (issuedIn(after, tierId) <= issuedIn(before, tierId)) continue;
    const tier = await find(context.collection('ticketTiers').doc(tierId));
    if (!tier || !tierStanding(tier, after).isSoldOut) continue;
    const event = await load(context.collection('events').doc(eventId));
    const id = fixedId('tierSoldOut', tierId, String(tier.quantity));
    await context.db.runTransaction(async (transaction) => {
      if (await find(context.collection('notifications').doc(id), transaction)) return;
      notify(context, transaction, {
        id,
        userId: event.promoterId,
        kind: 'tierSoldOut',
        path: `/promoter/events/${eventId}/sales`,
        details: { tier: tier.name, title: event.title },
      });
    });
  }
}
