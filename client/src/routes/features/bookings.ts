import { BookingDetailScreen } from '../../screens/bookings/BookingDetailScreen';
import { BookingsScreen } from '../../screens/bookings/BookingsScreen';
import { BookingRequestScreen } from '../../screens/bookings/request/BookingRequestScreen';
import { WriteReviewScreen } from '../../screens/reviews/WriteReviewScreen';
import type { Routes } from '../Routes';

export type BookingsParams = {
  Bookings: { side?: 'customer' | 'entertainer' } | undefined;
  BookingRequest: { actId: string; day?: string; serviceId?: string; eventId?: string };
  BookingDetail: { bookingId: string };
  WriteReview: { bookingId: string; stars?: string };
};

export const bookingsRoutes: Routes<BookingsParams> = {
  Bookings: { path: 'bookings', screen: BookingsScreen },
  BookingRequest: { path: 'acts/:actId/request', screen: BookingRequestScreen },
  BookingDetail: { path: 'bookings/:bookingId', screen: BookingDetailScreen },
  WriteReview: { path: 'bookings/:bookingId/review', screen: WriteReviewScreen },
};
