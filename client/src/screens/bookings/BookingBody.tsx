import { after, bookingStateAt, LEAD_TIME, OPEN_BOOKING_STATES } from '@footlight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow, Text } from '../../components';
import { SimilarActs } from '../discover/SimilarActs';
import { useAppNavigation } from '../navigation';
import { PayoutCard } from '../payments/PayoutCard';
import { BookingReview } from '../reviews/BookingReview';
import { BookingSummary } from './BookingSummary';
import type { BookingViewProps } from './BookingViewProps';
import { nextTask } from './nextTask';
import { PriceCard } from './PriceCard';
import { Remarks } from './Remarks';
import { TermsNotice } from './TermsNotice';
import { Timeline } from './Timeline';
import { OTHER_SIDE } from './usePartyName';

export function BookingBody({ booking, side, now }: BookingViewProps): ReactNode {
  const { t } = useTranslation('bookings');
  const { navigate } = useAppNavigation();
  const { id, paymentId } = booking;
  const state = bookingStateAt(booking, now);
  const isOpen = OPEN_BOOKING_STATES.includes(state);
  const wasLetDown = !isOpen && booking.cancelledBy !== booking.customerId;
  const hasTimeToRebook = booking.startAt > after(now, LEAD_TIME);
  const payoutCard = side === 'entertainer' && paymentId !== null && (
    <PayoutCard source={{ kind: 'booking', id }} />
  );

  return (
    <>
      <BookingSummary booking={booking} party={OTHER_SIDE[side]} state={state} />
      <BookingReview booking={booking} isWanted={nextTask(booking, side, now) === 'review'} />
      {!isOpen && booking.earnedCents > 0 && payoutCard}
      <Timeline booking={booking} viewer={side} now={now} />
      <Remarks booking={booking} />
      <PriceCard price={booking} side={side}>
        {!isOpen && !paymentId && <Text variant="caption">{t('price.notCharged')}</Text>}
      </PriceCard>
      {side === 'customer' && wasLetDown && hasTimeToRebook && <SimilarActs booking={booking} />}
      <TermsNotice booking={booking} side={side} now={now} />
      {isOpen && payoutCard}
      {paymentId !== null && side === 'customer' && (
        <ListGroup>
          <ListRow
            icon="receipt-text-outline"
            title={t('detail.receipt')}
            onPress={() => navigate('Receipt', { paymentId })}
          />
        </ListGroup>
      )}
    </>
  );
}
