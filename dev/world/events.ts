import { after, DAY, eventCell, HOUR, type LiveEvent, type TicketTier } from '@footlight/domain';
import { NEW_YORK } from './cities';
import { addVerified } from './people';
import type { World } from './world';

type TierPlan = Pick<TicketTier, 'name' | 'priceCents' | 'quantity'> & Partial<TicketTier>;

export interface EventPlan extends Partial<LiveEvent> {
  tiers?: TierPlan[];
}

/** A published event: by default six hours in New York in two weeks, with 100 seats at 25.00. */
export async function addEvent(
  world: World,
  {
    id = world.collection('events').doc().id,
    promoterId,
    city = NEW_YORK,
    lat = city.lat,
    lng = city.lng,
    startAt = after(world.now(), 14 * DAY),
    endAt = after(startAt, 6 * HOUR),
    tiers: plans = [{ name: 'General', priceCents: 2500, quantity: 100 }],
    ...details
  }: EventPlan = {},
): Promise<LiveEvent & { tiers: TicketTier[] }> {
  const { currency } = world.settings;
  const promoterName = details.promoterName ?? 'Juno Vale';
  const event: LiveEvent = {
    id,
    promoterId:
      promoterId ?? (await addVerified(world, 'promoter', { displayName: promoterName })).id,
    promoterName,
    title: 'Afterglow',
    description: 'House and disco until the lights come up.',
    posterKey: null,
    category: 'club',
    startAt,
    endAt,
    timeZone: city.timeZone,
    venueName: 'The Kiln',
    address: '410 Alder Street',
    city,
    lat,
    lng,
    cell: eventCell({ lat, lng }),
    lineupIds: [],
    lineup: [],
    status: 'published',
    salesStopped: false,
    changedAt: null,
    hasStaleCopies: false,
    fromPriceCents: plans.length > 0 ? Math.min(...plans.map((tier) => tier.priceCents)) : null,
    currency,
    publishedAt: details.status === 'draft' ? null : world.now(),
    createdAt: world.now(),
    ...details,
  };
  const tiers = plans.map((plan, order): TicketTier => ({
    id: `${id}_${order}`,
    eventId: id,
    currency,
    sold: 0,
    salesEndAt: endAt,
    order,
    ...plan,
  }));
  const batch = world.db.batch();
  batch.set(world.collection('events').doc(id), event);
  for (const tier of tiers) batch.set(world.collection('ticketTiers').doc(tier.id), tier);
  await batch.commit();
  return { ...event, tiers };
}
