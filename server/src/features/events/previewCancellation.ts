import { salesTotalsOf } from '@footlight/domain';
import type { Handler } from '../../core/feature';
import { find } from '../../core/read';
import { commitmentsOf } from './commitments';
import { loadOwnEvent } from './ownEvent';

export const previewCancellation: Handler<'events', 'previewCancellation'> = async (
  call,
  { eventId },
) => {
  const event = await loadOwnEvent(call, eventId);
  const [{ hasOrders, openBookings }, sales] = await Promise.all([
    commitmentsOf(call, event),
    find(call.collection('eventSales').doc(eventId)),
  ]);
  const { netCents, sold, guests } = salesTotalsOf(sales);
  return {
    refundCents: netCents,
    currency: event.currency,
    tickets: sold + guests,
    openBookings,
    canDelete: !hasOrders && openBookings === 0,
  };
};
