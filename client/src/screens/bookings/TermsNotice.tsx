import {
  bookingStateAt,
  canTakeBookingStep,
  disputesCloseAt,
  OPEN_BOOKING_STATES,
  refundDeadlines,
} from '@footlight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components';
import { useFormat } from '../../locales/format';
import type { BookingViewProps } from './BookingViewProps';

/** The protection that applies right now, with its dates. */
export function TermsNotice({ booking, side, now }: BookingViewProps): ReactNode {
  const { t } = useTranslation('bookings', { keyPrefix: 'terms' });
  const format = useFormat();
  const moment = (at: Date): string => format.dateTime(at, booking.timeZone);
  const { fullBefore, halfUntil } = refundDeadlines(booking.startAt);
  const dates = { full: moment(fullBefore), half: moment(halfUntil) };

  if (canTakeBookingStep(booking, 'dispute', side, now)) {
    return (
      <Notice icon="shield" text={t('dispute', { until: moment(disputesCloseAt(booking)) })} />
    );
  }
  if (now >= booking.startAt || !OPEN_BOOKING_STATES.includes(bookingStateAt(booking, now)))
    return null;
  if (side === 'entertainer') return <Notice icon="shield" text={t('entertainer', dates)} />;
  const lateTerms = now <= halfUntil ? 'half' : 'none';
  const refund = t(now < fullBefore ? 'full' : lateTerms, dates);
  return <Notice icon="shield" text={`${refund} ${t('paidAfter', { name: booking.stageName })}`} />;
}
