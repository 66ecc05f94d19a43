import { dayIn, EVENT_CATEGORIES } from '@footlight/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Button, Chip, MonthGrid, Sheet } from '../../../components';
import { useFormat } from '../../../locales/format';
import { useNow } from '../../../provider/now';
import type { EventFilters } from '../../../services/events/nearby';

interface Props {
  filters: EventFilters;
  timeZone: string;
  onChange(filters: EventFilters): void;
}

export function FilterBar({ filters, timeZone, onChange }: Props): ReactNode {
  const { t } = useTranslation('events');
  const format = useFormat();
  const today = dayIn(useNow(), timeZone);
  const [month, setMonth] = useState<string | null>(null);
  const { dates, category } = filters;
  const day = typeof dates === 'object' ? dates?.day : undefined;
  const chooseDates = (chosen: EventFilters['dates']): void => {
    setMonth(null);
    onChange({ category, dates: chosen === dates ? null : chosen });
  };
  return (
    <View className="py-1">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="items-center gap-2 px-4"
      >
        {(['tonight', 'weekend'] as const).map((each) => (
          <Chip
            key={each}
            label={t(`browse.${each}`)}
            isSelected={dates === each}
            onPress={() => chooseDates(each)}
          />
        ))}
        <Chip
          icon="calendar-blank"
          label={day ? format.day(day) : t('browse.day')}
          isSelected={day !== undefined}
          onPress={() => setMonth(day ?? today)}
        />
        <View className="h-6 w-px bg-slate" />
        {EVENT_CATEGORIES.map((each) => (
          <Chip
            key={each}
            label={t(`categories.${each}`)}
            isSelected={category === each}
            onPress={() => onChange({ dates, category: category === each ? null : each })}
          />
        ))}
      </ScrollView>
      <Sheet title={t('browse.pickDay')} isOpen={month !== null} onClose={() => setMonth(null)}>
        <MonthGrid
          month={month ?? today}
          earliest={today}
          onMonthChange={setMonth}
          lookOf={(each) => ({ isSelected: each === day, isDisabled: each < today })}
          onPress={(each) => chooseDates({ day: each })}
        />
        {day && (
          <Button look="quiet" label={t('browse.anyDay')} onPress={() => chooseDates(null)} />
        )}
      </Sheet>
    </View>
  );
}
