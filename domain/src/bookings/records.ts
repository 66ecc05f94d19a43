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

export const OCCASIONS = [
  'birthday',
  'wedding',
  'party',
  'corporate',
  'clubNight',
  'festival',
  'other',
] as const;
export type Occasion = (typeof OCCASIONS)[number];

export type BookingSide = 'customer' | 'entertainer';
export type BookingActor = BookingSide | 'admin' | 'system';

export type BookingStep =
  | 'accept'
  | 'decline'
  | 'displace'
  | 'withdraw'
  | 'missReply'
  | 'pay'
  | 'missPayment'
  | 'cancel'
  | 'complete'
  | 'dispute'
  | 'settle'
  | 'refundAll';

export interface BookingMove {
  step: BookingStep;
  by: BookingActor;
  at: Date;
}

export interface DisputeDecision {
  refundPercent: number;
  at: Date;
  note: string;
}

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
  eventType: Occasion;
  note: string;
  /** The promoter's event that this booking is for. */
  eventId: string | null;
  currency: string;
  state: BookingState;
  paymentId: string | null;
  refundedCents: number;
  /** The entertainer's share once it is settled: on completion, cancellation or a decision. */
  earnedCents: number;
  cancelledBy: string | null;
  /** What was said when declining, withdrawing, cancelling or disputing. */
  reason: string;
  decision: DisputeDecision | null;
  /** The stars of its review, once there is one. */
  rating: number | null;
  /** At most five, since no step can be taken twice. */
  history: BookingMove[];
  /** When the clock next moves the booking on, and when someone is next reminded. */
  dueAt: Date | null;
  remindAt: Date | null;
  acceptedAt: Date | null;
  paidAt: Date | null;
  createdAt: Date;
}

export interface BookingsCollections {
  bookings: Booking;
}
