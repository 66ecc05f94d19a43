import { billedHours, getNetPayoutCents, type Booking, type BookingSide } from '@footlight/domain';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountRow, Card, Divider } from '../../components';
import { useFormat } from '../../locales/format';

interface Props extends PropsWithChildren {
  price: Booking;
  side: BookingSide;
}

/** What the customer pays, or what the entertainer gets. */
export function PriceCard({ price, side, children }: Props): ReactNode {
  const { t } = useTranslation('bookings', { keyPrefix: 'price' });
  const format = useFormat();
  const { subtotalCents, payoutCents, refundedCents, earnedCents } = price;
  const money = (cents: number): string => format.money(cents, price.currency);
  const basis =
    price.rateType === 'flat'
      ? t('flat')
      : t('hourly', { hours: format.number(billedHours(price)), rate: money(price.rateCents) });
  return (
    <Card>
      <AmountRow label={basis} amount={money(subtotalCents)} />
      {side === 'customer' ? (
        <>
          <AmountRow label={t('fee')} amount={money(price.feeCents)} />
          <Divider />
          <AmountRow isTotal label={t('total')} amount={money(price.totalCents)} />
          {refundedCents > 0 && (
            <AmountRow label={t('refund')} tone="good" amount={money(refundedCents)} />
          )}
        </>
      ) : (
        <>
          <AmountRow label={t('commission')} amount={money(payoutCents - subtotalCents)} />
          {refundedCents > 0 && (
            <AmountRow label={t('lostToRefund')} amount={money(earnedCents - payoutCents)} />
          )}
          <Divider />
          <AmountRow isTotal label={t('payout')} amount={money(getNetPayoutCents(price))} />
        </>
      )}
      {children}
    </Card>
  );
}
