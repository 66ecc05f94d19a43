import { ACT_CATEGORIES, type ActCategory } from '@footlight/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Chip } from '../../../components';
import { useFormat } from '../../../locales/format';
import { useActWords } from '../cards/useActWords';
import { DaySheet } from './DaySheet';
import type { FilterProps } from './filterState';
import { PriceSheet } from './PriceSheet';

const GOOD_RATING = 4;

export function FilterChips(props: FilterProps): ReactNode {
  const { t } = useTranslation(['discover', 'common']);
  const format = useFormat();
  const { price } = useActWords();
  const [sheet, setSheet] = useState<'day' | 'price' | null>(null);
  const { filters, onChange } = props;
  const { category, day, minCents, maxCents, minRating, listsAll } = filters;

  function priceRange(): string | null {
    if (minCents === undefined)
      return maxCents === undefined ? null : t('price.upTo', { price: price(maxCents) });
    return maxCents === undefined
      ? `${price(minCents)}+`
      : `${price(minCents)} – ${price(maxCents)}`;
  }

  const categoryChip = (each: ActCategory): ReactNode => (
    <Chip
      key={each}
      label={t(`common:categories.${each}`)}
      isSelected={each === category}
      onPress={() => onChange({ category: each === category ? undefined : each })}
    />
  );

  return (
    <View>
      {/* The chosen category moves to the front, and the key scrolls back to it. */}
      <ScrollView
        key={category}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-4 py-1.5"
      >
        {category && categoryChip(category)}
        <Chip
          icon="calendar-blank-outline"
          label={day ? format.day(day) : t('day.chip')}
          isSelected={day !== undefined}
          onPress={() => setSheet('day')}
        />
        <Chip
          label={priceRange() ?? t('price.chip')}
          isSelected={priceRange() !== null}
          onPress={() => setSheet('price')}
        />
        <Chip
          icon="star"
          label={t('filters.stars', { rating: format.number(minRating ?? GOOD_RATING) })}
          isSelected={minRating !== undefined}
          onPress={() => onChange({ minRating: minRating ? undefined : GOOD_RATING })}
        />
        {ACT_CATEGORIES.filter((each) => each !== category).map(categoryChip)}
        <Chip
          label={t('filters.all')}
          isSelected={listsAll}
          onPress={() => onChange({ listsAll: !listsAll, category: undefined })}
        />
      </ScrollView>
      {sheet === 'day' && <DaySheet {...props} onClose={() => setSheet(null)} />}
      {sheet === 'price' && <PriceSheet {...props} onClose={() => setSheet(null)} />}
    </View>
  );
}
