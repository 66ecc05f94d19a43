import {
  commonRefusal,
  eventSalesStop,
  orderSizeRefusal,
  seatsLeftIn,
  shortageRefusal,
  ticketsRefusal,
} from '@footlight/domain';
import type { Context } from '../../core/context';
import { fixedId } from '../../core/ids';
import { find, load } from '../../core/read';
import { draftOrder } from './draftOrder';
import { issueTickets } from './issueTickets';
import { readSeating } from './seating';

export interface GuestRequest {
  requestKey: string;
  eventId: string;
  tierId: string;
  qty: number;
  name: string;
}

/**
 * Free tickets in the guest's name, also after a tier's sales have ended. The promoter holds them,
 * so a guest needs no account and can be sent a link. The caller checks who is asking.
 */
export async function issueGuestTickets(
  context: Context,
  { requestKey, eventId, tierId, qty, name }: GuestRequest,
): Promise<{ orderId: string }> {
  const badSize = orderSizeRefusal(qty);
  if (badSize) throw badSize;
  const id = fixedId('guest', eventId, requestKey);
  await context.db.runTransaction(async (transaction) => {
    if (await find(context.collection('orders').doc(id), transaction)) return;
    const event = await load(context.collection('events').doc(eventId), transaction);
    const stop = eventSalesStop(event, context.now());
    if (stop) throw ticketsRefusal(stop);
    const seating = await readSeating(context, transaction, { wanted: [{ tierId, qty }] });
    const tier = seating.tier(tierId);
    if (tier?.eventId !== eventId) throw commonRefusal('notFound');
    const shortage = shortageRefusal(seatsLeftIn(tier), qty);
    if (shortage) throw shortage;
    seating.take(tier, qty);
    seating.save();
    const guest = { buyerId: event.promoterId, buyerName: name, isGuest: true };
    const order = draftOrder(event, tier, { ...guest, id, qty, createdAt: context.now() });
    issueTickets(context, transaction, event, [order]);
  });
  return { orderId: id };
}
