import type { Purchase } from '@footlight/domain';
import { bookingPayable } from '../bookings/payable';
import { orderPayable } from '../tickets/payable';
import type { Payable } from './payable';

export const payables: Record<Purchase['kind'], Payable> = {
  booking: bookingPayable,
  order: orderPayable,
};
