import type { EntertainerProfile } from '@footlight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Loaded, Notice, Skeleton, Text } from '../../../components';
import { useActReviews } from '../../../services/discover/profile';
import { ReviewCard } from '../../reviews/ReviewCard';
import { StarBreakdown } from './StarBreakdown';

export function ActReviews({ act }: { act: EntertainerProfile }): ReactNode {
  const { t } = useTranslation('discover');
  const reviews = useActReviews(act.id);
  return (
    <>
      <Text variant="section">{t('reviews.title')}</Text>
      <Loaded
        source={reviews}
        skeleton={<Skeleton heights={[150, 120]} />}
        empty={<Notice icon="star-outline" title={t('reviews.empty')} text={t('reviews.source')} />}
      >
        {(shown) => (
          <>
            <StarBreakdown act={act} />
            {shown.map((review) => (
              <ReviewCard key={review.id} review={review} />
            ))}
            {reviews.hasMore && shown.length < act.ratingCount && (
              <Button
                look="quiet"
                needsNetwork
                label={t('reviews.more')}
                onPress={reviews.loadMore}
              />
            )}
          </>
        )}
      </Loaded>
    </>
  );
}
