import type { Feature } from '../../core/feature';

export const bookings: Feature<'bookings'> = { handlers: {} };
