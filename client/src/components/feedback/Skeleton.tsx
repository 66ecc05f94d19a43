import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

/** One block for each card that is on its way. */
export function Skeleton({
  heights = [120, 88, 88],
  className = '',
}: {
  heights?: number[];
  className?: string;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <View
      testID="skeleton"
      role="progressbar"
      aria-label={t('loading')}
      className={`gap-3 ${className}`}
    >
      {heights.map((height, index) => (
        <View key={index} className="rounded-card bg-tint" style={{ height }} />
      ))}
    </View>
  );
}
