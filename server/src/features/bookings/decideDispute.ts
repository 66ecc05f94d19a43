import { bookingsRefusal, requireBookingStep, splitRefund } from '@footlight/domain';
import { audit } from '../../core/audit';
import type { Handler } from '../../core/feature';
import { requireRole } from '../../core/guards';
import { load } from '../../core/read';
import { sendRefund } from '../payments/sendRefund';
import { moveBooking } from './moveBooking';

export const decideDispute: Handler<'bookings', 'decideDispute'> = async (
  call,
  { bookingId, ...decision },
) => {
  const admin = await requireRole(call, 'admin');
  call.port('payments');
  const { refundPercent } = decision;
  const refundId = await call.db.runTransaction(async (transaction) => {
    const booking = await load(call.collection('bookings').doc(bookingId), transaction);
    if (booking.partyIds.includes(admin.id)) throw bookingsRefusal('ownCase');
    if (booking.decision) {
      throw bookingsRefusal('alreadyDecided', {
        refundPercent: booking.decision.refundPercent,
        refundCents: booking.refundedCents,
        currency: booking.currency,
      });
    }
    const transition = requireBookingStep(
      booking,
      refundPercent === 100 ? 'refundAll' : 'settle',
      'admin',
      call.now(),
    );

    const split = splitRefund(booking, refundPercent);
    const queued = await moveBooking(call, transaction, booking, {
      transition,
      by: 'admin',
      split,
      decision: { ...decision, at: call.now() },
    });
    audit(call, transaction, admin, {
      feature: 'bookings',
      deed: 'decideDispute',
      targetId: bookingId,
      note: `${refundPercent}%`,
    });
    return queued;
  });
  if (refundId) await sendRefund(call, refundId);
};
