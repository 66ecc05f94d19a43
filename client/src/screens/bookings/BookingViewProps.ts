import type { Booking, BookingSide } from '@footlight/domain';

/** A booking as the party on `side` sees it at `now`. */
export interface BookingViewProps {
  booking: Booking;
  side: BookingSide;
  now: Date;
}
