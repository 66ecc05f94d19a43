import { bookingAlarms, currentReminder, type BookingReminder } from '@footlight/domain';
import type { Job } from '../../core/feature';
import { load, sweepOver } from '../../core/read';
import { tellParties, type Tidings } from './announce';

const TIDINGS: Record<BookingReminder['about'], Tidings> = {
  reply: { entertainer: 'bookingReplyDue' },
  payment: { customer: 'bookingPaymentDue' },
  show: { customer: 'bookingShowSoon', entertainer: 'bookingShowSoon' },
  wrapUp: { customer: 'bookingWrapUp' },
};

export const remindOfBookings: Job = (context) =>
  sweepOver(context.collection('bookings').where('remindAt', '<=', context.now()), ({ id }) =>
    context.db.runTransaction(async (transaction) => {
      const now = context.now();
      const ref = context.collection('bookings').doc(id);
      const booking = await load(ref, transaction);
      if (!booking.remindAt || booking.remindAt > now) return;
      const reminder = currentReminder(booking, now);
      if (reminder) tellParties(context, transaction, booking, TIDINGS[reminder.about]);
      transaction.update(ref, bookingAlarms(booking, now));
    }),
  );
