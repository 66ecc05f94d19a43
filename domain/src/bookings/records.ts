import type { Rate } from '../acts/records';
import type { Span } from '../core';
import type { City } from '../places/records';

export type BookingState =
  | 'requested'
  | 'accepted'
  | 'paid'
  | 'completed'
  | 'cancelled'
  | 'declined'
  | 'expired'
  | 'disputed';

export interface Quote {
  subtotalCents: number;
  feeCents: number;
  totalCents: number;
  payoutCents: number;
}

export interface Booking extends Span, Rate, Quote {
  id: string;
  customerId: string;
  entertainerId: string;
  /** Both ids, so that one query finds a person's bookings on either side. */
  partyIds: string[];
  customerName: string;
  customerVerified: boolean;
  stageName: string;
  actThumbKey: string | null;
  serviceId: string;
  serviceTitle: string;
  /** The venue's. */
  timeZone: string;
  venueAddress: string;
  venueCity: City;
  venueLat: number;
  venueLng: number;
  eventType: string;
  note: string;
  /** The promoter's event that this booking is for. */
  eventId: string | null;
  currency: string;
  state: BookingState;
  paymentId: string | null;
  refundedCents: number;
  cancelledBy: string | null;
  acceptedAt: Date | null;
  paidAt: Date | null;
  createdAt: Date;
}

export interface BookingsCollections {
  bookings: Booking;
}
