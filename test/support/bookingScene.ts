import { addAct } from '../../dev/world/acts';
import { addBooking, loadBooking, requestInput } from '../../dev/world/bookings';
import { addPerson, addVerified } from '../../dev/world/people';
import { find, list, load } from '../../server/src/core/read';
import { newWorld } from './world';

/** A time in June 2027 in New York: `june('12T18:00')`. */
export const june = (time) => new Date(`2027-06-${time}-04:00`);
export const between = (start, end) => ({ startAt: june(start), endAt: june(end) });

/** An act at 100.00 an hour, two customers and an agent. Bookings default to 12 June, 18:00 to 21:30. */
export async function bookingScene(actPlan = {}, worldOptions = {}) {
  const world = newWorld(worldOptions);
  const [act, customer, rival, agent] = await Promise.all([
    addAct(world, actPlan),
    addPerson(world),
    addPerson(world, { displayName: 'Robin Hale' }),
    addVerified(world, 'admin'),
  ]);
  const planOf = (plan) => ({
    customerId: customer.id,
    act,
    ...between('12T18:00', '12T21:30'),
    ...plan,
  });
  return {
    world,
    act,
    customer,
    rival,
    agent,
    book: (state, plan = {}) => addBooking(world, planOf({ state, ...plan })),
    request: async (changes, by = customer) =>
      world.call(by.id, 'bookings', 'request', {
        ...(await requestInput(world, planOf({}))),
        ...changes,
      }),
    step: (by, action, { id }, input = {}) =>
      world.call(by.id, 'bookings', action, { bookingId: id, ...input }),
    reload: ({ id }) => loadBooking(world, id),
    payoutOf: ({ id }) => find(world.collection('payouts').doc(`booking_${id}`)),
    profile: () => load(world.collection('entertainerProfiles').doc(act.id)),
    busy: async () => (await load(world.collection('schedules').doc(act.id))).busy,
    refunded: async () => (await world.standIns.payments.totals()).refundedCents,
    paidOut: () => world.standIns.payouts.receivedBy(act.id),
    toldTo: async ({ id }) =>
      (await list(world.collection('notifications').where('userId', '==', id))).map(
        ({ kind }) => kind,
      ),
  };
}
