import { randomUUID } from 'node:crypto';
import { list } from '../../server/src/core/read';
import { addBooking, requestInput, type BookingPlan } from '../world/bookings';
import { NEW_YORK } from '../world/cities';
import type { World } from '../world/world';
import { afternoonIn, storePhoto, type Sample } from './sample';
import { row, SIGNED_IN, type SampleCall } from './SampleCall';

const PARTIES = ['customer', 'entertainer'] as const;
const ENTERTAINERS = ['entertainer', 'applicant'] as const;
const near = { lat: NEW_YORK.lat, lng: NEW_YORK.lng };
const returnUrl = 'footlight://earnings';

export function bookingCalls(
  world: World,
  { ids, act, bookings, mediaId, refundId }: Sample,
): SampleCall[] {
  const plan = (days: number): BookingPlan => ({
    customerId: ids.customer,
    act,
    ...afternoonIn(world, days),
  });
  const requested = (days: number) => async () => ({
    bookingId: (await addBooking(world, plan(days))).id,
  });
  const played = { bookingId: bookings.played.id };
  const purchase = { kind: 'booking', id: bookings.accepted.id } as const;
  return [
    row('discover', 'search', SIGNED_IN, { near, text: 'dj' }),
    row('discover', 'browse', SIGNED_IN, { near }),
    row('discover', 'saved', SIGNED_IN, { near }),
    row('discover', 'similar', PARTIES, { bookingId: bookings.paid.id }),
    row('bookings', 'request', SIGNED_IN, () => requestInput(world, plan(30))),
    row('bookings', 'accept', ['entertainer'], { bookingId: bookings.requested.id }),
    row('bookings', 'decline', ['entertainer'], requested(31)),
    row('bookings', 'withdraw', PARTIES, { bookingId: bookings.requested.id }),
    row('payments', 'createPayment', ['customer'], { ...purchase, returnUrl }),
    row('payments', 'getStatus', ['customer'], purchase),
    row('bookings', 'cancel', PARTIES, {
      bookingId: bookings.paid.id,
      shownRefundCents: bookings.paid.totalCents,
    }),
    row('bookings', 'complete', PARTIES, played),
    row('reviews', 'write', ['customer'], { ...played, rating: 4, text: 'Good fun.' }),
    row('reviews', 'reply', ['entertainer'], async () => {
      const [review] = await list(
        world.collection('reviews').where('bookingId', '==', played.bookingId),
      );
      return { reviewId: review?.id ?? '', reply: 'Thank you!' };
    }),
    row('bookings', 'dispute', PARTIES, { ...played, reason: 'Left an hour early.' }),
    row('bookings', 'decideDispute', ['admin'], {
      ...played,
      refundPercent: 40,
      note: 'Both agree.',
    }),
    row('payments', 'startPayoutLink', [...ENTERTAINERS, 'promoter', 'stranger'], { returnUrl }),
    row('payments', 'confirmPayoutLink', [...ENTERTAINERS, 'promoter', 'stranger'], {}),
    row('payments', 'retrySending', ['admin'], { kind: 'refund', id: refundId }),
    row('acts', 'addMedia', ['entertainer'], async () => ({
      requestKey: randomUUID(),
      key: await storePhoto(world, act.id, 'public'),
    })),
    row('acts', 'removeMedia', ['entertainer'], { mediaId }),
    row('acts', 'move', ENTERTAINERS, { cityId: NEW_YORK.id }),
    row('acts', 'pause', ENTERTAINERS, {}),
    row('acts', 'publish', ENTERTAINERS, {}),
    row('acts', 'create', ['applicant', 'entertainer'], {
      stageName: 'Kit Kat',
      categories: ['mc'],
      bio: '',
      travelRadiusKm: 50,
      gapMinutes: 0,
      cityId: NEW_YORK.id,
    }),
  ];
}
