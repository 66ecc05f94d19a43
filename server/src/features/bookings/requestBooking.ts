import {
  bookingsRefusal,
  bookingStateAt,
  gigTimeRefusal,
  gigVenueRefusal,
  isEventClosed,
  maskContacts,
  newBooking,
  overlaps,
  type Booking,
} from '@footlight/domain';
import type { Call, Handler } from '../../core/feature';
import { requireRole } from '../../core/guards';
import { fixedId } from '../../core/ids';
import { find, list, load } from '../../core/read';
import { loadOwnEvent } from '../events/ownEvent';
import { requireBookingCapacity } from '../events/requireBookingCapacity';
import { requireCity } from '../places/cities';
import { tellParties } from './announce';
import { requirePerformer } from './bookableAct';
import { releaseUnpaidSlots } from './deadlines';

const MAX_WAITING_WITH_ONE_ACT = 20;

async function requireBookableEvent(call: Call, eventId: string): Promise<void> {
  const event = await loadOwnEvent(call, eventId);
  if (isEventClosed(event, call.now())) throw bookingsRefusal('eventClosed');
  await requireBookingCapacity(call, event);
}

/** Spares the act's inbox. Nothing depends on it being exact, so it takes no locks. */
async function refuseRepeats(call: Call, booking: Booking): Promise<void> {
  const requests = await list(
    call
      .collection('bookings')
      .where('customerId', '==', booking.customerId)
      .where('entertainerId', '==', booking.entertainerId)
      .where('state', '==', 'requested')
      .limit(MAX_WAITING_WITH_ONE_ACT),
  );
  const waiting = requests.filter(
    (other) => other.id !== booking.id && bookingStateAt(other, call.now()) === 'requested',
  );
  if (waiting.length === MAX_WAITING_WITH_ONE_ACT)
    throw bookingsRefusal('tooManyWaiting', { limit: waiting.length });
  if (waiting.some((other) => overlaps(other, booking))) throw bookingsRefusal('alreadyRequested');
}

export const requestBooking: Handler<'bookings', 'request'> = async (call, input) => {
  const customer = await requireRole(call, 'member');
  const ref = call.collection('bookings').doc(fixedId(call.uid, input.requestKey));
  const answer = { bookingId: ref.id };
  const [earlier, service] = await Promise.all([
    find(ref),
    find(call.collection('services').doc(input.serviceId)),
  ]);
  if (earlier) return answer;
  if (input.eventId) await requireBookableEvent(call, input.eventId);
  if (!service?.active) throw bookingsRefusal('serviceGone');

  const actId = service.entertainerId;
  if (actId === call.uid) throw bookingsRefusal('ownAct');
  const [performer, act] = await Promise.all([
    requirePerformer(call, actId),
    find(call.collection('entertainerProfiles').doc(actId)),
  ]);
  if (!act?.published) throw bookingsRefusal('actUnavailable');
  if (performer.blockedUserIds.includes(call.uid) || customer.blockedUserIds.includes(actId)) {
    throw bookingsRefusal('blocked');
  }

  const now = call.now();
  const city = requireCity(input.cityId);
  const span = { startAt: input.startAt, endAt: input.endAt };
  const booking = newBooking(
    {
      id: ref.id,
      customer,
      act,
      service,
      city,
      span,
      // With no country, a house number and a postcode aren't taken for a local phone number.
      venueAddress: maskContacts(input.street, ''),
      eventType: input.eventType,
      note: maskContacts(input.note, (customer.city ?? city).country),
      eventId: input.eventId ?? null,
      currency: call.settings.currency,
    },
    now,
  );

  await releaseUnpaidSlots(call, actId);
  await call.db.runTransaction(async (transaction) => {
    const [duplicate, schedule] = await Promise.all([
      find(ref, transaction),
      load(call.collection('schedules').doc(actId), transaction),
      // Read again under a lock, so that the act can't drop its role during the commit.
      requirePerformer(call, actId, transaction),
    ]);
    if (duplicate) return;
    const refusal =
      gigVenueRefusal(act, city) ??
      gigTimeRefusal({ span, schedule, minHours: service.minHours, now });
    if (refusal) throw refusal;
    const { totalCents, currency } = booking;
    if (totalCents !== input.shownTotalCents)
      throw bookingsRefusal('priceChanged', { totalCents, currency });
    await refuseRepeats(call, booking);
    transaction.set(ref, booking);
    tellParties(call, transaction, booking, { entertainer: 'bookingRequested' });
  });
  return answer;
};
