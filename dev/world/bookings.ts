import {
  quoteBooking,
  type ActionInput,
  type Booking,
  type City,
  type Occasion,
  type Span,
} from '@footlight/domain';
import { randomUUID } from 'node:crypto';
import { load } from '../../server/src/core/read';
import { pay } from './payments';
import type { World } from './world';

export interface BookingPlan extends Span {
  customerId: string;
  act: { id: string; serviceId: string };
  state?: 'requested' | 'accepted' | 'paid';
  eventId?: string;
  /** The act's own by default. */
  city?: City;
  street?: string;
  eventType?: Occasion;
  note?: string;
}

/** What the request form would send. */
export async function requestInput(
  world: World,
  plan: BookingPlan,
): Promise<ActionInput<'bookings', 'request'>> {
  const {
    act,
    startAt,
    endAt,
    eventId,
    street = '410 Alder Street',
    eventType = 'birthday',
    note = '',
  } = plan;
  const service = await load(world.collection('services').doc(act.serviceId));
  const city =
    plan.city ?? (await load(world.collection('entertainerProfiles').doc(act.id))).baseCity;
  return {
    street,
    eventType,
    note,
    eventId,
    requestKey: randomUUID(),
    serviceId: service.id,
    cityId: city.id,
    startAt: startAt.toISOString(),
    endAt: endAt.toISOString(),
    shownTotalCents: quoteBooking({ ...service, startAt, endAt }).totalCents,
  };
}

export function loadBooking(world: World, id: string): Promise<Booking> {
  return load(world.collection('bookings').doc(id));
}

/** Takes a booking as far as `state` through the real handlers. */
export async function addBooking(world: World, plan: BookingPlan): Promise<Booking> {
  const { customerId, act, state = 'requested' } = plan;
  const { bookingId } = await world.call(
    customerId,
    'bookings',
    'request',
    await requestInput(world, plan),
  );
  if (state !== 'requested') await world.call(act.id, 'bookings', 'accept', { bookingId });
  if (state === 'paid') await pay(world, customerId, { kind: 'booking', id: bookingId });
  return loadBooking(world, bookingId);
}
