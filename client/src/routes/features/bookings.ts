import type { Routes } from '../Routes';

export type BookingsParams = {
  Bookings: { side?: 'customer' | 'entertainer' } | undefined;
  BookingRequest: { actId: string; day?: string; serviceId?: string; eventId?: string };
  BookingDetail: { bookingId: string };
};

export const bookingsRoutes: Routes<BookingsParams> = {};
