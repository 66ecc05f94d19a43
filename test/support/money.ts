import { after, DAY, HOUR } from '@footlight/domain';
import { addAct } from '../../dev/world/acts';
import { addBooking, loadBooking } from '../../dev/world/bookings';
import { addPerson } from '../../dev/world/people';
import { list } from '../../server/src/core/read';

/** Three and a half hours at 100.00: the customer pays 385.00 and the act gets 315.00. */
export async function addGig(world, { state = 'accepted', inDays = 20, customer, ...plan } = {}) {
  const [payer, act] = await Promise.all([customer ?? addPerson(world), addAct(world, plan)]);
  const startAt = new Date(Math.floor(world.now().getTime() / HOUR) * HOUR + inDays * DAY);
  const booking = await addBooking(world, {
    customerId: payer.id,
    act,
    state,
    startAt,
    endAt: after(startAt, 3.5 * HOUR),
  });
  return {
    customer: payer,
    act,
    booking,
    purchase: { kind: 'booking', id: booking.id },
    stateNow: async () => (await loadBooking(world, booking.id)).state,
  };
}

/** A gig that was played and marked done five days ago, so its payout is due. */
export async function addPlayedGig(world, plan = {}) {
  const gig = await addGig(world.at(after(world.now(), -10 * DAY)), {
    ...plan,
    state: 'paid',
    inDays: 5,
  });
  const { id: bookingId, endAt } = gig.booking;
  await world.at(after(endAt, HOUR)).call(gig.customer.id, 'bookings', 'complete', { bookingId });
  const ref = world.collection('payouts').doc(`booking_${bookingId}`);
  return { ...gig, payoutId: ref.id, payout: async () => (await ref.get()).data() };
}

export async function noticeKindsOf(world, userId) {
  const notices = await list(world.collection('notifications').where('userId', '==', userId));
  return notices.map(({ kind }) => kind);
}
