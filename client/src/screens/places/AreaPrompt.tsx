import { DEFAULT_RADIUS_KM } from '@footlight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../components';
import { useCall } from '../../services/core/actions';
import { AreaChooser } from './AreaChooser';

/** Stands in the place of results, inside a scrolling `Screen`, until the account has an area. */
export function AreaPrompt(): ReactNode {
  const { t } = useTranslation('places');
  const call = useCall();
  return (
    <View className="gap-3 pt-2">
      <Text variant="section">{t('area.title')}</Text>
      <Text tone="muted">{t('area.body', { radiusKm: DEFAULT_RADIUS_KM })}</Text>
      <AreaChooser save={(choice) => call('places', 'setArea', choice)} />
    </View>
  );
}
