import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Tappable } from '../../components';

export const STARS = [1, 2, 3, 4, 5] as const;

export function StarInput({
  value,
  onChange,
}: {
  value: number;
  onChange(stars: number): void;
}): ReactNode {
  const { t } = useTranslation('reviews');
  return (
    <View role="radiogroup" aria-label={t('write.rating')} className="flex-row justify-center">
      {STARS.map((count) => (
        <Tappable
          key={count}
          role="radio"
          aria-checked={count === value}
          aria-label={t('write.stars', { count })}
          onPress={() => onChange(count)}
          className="h-12 w-12 items-center justify-center"
        >
          <Icon name={count <= value ? 'star' : 'star-outline'} size={40} tone="warn" />
        </Tappable>
      ))}
    </View>
  );
}
