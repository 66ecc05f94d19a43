import { ticketIdsOf, type Order, type Ticket, type TicketTier } from '@footlight/domain';
import { randomUUID } from 'node:crypto';
import { load } from '../../server/src/core/read';
import { pay } from './payments';
import type { World } from './world';

type Tier = Pick<TicketTier, 'id' | 'eventId' | 'priceCents'>;

/** Places the order and stops before paying. */
export function holdTickets(
  world: World,
  uid: string,
  { id: tierId, eventId, priceCents }: Tier,
  qty = 1,
  requestKey: string = randomUUID(),
): Promise<Pick<Order, 'id' | 'state'>> {
  return world.call(uid, 'tickets', 'placeOrder', { requestKey, eventId, tierId, qty, priceCents });
}

export async function buyTickets(
  world: World,
  uid: string,
  tier: Tier,
  qty = 1,
): Promise<Order & { order: Order; tickets: Ticket[] }> {
  const { id, state } = await holdTickets(world, uid, tier, qty);
  if (state === 'pending') await pay(world, uid, { kind: 'order', id });
  const [order, ...tickets] = await Promise.all([
    load(world.collection('orders').doc(id)),
    ...ticketIdsOf({ id, qty }).map((each) => load(world.collection('tickets').doc(each))),
  ]);
  return { ...order, order, tickets };
}
