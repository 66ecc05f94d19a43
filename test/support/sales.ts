import { salesTotalsOf, turnoutOf } from '@footlight/domain';
import { addEvent } from '../../dev/world/events';
import { addPerson } from '../../dev/world/people';
import { buyTickets } from '../../dev/world/tickets';
import { find } from '../../server/src/core/read';

export const salesOf = (world, event) => find(world.collection('eventSales').doc(event.id));
export const attendanceOf = (world, event) => find(world.collection('attendance').doc(event.id));
export const totalsOf = async (world, event) => salesTotalsOf(await salesOf(world, event));
export const headCount = async (world, event) => turnoutOf(await attendanceOf(world, event));

/** An event for which Maya Okafor has bought tickets of the first tier. */
export async function addSoldNight(world, { qty = 1, ...plan } = {}) {
  const [event, buyer] = await Promise.all([
    addEvent(world, plan),
    addPerson(world, { displayName: 'Maya Okafor' }),
  ]);
  const [tier] = event.tiers;
  const { order, tickets } = await buyTickets(world, buyer.id, tier, qty);
  return { world, event, tier, buyer, order, tickets, ticket: tickets[0] };
}

export function refundAsPromoter(world, event, ...tickets) {
  return world.call(event.promoterId, 'sales', 'refund', {
    orderId: tickets[0].orderId,
    ticketIds: tickets.map(({ id }) => id),
  });
}
