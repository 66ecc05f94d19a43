import { dayIn, findBookableSpans, shiftDay, type Day, type Span } from '@footlight/domain';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChoiceRow, Field, ListGroup, Text, TimeField } from '../../../components';
import { useFormat } from '../../../locales/format';
import { useActWords } from '../../discover/cards/useActWords';
import { FreeDayField } from './FreeDayField';
import { FreeTimes, NIGHT_END_MINUTE } from './FreeTimes';
import type { RequestDraft } from './useRequestForm';

export function WhenStep({ draft }: { draft: RequestDraft }): ReactNode {
  const { t } = useTranslation('bookings');
  const format = useFormat();
  const words = useActWords();
  const { services, service, schedule, city, now } = draft;
  const { control } = draft.form;
  const choice = useController({ control, name: 'serviceId' });
  const day = useController({ control, name: 'day' });
  const start = useController({ control, name: 'startMin' });
  const end = useController({ control, name: 'endMin' });
  const [startMin, endMin] = [start.field.value, end.field.value];

  const minHours = service?.minHours ?? null;
  const findFreeSpans = (date: Day): Span[] =>
    findBookableSpans({ schedule, minHours, now }, date, city.timeZone);

  /** Names the night of an early start, since "Friday, 1 AM" is easily meant as Friday night. */
  function describeNight(): string | undefined {
    const date = day.field.value;
    if (date === null || startMin === null || startMin >= NIGHT_END_MINUTE) return undefined;
    return t('request.night', {
      from: format.day(shiftDay(date, -1), { weekday: 'long' }),
      to: format.day(date, { weekday: 'long' }),
    });
  }

  return (
    <>
      <Field label={t('request.service')}>
        <ListGroup>
          {services.map((each) => (
            <ChoiceRow
              key={each.id}
              title={each.title}
              subtitle={words.terms(each)}
              value={words.rate(each)}
              isChecked={each.id === service?.id}
              onPress={() => choice.field.onChange(each.id)}
            />
          ))}
        </ListGroup>
      </Field>
      <FreeDayField
        value={day.field.value}
        today={dayIn(now, city.timeZone)}
        error={day.fieldState.error && t('request.missing.day')}
        isFreeOn={(date) => findFreeSpans(date).length > 0}
        onChange={day.field.onChange}
      />
      {day.field.value !== null && (
        <FreeTimes
          day={day.field.value}
          spans={findFreeSpans(day.field.value)}
          timeZone={city.timeZone}
          minHours={minHours}
          chosen={draft.timeRefusal ? null : draft.span}
          onChoose={(from, to) => {
            start.field.onChange(from);
            end.field.onChange(to);
          }}
        />
      )}
      <View className="flex-row gap-3">
        <View className="flex-1">
          <TimeField
            label={t('request.start')}
            value={startMin}
            onChange={start.field.onChange}
            error={start.fieldState.error && t('request.missing.start')}
            hint={describeNight()}
          />
        </View>
        <View className="flex-1">
          <TimeField
            label={t('request.end')}
            value={endMin}
            onChange={end.field.onChange}
            error={end.fieldState.error && t('request.missing.end')}
            hint={
              startMin !== null && endMin !== null && endMin <= startMin
                ? t('request.nextDay')
                : undefined
            }
          />
        </View>
      </View>
      {city.timeZone !== format.timeZone && (
        <Text variant="caption">{t('request.zone', { city: city.name })}</Text>
      )}
    </>
  );
}
