import type { Booking } from './records';

/** `venueAddress` is empty once the customer's account is deleted. */
export function formatVenue({ venueAddress, venueCity }: Booking): string {
  return [venueAddress, venueCity.name].filter(Boolean).join(', ');
}
