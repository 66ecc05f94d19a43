import type { Review } from '@footlight/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, Button, Card, IconButton, Stars, Text } from '../../components';
import { useFormat } from '../../locales/format';
import { useAccount } from '../../provider/account';
import { useAppNavigation } from '../navigation';
import { ReplySheet } from './ReplySheet';

export function ReviewCard({ review }: { review: Review }): ReactNode {
  const { t } = useTranslation('reviews');
  const format = useFormat();
  const navigation = useAppNavigation();
  const { id: uid } = useAccount();
  const [isReplying, setIsReplying] = useState(false);
  const author = review.authorName ?? t('formerUser');
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <Avatar name={author} size={40} />
        <View className="flex-1 gap-0.5">
          <Text variant="strong">{author}</Text>
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Stars rating={review.rating} />
            <Text variant="caption">
              {format.date(review.createdAt, undefined, { month: 'short', year: 'numeric' })}
            </Text>
          </View>
        </View>
        {uid !== review.authorId && (
          <IconButton
            icon="flag-outline"
            tone="muted"
            label={t('report', { author })}
            onPress={() =>
              navigation.navigate('Report', { targetType: 'review', targetId: review.id })
            }
          />
        )}
      </View>
      {review.text ? <Text>{review.text}</Text> : null}
      {review.reply ? (
        <View className="gap-0.5 border-l-[3px] border-slate pl-3">
          <Text variant="label">{t('reply.heading')}</Text>
          <Text tone="muted">{review.reply}</Text>
        </View>
      ) : null}
      {uid === review.entertainerId && review.reply === null && (
        <>
          <Button
            look="quiet"
            icon="reply"
            label={t('reply.open')}
            onPress={() => setIsReplying(true)}
          />
          <ReplySheet
            key={review.id}
            reviewId={review.id}
            isOpen={isReplying}
            onClose={() => setIsReplying(false)}
          />
        </>
      )}
    </Card>
  );
}
