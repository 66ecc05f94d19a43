import { DEFAULT_RADIUS_KM } from '@footlight/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Tappable, Text } from '../../components';
import { useAccount } from '../../provider/account';
import { AreaSheet } from './AreaSheet';

export function AreaButton({ radiusKm = DEFAULT_RADIUS_KM }: { radiusKm?: number }): ReactNode {
  const { t } = useTranslation('places');
  const { city } = useAccount();
  const [isOpen, setIsOpen] = useState(false);
  const area = city ? t('area.pill', { city: city.name, radiusKm }) : t('chooseCity');
  return (
    <>
      <Tappable
        aria-label={t('area.change', { area })}
        onPress={() => setIsOpen(true)}
        className="min-h-11 max-w-[48%] justify-center"
      >
        <View className="min-h-9 flex-row items-center gap-1 rounded-full bg-surface py-1 pl-2.5 pr-3.5">
          <Icon name="map-marker" size={17} tone="accent-ink" />
          <Text variant="label" numberOfLines={2} className="shrink">
            {area}
          </Text>
        </View>
      </Tappable>
      <AreaSheet isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
