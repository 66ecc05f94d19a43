import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text } from '../../../components';

export function CheckedName({ name, lines }: { name: string; lines: number }): ReactNode {
  const { t } = useTranslation('discover');
  return (
    <View className="shrink flex-row items-center gap-1.5">
      <Text variant="card" numberOfLines={lines} className="shrink">
        {name}
      </Text>
      <Icon name="check-decagram" size={17} tone="trust" label={t('badge.title')} />
    </View>
  );
}
