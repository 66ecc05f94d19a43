import { ACT_CATEGORIES, DEFAULT_RADIUS_KM, WIDEST_SEARCH_KM } from '@footlight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Chip, Field, Sheet } from '../../../components';
import { useFormat } from '../../../locales/format';
import type { FilterProps, FilterState } from './filterState';

const RADII_KM = [5, 10, DEFAULT_RADIUS_KM, 50, WIDEST_SEARCH_KM];
const RATINGS = [undefined, 3, 4, 4.5];

type Choice = 'category' | 'radiusKm' | 'minRating';

interface Props extends FilterProps {
  onReset(): void;
  onClose(): void;
}

export function FilterSheet({ filters, onChange, onReset, onClose }: Props): ReactNode {
  const { t } = useTranslation(['discover', 'common']);
  const format = useFormat();

  function choices<Name extends Choice>(
    name: Name,
    values: FilterState[Name][],
    labelOf: (value: FilterState[Name]) => string,
  ): ReactNode {
    return (
      <Field label={t(`filters.${name as Choice}`)}>
        <View className="flex-row flex-wrap gap-x-2">
          {values.map((value) => (
            <Chip
              key={labelOf(value)}
              label={labelOf(value)}
              isSelected={filters[name] === value}
              onPress={() => onChange({ [name]: value })}
            />
          ))}
        </View>
      </Field>
    );
  }

  const footer = (
    <View className="flex-row gap-3">
      <Button className="flex-1" look="quiet" label={t('filters.reset')} onPress={onReset} />
      <Button className="flex-1" label={t('filters.show')} onPress={onClose} />
    </View>
  );
  return (
    <Sheet isOpen title={t('filters.title')} onClose={onClose} footer={footer}>
      {choices('category', [undefined, ...ACT_CATEGORIES], (category) =>
        t(category ? `common:categories.${category}` : 'loosen.category'),
      )}
      {choices('radiusKm', RADII_KM, (km) => t('km', { km }))}
      {choices('minRating', RATINGS, (rating) =>
        rating ? t('filters.stars', { rating: format.number(rating) }) : t('loosen.rating'),
      )}
    </Sheet>
  );
}
