import {
  commonRefusal,
  dayIn,
  distanceKm,
  WIDEST_SEARCH_KM,
  type ActSearch,
} from '@footlight/domain';
import type { Handler } from '../../core/feature';
import { requireRole } from '../../core/guards';
import { find, load } from '../../core/read';
import { actsNear } from './actsNear';
import { fillPage } from './fillPage';

const ACTS_OFFERED = 6;

/** Acts of the booked one's kind that are free on its day and travel as far as its venue. */
export const findSimilarActs: Handler<'discover', 'similar'> = async (call, { bookingId }) => {
  const customer = await requireRole(call, 'member');
  const booking = await load(call.collection('bookings').doc(bookingId));
  if (booking.customerId !== customer.id) throw commonRefusal('notAllowed');
  const booked = await find(call.collection('entertainerProfiles').doc(booking.entertainerId));
  if (!booked) return [];

  const search: ActSearch = {
    near: { lat: booking.venueLat, lng: booking.venueLng },
    radiusKm: WIDEST_SEARCH_KM,
    day: dayIn(booking.startAt, booking.timeZone),
    sort: 'distance',
  };
  const alike = (await actsNear(call, customer, search)).filter(
    (act) =>
      !booking.partyIds.includes(act.id) &&
      act.categories.some((category) => booked.categories.includes(category)) &&
      distanceKm(act.position, search.near) <= act.travelRadiusKm,
  );
  return (await fillPage(call, alike, search, ACTS_OFFERED)).acts;
};
