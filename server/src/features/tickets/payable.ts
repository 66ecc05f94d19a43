import {
  commonRefusal,
  eventSalesStop,
  isHoldLive,
  ticketsRefusal,
  type Order,
  type Payment,
  type ReturnCause,
} from '@footlight/domain';
import { load } from '../../core/read';
import type { Payable } from '../payments/payable';
import { settleOrders } from './settleOrders';

export const orderPayable: Payable = {
  async bill(call, id) {
    const order = await load(call.collection('orders').doc(id));
    if (order.buyerId !== call.uid) throw commonRefusal('notFound');
    if (order.paidAt) throw ticketsRefusal('alreadyPaid');
    const event = await load(call.collection('events').doc(order.eventId));
    const stop = eventSalesStop(event, call.now());
    if (stop) throw ticketsRefusal(stop);
    if (!isHoldLive(order, call.now()) || order.totalCents === 0) throw ticketsRefusal('holdOver');
    return {
      sellerId: order.promoterId,
      groupId: order.eventId,
      title: event.title,
      itemId: order.tierId,
      itemName: order.tierName,
      qty: order.qty,
      feeCents: 0,
      amountCents: order.totalCents,
      currency: order.currency,
    };
  },

  reads: (context, { purchase, groupId }) => [
    context.collection('orders').doc(purchase.id),
    context.collection('events').doc(groupId),
  ],

  async settle(context, transaction, { paid, failed, stored }) {
    const orderOf = ({ id, purchase }: Payment): Order[] => {
      const order = stored(context.collection('orders').doc(purchase.id));
      return order && !order.paidAt ? [{ ...order, paymentId: id }] : [];
    };
    const [first] = [...paid, ...failed];
    const event = first && stored(context.collection('events').doc(first.groupId));
    if (!event) return new Map(paid.map(({ id }) => [id, 'tooLate']));
    const refused = await settleOrders(context, transaction, {
      event,
      paid: paid.flatMap(orderOf),
      declined: failed.flatMap(orderOf),
    });
    const returned = new Map<string, ReturnCause>();
    for (const payment of paid) {
      const ending = refused.get(payment.purchase.id);
      if (ending) returned.set(payment.id, ending === 'soldOut' ? ending : 'tooLate');
      else if (orderOf(payment).length === 0) returned.set(payment.id, 'alreadyPaid');
    }
    return returned;
  },
};
