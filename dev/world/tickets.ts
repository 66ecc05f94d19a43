import {
  ticketIdsOf,
  type Order,
  type Ticket,
  type TicketTier,
  type User,
} from '@footlight/domain';
import { randomUUID } from 'node:crypto';
import { load } from '../../server/src/core/read';
import { pay } from './payments';
import { addPerson } from './people';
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

/** The holder sends a link, and the friend claims it. */
export async function passOn(
  world: World,
  { id: ticketId, holderId }: Pick<Ticket, 'id' | 'holderId'>,
  friendId: string,
): Promise<Ticket> {
  const { token } = await world.call(holderId, 'tickets', 'offerTicket', { ticketId });
  await world.call(friendId, 'tickets', 'claimTicket', { ticketId, token });
  return load(world.collection('tickets').doc(ticketId));
}

/** Many Members in one write, with their ids in order. Only the first has a sign-in. */
export async function addCrowd(
  world: World,
  size: number,
  detailsOf = (index: number): Partial<User> => ({ displayName: `Buyer ${index + 1}` }),
): Promise<string[]> {
  const first = await addPerson(world, detailsOf(0));
  const batch = world.db.batch();
  const ids = [first.id];
  for (let index = 1; index < size; index++) {
    const id = `${first.id}-${String(index).padStart(4, '0')}`;
    const own = { id, authId: id, email: `${id}@footlight.test` };
    batch.set(world.collection('users').doc(id), { ...first, ...detailsOf(index), ...own });
    ids.push(id);
  }
  await batch.commit();
  return ids;
}
