import type { Day } from '@footlight/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Field, MonthGrid, PickerField } from '../../../components';
import { useFormat } from '../../../locales/format';

interface Props {
  value: Day | null;
  today: Day;
  error?: string;
  isFreeOn(day: Day): boolean;
  onChange(day: Day): void;
}

/** A month grid that collapses once a day is chosen, which brings the time fields into view. */
export function FreeDayField({ value, today, error, isFreeOn, onChange }: Props): ReactNode {
  const { t } = useTranslation('bookings', { keyPrefix: 'request' });
  const format = useFormat();
  const [isEditing, setIsEditing] = useState(false);
  const [month, setMonth] = useState(value ?? today);

  if (value !== null && isFreeOn(value) && !isEditing)
    return (
      <PickerField
        label={t('date')}
        icon="calendar-blank-outline"
        text={format.day(value, {
          weekday: 'long',
          day: 'numeric',
          month: 'long',
          year: 'numeric',
        })}
        onPress={() => setIsEditing(true)}
      />
    );

  return (
    <Field label={t('date')} hint={t('dateHint')} error={error}>
      <MonthGrid
        month={month}
        earliest={today}
        onMonthChange={setMonth}
        onPress={(day) => {
          onChange(day);
          setIsEditing(false);
        }}
        lookOf={(day) => {
          const isFree = isFreeOn(day);
          return {
            isSelected: day === value,
            isHighlighted: isFree,
            isDisabled: !isFree,
            note: t(isFree ? 'dayFree' : 'dayFull'),
          };
        }}
      />
    </Field>
  );
}
