import type { ActSummary } from '@footlight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text } from '../../../components';
import { useActWords } from './useActWords';

export function Rating({ act: { ratingAvg, ratingCount: count } }: { act: ActSummary }): ReactNode {
  const { t } = useTranslation('discover');
  const rating = useActWords().average(ratingAvg);
  if (count === 0)
    return (
      <Text variant="label" tone="trust">
        {t('new')}
      </Text>
    );
  return (
    <View
      role="img"
      aria-label={t('rated', { rating, count })}
      className="flex-row items-center gap-1"
    >
      <Icon name="star" size={16} tone="warn" />
      <Text variant="strong">{rating}</Text>
      <Text variant="caption">({count})</Text>
    </View>
  );
}
