import { reviewsCloseAt, type Booking } from '@footlight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Text } from '../../components';
import { useFormat } from '../../locales/format';
import { useReviewOf } from '../../services/reviews/review';
import { useAppNavigation } from '../navigation';
import { ReviewCard } from './ReviewCard';
import { StarInput } from './StarInput';

/** A booking's review, or the prompt for one. */
export function BookingReview({
  booking,
  isWanted,
}: {
  booking: Booking;
  isWanted: boolean;
}): ReactNode {
  const { t } = useTranslation('reviews');
  const format = useFormat();
  const { navigate } = useAppNavigation();
  const { data: review } = useReviewOf(booking);
  if (review) return <ReviewCard review={review} />;
  if (!isWanted) return null;
  return (
    <Card>
      <View className="gap-1">
        <Text variant="card" className="text-center">
          {t('prompt.title', { name: booking.stageName })}
        </Text>
        <StarInput
          value={0}
          onChange={(stars) =>
            navigate('WriteReview', { bookingId: booking.id, stars: String(stars) })
          }
        />
        <Text variant="caption" className="text-center">
          {t('prompt.body', { date: format.date(reviewsCloseAt(booking)) })}
        </Text>
      </View>
    </Card>
  );
}
