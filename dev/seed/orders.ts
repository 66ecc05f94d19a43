import { after, HOUR, MINUTE, minuteIn, type LiveEvent, type TicketTier } from '@footlight/domain';
import { load } from '../../server/src/core/read';
import { tiersOf } from '../../server/src/features/events/ownEvent';
import { refundTickets } from '../../server/src/features/tickets/refundTickets';
import { LOGINS } from '../logins';
import { AUSTIN } from '../world/cities';
import { pay } from '../world/payments';
import { addCrowd, buyTickets, holdTickets } from '../world/tickets';
import type { World } from '../world/world';
import { EVENT_IDS } from './events';

interface Demand {
  /** Seats that the crowd buys, for each tier in order. */
  seats: number[];
  /** How many moments the orders arrive at. */
  waves: number;
  /** The Member login's order. */
  member?: { tier: number; qty: number };
  refunds?: number;
}

const DEMAND: Partial<Record<keyof typeof EVENT_IDS, Demand>> = {
  afterglow: { seats: [200, 150, 39], waves: 34, member: { tier: 1, qty: 2 }, refunds: 3 },
  running: { seats: [104, 22], waves: 12, member: { tier: 0, qty: 1 } },
  ended: { seats: [128, 26], waves: 13, member: { tier: 1, qty: 2 }, refunds: 1 },
  comedy: { seats: [41, 16], waves: 7 },
  concert: { seats: [27, 6], waves: 5 },
  porch: { seats: [38], waves: 1, member: { tier: 0, qty: 3 } },
  flamenco: { seats: [52], waves: 1 },
};

const GIVEN_NAMES = 'Amara Ben Chloé Dev Elena Finn Grace Hiro Inés Jamal Kai Lena Mateo'.split(
  ' ',
);
const FAMILY_NAMES = 'Abbott Bauer Chen Diaz Ellis Flores Gupta Hale Ito Novak O’Neil'.split(' ');
const ORDER_SIZES = [2, 4, 6, 2, 3, 8, 4, 1, 5, 2, 10];

/** From publication to a few minutes ago: ever closer together, and not in the small hours. */
function waveTime(event: LiveEvent, now: Date, progress: number): Date {
  const last = after(event.startAt < now ? event.startAt : now, -12 * MINUTE);
  const onSaleFor = last.getTime() - (event.publishedAt ?? last).getTime() - 10 * HOUR;
  const time = after(last, -Math.round(onSaleFor * (1 - progress) ** 1.8));
  const isNight = progress < 1 && minuteIn(time, event.timeZone) < 8 * 60;
  return isNight ? after(time, -8 * HOUR) : time;
}

function splitIntoOrders(
  tiers: TicketTier[],
  seats: number[],
): { tier: TicketTier; qty: number }[] {
  const orders = tiers.flatMap((tier, index) => {
    const wanted = seats[index] ?? 0;
    const sizes: number[] = [];
    for (let left = wanted; left > 0; left -= sizes.at(-1) ?? 0) {
      sizes.push(Math.min(left, ORDER_SIZES[(sizes.length + index) % ORDER_SIZES.length] ?? 1));
    }
    // A tier that sells out does so early.
    const pace = wanted === tier.quantity ? 0.45 : 1;
    return sizes.map((qty, position) => ({ tier, qty, due: (pace * position) / sizes.length }));
  });
  return orders.sort((a, b) => a.due - b.due);
}

async function sell(world: World, crowd: string[], eventId: string, demand: Demand): Promise<void> {
  const { seats, waves, member, refunds = 0 } = demand;
  const event = await load(world.collection('events').doc(eventId));
  const tiers = await tiersOf(world, eventId);
  const queue = splitIntoOrders(tiers, seats);
  for (let wave = 1; wave <= waves; wave++) {
    const then = world.at(waveTime(event, world.now(), wave / waves));
    const arriving = queue.splice(0, Math.ceil(queue.length / (waves - wave + 1)));
    const [orderId] = await Promise.all(
      arriving.map(async ({ tier, qty }, index) => {
        const uid = crowd[(queue.length + index + waves * 5) % crowd.length] ?? '';
        const { id, state } = await holdTickets(then, uid, tier, qty);
        if (state === 'pending') await pay(then, uid, { kind: 'order', id });
        return tier.quantity === seats[tier.order] ? [] : id;
      }),
    ).then((ids) => ids.flat());
    if (orderId && wave < waves - 2 && wave >= waves - 2 - refunds) {
      await refundTickets(then, { orderId, ticketIds: [`${orderId}-0`] });
    }
  }
  const tier = member && tiers[member.tier];
  if (tier) {
    await buyTickets(
      world.at(waveTime(event, world.now(), 0.5)),
      LOGINS.member.id,
      tier,
      member.qty,
    );
  }
}

export async function seedOrders(world: World): Promise<void> {
  const crowd = await addCrowd(world, GIVEN_NAMES.length * FAMILY_NAMES.length, (index) => ({
    displayName: `${GIVEN_NAMES[index % GIVEN_NAMES.length]} ${FAMILY_NAMES[index % FAMILY_NAMES.length]}`,
    city: AUSTIN,
  }));
  await Promise.all(
    Object.entries(DEMAND).map(([name, demand]) =>
      sell(world, crowd, EVENT_IDS[name as keyof typeof DEMAND], demand),
    ),
  );
}
