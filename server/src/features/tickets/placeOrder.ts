import { orderSizeRefusal } from '@footlight/domain';
import type { Handler } from '../../core/feature';
import { fixedId } from '../../core/ids';
import { confirmFreeOrder } from './confirmFreeOrder';
import { holdSeats } from './holdSeats';

export const placeOrder: Handler<'tickets', 'placeOrder'> = async (
  call,
  { requestKey, ...wish },
) => {
  const refusal = orderSizeRefusal(wish.qty);
  if (refusal) throw refusal;
  // Seats that nobody could pay for are not held.
  if (wish.priceCents > 0) call.port('payments');
  const id = fixedId('order', call.uid, requestKey);
  const order = await holdSeats(call, { ...wish, id, buyerId: call.uid });
  const isFree = order.totalCents === 0 && order.state === 'pending';
  return { id, state: isFree ? await confirmFreeOrder(call, order) : order.state };
};
