import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from './Icon';

export function Stars({ rating, size = 16 }: { rating: number; size?: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t('stars', { rating })} className="flex-row">
      {[1, 2, 3, 4, 5].map((star) => (
        <Icon
          key={star}
          name={star <= Math.round(rating) ? 'star' : 'star-outline'}
          size={size}
          tone="warn"
        />
      ))}
    </View>
  );
}
