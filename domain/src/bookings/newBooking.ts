import type { User } from '../account/records';
import { maskService } from '../acts/derived';
import type { EntertainerProfile, Service } from '../acts/records';
import type { Span } from '../core';
import type { City } from '../places/records';
import { quoteBooking } from './quote';
import type { Booking } from './records';
import { bookingAlarms } from './reminders';

interface NewBookingInput extends Pick<
  Booking,
  'id' | 'venueAddress' | 'eventType' | 'note' | 'eventId' | 'currency'
> {
  customer: User;
  act: EntertainerProfile;
  service: Service;
  city: City;
  span: Span;
}

/** Copies the names and freezes the price, so that later edits change nothing that was agreed. */
export function newBooking(
  { customer, act, service, city, span, ...details }: NewBookingInput,
  now: Date,
): Booking {
  const rate = { rateType: service.rateType, rateCents: service.rateCents };
  const progress = {
    ...span,
    state: 'requested',
    acceptedAt: null,
    decision: null,
    createdAt: now,
  } as const;
  return {
    ...details,
    ...rate,
    ...progress,
    ...quoteBooking({ ...rate, ...span }),
    ...bookingAlarms(progress, now),
    customerId: customer.id,
    entertainerId: act.id,
    partyIds: [customer.id, act.id],
    customerName: customer.displayName,
    customerVerified: customer.verification === 'verified',
    stageName: act.stageName,
    actThumbKey: act.thumbKey,
    serviceId: service.id,
    serviceTitle: maskService(service, act).title,
    timeZone: city.timeZone,
    venueCity: city,
    venueLat: city.lat,
    venueLng: city.lng,
    paymentId: null,
    paidAt: null,
    refundedCents: 0,
    earnedCents: 0,
    cancelledBy: null,
    reason: '',
    rating: null,
    history: [],
  };
}
