import type { Booking, BookingSide } from '@footlight/domain';
import { useTranslation } from 'react-i18next';

export const OTHER_SIDE = { customer: 'entertainer', entertainer: 'customer' } as const;

/** A deleted account leaves an empty name behind. */
export function usePartyName(): (
  booking: Pick<Booking, 'customerName' | 'stageName'>,
  side: BookingSide,
) => string {
  const { t } = useTranslation('bookings');
  return (booking, side) =>
    (side === 'customer' ? booking.customerName : booking.stageName) || t('formerUser');
}
