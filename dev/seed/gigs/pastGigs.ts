import {
  after,
  bookingAfter,
  boundaryAt,
  checkBookingStep,
  DAY,
  dayIn,
  HOUR,
  MINUTE,
  newBooking,
  nextUsualReplyMinutes,
  OCCASIONS,
  ratingWith,
  Refusal,
  shiftDay,
  weekdayOf,
  type Booking,
  type BookingSide,
  type BookingStep,
  type Day,
  type User,
} from '@footlight/domain';
import { load } from '../../../server/src/core/read';
import type { World } from '../../world/world';
import { SEEDED_ACTS, type SeededAct } from '../acts';
import { opinionOf } from './opinions';
import { recordPastMoney } from './pastMoney';

const STREETS: Record<string, string[]> = {
  US: [
    '88 Juniper Lane',
    'The Foundry, 12 Mill Street',
    '1406 Garden Avenue',
    'Harbor Hall, 5 Water Street',
  ],
  DE: ['Lindenstraße 14', 'Alte Brauerei, Uferweg 3', 'Kastanienallee 61'],
};

/** Week 0 is the coming Saturday, or today if it is one. */
export function saturday(today: Day, week: number): Day {
  return shiftDay(today, 6 - weekdayOf(today) + 7 * week);
}

function playThrough(request: Booking, answeredAt: Date): Booking {
  const moves: [BookingStep, BookingSide, Date][] = [
    ['accept', 'entertainer', answeredAt],
    ['pay', 'customer', after(answeredAt, HOUR)],
    ['complete', 'customer', after(request.endAt, 14 * HOUR)],
  ];
  return moves.reduce((booking, [step, by, at]) => {
    const transition = checkBookingStep(booking, step, by, at);
    if (transition instanceof Refusal) throw transition;
    return bookingAfter(booking, { transition, by }, at);
  }, request);
}

async function seedHistory(
  world: World,
  { id, serviceId, city, categories }: SeededAct,
  turn: number,
  hosts: User[],
): Promise<void> {
  const profileRef = world.collection('entertainerProfiles').doc(id);
  const [act, service] = await Promise.all([
    load(profileRef),
    load(world.collection('services').doc(serviceId)),
    world.standIns.payouts.link(id),
  ]);
  const account = await world.standIns.payouts.getAccount(id);
  const locals = hosts.filter((host) => host.city?.id === city.id);
  const count = turn === 0 ? 21 : 3 + ((turn * 5) % 4);
  const batch = world.db.batch();
  const ratings: number[] = [];
  let usualReplyMinutes: number | null = null;

  for (let gig = 0; gig < count; gig++) {
    const customer = locals[(turn + gig) % locals.length];
    if (!customer || !account) throw new Error(`${id} needs a local host and a payout account.`);
    const day = saturday(
      dayIn(world.now(), city.timeZone),
      -4 - (turn % 3) - Math.floor((gig * 32) / count),
    );
    const startAt = boundaryAt(day, (17 + (gig % 3)) * 60, city.timeZone);
    const askedAt = after(startAt, -(12 + (gig % 9)) * DAY);
    const answeredAt = after(askedAt, (25 + ((turn * 47) % 300) + gig * 3) * MINUTE);
    const request = newBooking(
      {
        id: `${id}-gig-${gig}`,
        customer,
        act,
        service,
        city,
        note: '',
        eventId: null,
        span: { startAt, endAt: after(startAt, (2 + ((turn + gig * 3) % 5) / 2) * HOUR) },
        venueAddress: STREETS[city.country]?.[gig % 3] ?? '',
        eventType: OCCASIONS[(turn + gig) % 4] ?? 'party',
        currency: world.settings.currency,
      },
      askedAt,
    );
    const booking = playThrough(request, answeredAt);
    const opinion = opinionOf(categories[0], city.country, turn, gig);
    const paymentId = await recordPastMoney(world, batch, booking, account.accountId);
    batch.set(world.collection('bookings').doc(booking.id), {
      ...booking,
      paymentId,
      rating: opinion.rating,
    });
    batch.set(world.collection('reviews').doc(booking.id), {
      ...opinion,
      id: booking.id,
      bookingId: booking.id,
      authorId: customer.id,
      authorName: customer.displayName,
      entertainerId: id,
      createdAt: after(booking.endAt, DAY),
    });
    ratings.push(opinion.rating);
    usualReplyMinutes = nextUsualReplyMinutes(usualReplyMinutes, askedAt, answeredAt);
  }
  if (account) batch.set(world.collection('payoutAccounts').doc(id), { id, ...account });
  batch.update(profileRef, { ...ratingWith([], ratings), gigsPlayed: count, usualReplyMinutes });
  await batch.commit();
}

/** Some two hundred gigs would take minutes through the handlers, so domain's rules build them directly. */
export async function seedPastGigs(world: World, hosts: User[]): Promise<void> {
  await Promise.all(SEEDED_ACTS.map((act, turn) => seedHistory(world, act, turn, hosts)));
}
