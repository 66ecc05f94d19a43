import {
  EVENT_LIMITS,
  OPEN_BOOKING_STATES,
  type Booking,
  type BookingState,
  type LiveEvent,
} from '@footlight/domain';
import type { Transaction } from 'firebase-admin/firestore';
import type { Context } from '../../core/context';
import { list } from '../../core/read';

export function bookingsFor(
  context: Context,
  event: LiveEvent,
  states: BookingState[],
  transaction?: Transaction,
): Promise<Booking[]> {
  const bookings = context
    .collection('bookings')
    .where('eventId', '==', event.id)
    .where('customerId', '==', event.promoterId)
    .where('state', 'in', states);
  return list(bookings.limit(EVENT_LIMITS.bookings), transaction);
}

/** What other people have at stake in an event, and so what keeps it from being deleted. */
export async function commitmentsOf(
  context: Context,
  event: LiveEvent,
  transaction?: Transaction,
): Promise<{ hasOrders: boolean; openBookings: number }> {
  const [orders, openBookings] = await Promise.all([
    list(context.collection('orders').where('eventId', '==', event.id).limit(1), transaction),
    bookingsFor(context, event, OPEN_BOOKING_STATES, transaction),
  ]);
  return { hasOrders: orders.length > 0, openBookings: openBookings.length };
}
