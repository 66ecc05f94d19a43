import {
  EVENT_LIMITS,
  eventsRefusal,
  OPEN_BOOKING_STATES,
  type LiveEvent,
} from '@footlight/domain';
import type { Context } from '../../core/context';
import { bookingsFor } from './commitments';

/** Lineup queries read `EVENT_LIMITS.bookings` documents, so a further booking would be left out. */
export async function requireBookingCapacity(context: Context, event: LiveEvent): Promise<void> {
  const bookings = await bookingsFor(context, event, [...OPEN_BOOKING_STATES, 'completed']);
  if (bookings.length >= EVENT_LIMITS.bookings)
    throw eventsRefusal('tooManyBookings', { max: EVENT_LIMITS.bookings });
}
