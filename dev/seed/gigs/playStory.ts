import {
  after,
  boundaryAt,
  DAY,
  HOUR,
  splitCancellation,
  type BookingSide,
  type Day,
  type Occasion,
} from '@footlight/domain';
import { catchUp } from '../../../server/src/features/bookings/deadlines';
import { addBooking } from '../../world/bookings';
import { AUSTIN } from '../../world/cities';
import { pay } from '../../world/payments';
import type { World } from '../../world/world';

export interface Story {
  customerId: string;
  actId: string;
  when: [day: Day, startHour: number, hours: number];
  eventType: Occasion;
  street: string;
  note?: string;
  ending:
    | 'requested'
    | 'expired'
    | 'declined'
    | 'accepted'
    | 'paid'
    | 'cancelled'
    | 'completed'
    | 'disputed';
  /** Who cancels. */
  by?: BookingSide;
  reason?: string;
}

/** Takes one booking through the real handlers, each step at a believable time. */
export async function playStory(
  world: World,
  { actId, when, ending, by = 'customer', reason = '', ...plan }: Story,
): Promise<void> {
  const [day, startHour, hours] = when;
  const startAt = boundaryAt(day, startHour * 60, AUSTIN.timeZone);
  const endAt = after(startAt, hours * HOUR);
  const isFresh = ending === 'requested' || ending === 'accepted';
  const askedAt = after(
    startAt < world.now() ? startAt : world.now(),
    isFresh ? -hours * HOUR : -4.2 * DAY,
  );
  const later = (hoursOn: number): World => world.at(after(askedAt, hoursOn * HOUR));

  const booking = await addBooking(later(0), {
    ...plan,
    act: { id: actId, serviceId: `${actId}_0` },
    startAt,
    endAt,
  });
  const { id: bookingId, customerId } = booking;
  if (ending === 'requested') return;
  if (ending === 'expired') return catchUp(later(48), booking);
  if (ending === 'declined')
    return later(2).call(actId, 'bookings', 'decline', { bookingId, reason });
  await later(1.4).call(actId, 'bookings', 'accept', { bookingId });
  if (ending === 'accepted') return;
  await pay(later(3), customerId, { kind: 'booking', id: bookingId });

  const afterwards = world.at(after(endAt, HOUR));
  if (ending === 'completed') await afterwards.call(actId, 'bookings', 'complete', { bookingId });
  if (ending === 'disputed')
    await afterwards.call(customerId, 'bookings', 'dispute', { bookingId, reason });
  if (ending === 'cancelled') {
    const lately = later(96);
    const { refundCents } = splitCancellation({ quote: booking, startAt, now: lately.now(), by });
    await lately.call(booking[`${by}Id`], 'bookings', 'cancel', {
      bookingId,
      reason,
      shownRefundCents: refundCents,
    });
  }
}
