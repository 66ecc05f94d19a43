import type { Feature } from '../../core/feature';
import { acceptBooking } from './acceptBooking';
import { cancelBooking } from './cancelBooking';
import { passBookingDeadlines } from './deadlines';
import { decideDispute } from './decideDispute';
import { remindOfBookings } from './remindOfBookings';
import { requestBooking } from './requestBooking';
import { takeStep } from './takeStep';

export const bookings: Feature<'bookings'> = {
  handlers: {
    request: requestBooking,
    accept: acceptBooking,
    decline: (call, input) => takeStep(call, 'decline', input),
    withdraw: (call, input) => takeStep(call, 'withdraw', input),
    cancel: cancelBooking,
    complete: (call, input) => takeStep(call, 'complete', input),
    dispute: (call, input) => takeStep(call, 'dispute', input),
    decideDispute,
  },
  jobs: { passBookingDeadlines, remindOfBookings },
};
