import { after, HOUR, lowestTierPrice, seatsLeftIn, type TicketTier } from '@footlight/domain';
import type { Context } from '../../core/context';
import type { Change, Job } from '../../core/feature';
import { find, sweepOver } from '../../core/read';
import { tiersOf } from './ownEvent';

/** Keeps a list's "from" price to what can still be bought. */
export async function refreshOffer(context: Context, eventId: string): Promise<void> {
  const ref = context.collection('events').doc(eventId);
  const [event, tiers] = await Promise.all([find(ref), tiersOf(context, eventId)]);
  const withSeats = tiers.filter((tier) => seatsLeftIn(tier) > 0);
  const lowest = lowestTierPrice(withSeats.filter(({ salesEndAt }) => salesEndAt > context.now()));
  const offer = lowest ?? (withSeats.length > 0 ? 'closed' : 'soldOut');
  if (!event || tiers.length === 0 || event.offer === offer) return;
  await ref.update({ offer });
  // A transaction would lock the tiers against buyers, so look again instead.
  await refreshOffer(context, eventId);
}

export async function followTier(
  context: Context,
  { before, after: now }: Change<TicketTier>,
): Promise<void> {
  const terms = (tier: TicketTier | null): string =>
    String(tier && [tier.priceCents, Number(tier.salesEndAt), seatsLeftIn(tier) > 0]);
  const tier = now ?? before;
  if (tier && terms(before) !== terms(now)) await refreshOffer(context, tier.eventId);
}

export const closeOffers: Job = (context) => {
  const now = context.now();
  const justClosed = context
    .collection('ticketTiers')
    .where('salesEndAt', '>', after(now, -HOUR))
    .where('salesEndAt', '<=', now);
  return sweepOver(justClosed, ({ eventId }) => refreshOffer(context, eventId));
};
