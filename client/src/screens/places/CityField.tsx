import type { City } from '@footlight/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PickerField, type FieldProps } from '../../components';
import { CitySheet } from './CitySheet';

interface Props extends FieldProps {
  value: City | null | undefined;
  onChange(city: City): void;
}

export function CityField({ value, onChange, ...field }: Props): ReactNode {
  const { t } = useTranslation('places');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...field}
        icon="map-marker-outline"
        text={value ? `${value.name}, ${value.region}` : undefined}
        placeholder={t('chooseCity')}
        onPress={() => setIsOpen(true)}
      />
      <CitySheet isOpen={isOpen} onClose={() => setIsOpen(false)} onChoose={onChange} />
    </>
  );
}
