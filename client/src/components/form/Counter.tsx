import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../button/IconButton';
import { Text } from '../text/Text';

export function Counter({
  label,
  value,
  min = 0,
  max,
  onChange,
}: {
  label: string;
  value: number;
  min?: number;
  max: number;
  onChange(value: number): void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center">
      <IconButton
        look="quiet"
        icon="minus"
        label={t('fewer', { label })}
        disabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Text variant="card" tabular aria-live="polite" className="min-w-8 text-center">
        {value}
      </Text>
      <IconButton
        look="quiet"
        icon="plus"
        label={t('more', { label })}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}
