import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Fact, Sheet } from '../../components';
import { useAccount } from '../../provider/account';
import { useCall } from '../../services/core/actions';
import { AreaChooser } from './AreaChooser';

export function AreaSheet({ isOpen, onClose }: { isOpen: boolean; onClose(): void }): ReactNode {
  const { t } = useTranslation('places');
  const { city, lat } = useAccount();
  const call = useCall();
  return (
    <Sheet title={t('area.title')} isOpen={isOpen} onClose={onClose}>
      <View className="min-h-[380px] gap-3">
        {city && (
          <Fact
            icon="map-marker"
            text={t(lat === null ? 'area.fromCentre' : 'area.fromPosition', { city: city.name })}
          />
        )}
        <AreaChooser save={(choice) => call('places', 'setArea', choice).then(onClose)} />
      </View>
    </Sheet>
  );
}
