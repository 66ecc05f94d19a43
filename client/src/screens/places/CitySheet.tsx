import type { City } from '@footlight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Sheet } from '../../components';
import { CitySearch } from './CitySearch';

interface Props {
  isOpen: boolean;
  onClose(): void;
  onChoose(city: City): void;
}

/** Closes itself after a choice. */
export function CitySheet({ isOpen, onClose, onChoose }: Props): ReactNode {
  const { t } = useTranslation('places');
  const choose = (city: City): void => {
    onClose();
    onChoose(city);
  };
  return (
    <Sheet title={t('chooseCity')} isOpen={isOpen} onClose={onClose}>
      <View className="min-h-[340px]">
        <CitySearch autoFocus onChoose={choose} />
      </View>
    </Sheet>
  );
}
