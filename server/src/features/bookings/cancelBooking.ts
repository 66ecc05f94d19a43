import { bookingsRefusal, splitCancellation } from '@footlight/domain';
import type { Handler } from '../../core/feature';
import { moveBooking } from './moveBooking';
import { takeStep } from './takeStep';

export const cancelBooking: Handler<'bookings', 'cancel'> = (call, input) =>
  takeStep(call, 'cancel', input, async (_call, transaction, booking, change) => {
    call.port('payments');
    const split = splitCancellation({
      quote: booking,
      startAt: booking.startAt,
      now: call.now(),
      by: change.by,
    });
    // A refund deadline may pass between reading the amount and confirming it.
    if (split.refundCents !== input.shownRefundCents) {
      throw bookingsRefusal('refundChanged', {
        refundCents: split.refundCents,
        currency: booking.currency,
      });
    }
    return moveBooking(call, transaction, booking, { ...change, split });
  });
