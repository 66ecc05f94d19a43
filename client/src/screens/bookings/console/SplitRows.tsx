import { splitRefund, type Booking } from '@footlight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountRow } from '../../../components';
import { useFormat } from '../../../locales/format';

export function SplitRows({
  booking,
  refundPercent,
}: {
  booking: Booking;
  refundPercent: number;
}): ReactNode {
  const { t } = useTranslation('bookings', { keyPrefix: 'price' });
  const { money } = useFormat();
  const { refundCents, payoutCents, platformCents } = splitRefund(booking, refundPercent);
  return (
    <>
      <AmountRow label={t('toCustomer')} amount={money(refundCents, booking.currency)} />
      <AmountRow label={t('toAct')} amount={money(payoutCents, booking.currency)} />
      <AmountRow label={t('toPlatform')} amount={money(platformCents, booking.currency)} />
    </>
  );
}
