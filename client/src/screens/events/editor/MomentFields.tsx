import { EVENT_LIMITS, type EventDetails } from '@footlight/domain';
import type { ReactNode } from 'react';
import { useController, useWatch, type Control, type FieldError } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DayField, TimeField } from '../../../components';
import { impliedEndDay, type DetailsForm, type DetailsProblem } from './detailsForm';

interface Props {
  control: Control<DetailsForm, unknown, EventDetails>;
  edge: 'start' | 'end';
}

/** Changing one of the four can settle another's error. */
const rules = { deps: ['startDay', 'startMin', 'endDay', 'endMin'] as (keyof DetailsForm)[] };

export function MomentFields({ control, edge }: Props): ReactNode {
  const { t } = useTranslation('events');
  const day = useController({ control, rules, name: `${edge}Day` });
  const minute = useController({ control, rules, name: `${edge}Min` });
  const [startDay, startMin, endMin] = useWatch({
    control,
    name: ['startDay', 'startMin', 'endMin'],
  });
  const implied = edge === 'end' ? impliedEndDay({ startDay, startMin, endMin }) : null;
  const wordsFor = (error?: FieldError): string | undefined =>
    error &&
    t(`errors.${error.message as DetailsProblem}`, {
      days: EVENT_LIMITS.days,
      months: EVENT_LIMITS.monthsOnSale,
      defaultValue: t('errors.required'),
    });
  return (
    <View className="flex-row flex-wrap gap-3">
      <View className="min-w-[156px] flex-1">
        <DayField
          label={t(`editor.${edge}Day`)}
          error={wordsFor(day.fieldState.error)}
          value={day.field.value ?? implied}
          onChange={day.field.onChange}
        />
      </View>
      <View className="min-w-[144px] flex-1">
        <TimeField
          label={t(`editor.${edge}Time`)}
          error={wordsFor(minute.fieldState.error)}
          value={minute.field.value}
          onChange={minute.field.onChange}
        />
      </View>
    </View>
  );
}
