import type { EntertainerProfile } from '@footlight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Meter, Stars, Text } from '../../../components';
import { useActWords } from '../cards/useActWords';

export function StarBreakdown({ act }: { act: EntertainerProfile }): ReactNode {
  const { t } = useTranslation('discover');
  const { average } = useActWords();
  const { ratingAvg, ratingCount, starCounts } = act;
  const rows = starCounts.map((count, index) => ({ stars: index + 1, count })).reverse();
  return (
    <Card>
      <View className="flex-row items-center gap-5">
        <View className="items-center gap-0.5">
          <Text variant="hero">{average(ratingAvg)}</Text>
          <Stars rating={Math.round(ratingAvg * 10) / 10} />
          <Text variant="caption">{t('reviews.count', { count: ratingCount })}</Text>
        </View>
        <View className="flex-1 gap-0.5">
          {rows.map(({ stars, count }) => (
            <View key={stars} className="flex-row items-center gap-2">
              <Text variant="label" tabular>
                {stars}
              </Text>
              <View className="flex-1">
                <Meter
                  tone="warn"
                  label={t('reviews.stars', { count: stars })}
                  share={count / ratingCount}
                />
              </View>
              <Text variant="caption" tabular className="min-w-5 text-right">
                {count}
              </Text>
            </View>
          ))}
        </View>
      </View>
      <Text variant="caption">{t('reviews.source')}</Text>
    </Card>
  );
}
