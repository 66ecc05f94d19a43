import {
  after,
  DISPUTE_TIME,
  OPEN_BOOKING_STATES,
  type Booking,
  type Obligation,
} from '@footlight/domain';
import type { Query } from 'firebase-admin/firestore';
import type { Context } from '../../core/context';
import { deleteAll } from '../../core/deleteAll';
import type { Departure } from '../../core/departure';
import { pagesOf } from '../../core/read';
import { bookingPath } from './announce';

function bookingsOf(context: Context, uid: string): Query<Booking> {
  return context.collection('bookings').where('partyIds', 'array-contains', uid);
}

/** The amounts stay. Free text may name either party, so it goes whichever of them leaves. */
async function anonymise(context: Context, booking: Booking, uid: string): Promise<void> {
  await deleteAll(context.collection('notifications').where('path', '==', bookingPath(booking.id)));
  await context
    .collection('bookings')
    .doc(booking.id)
    .update({
      ...(booking.customerId === uid
        ? { customerName: '', customerVerified: false, venueAddress: '' }
        : { stageName: '', actThumbKey: null }),
      note: '',
      reason: '',
      decision: booking.decision && { ...booking.decision, note: '' },
    });
}

export const departure: Departure = {
  async waitsFor(context, uid) {
    const own = bookingsOf(context, uid).limit(1);
    const [open, recent] = await Promise.all([
      own.where('state', 'in', OPEN_BOOKING_STATES).get(),
      own
        .where('state', '==', 'completed')
        .where('endAt', '>', after(context.now(), -DISPUTE_TIME))
        .get(),
    ]);
    const obligations: Obligation[] = [];
    if (!open.empty) obligations.push('openBookings');
    if (!recent.empty) obligations.push('disputeWindow');
    return obligations;
  },

  async erase(context, uid) {
    for await (const page of pagesOf(bookingsOf(context, uid))) {
      await Promise.all(page.map((booking) => anonymise(context, booking, uid)));
    }
  },
};
