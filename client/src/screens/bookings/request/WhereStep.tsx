import { MAX_BOOKING_TEXT, MAX_VENUE_TEXT, OCCASIONS } from '@footlight/domain';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip, Field, FormText } from '../../../components';
import { errorText } from '../../../locales/format';
import { CityField } from '../../places/CityField';
import type { RequestDraft } from './useRequestForm';

export function WhereStep({
  draft: { form, act, venueRefusal },
}: {
  draft: RequestDraft;
}): ReactNode {
  const { t } = useTranslation('bookings');
  const { control } = form;
  const city = useController({ control, name: 'city' });
  const occasion = useController({ control, name: 'eventType' });
  return (
    <>
      <CityField
        label={t('request.city')}
        hint={t('request.travels', { city: act.baseCity.name, km: act.travelRadiusKm })}
        error={venueRefusal ? errorText(venueRefusal) : undefined}
        value={city.field.value}
        onChange={city.field.onChange}
      />
      <FormText
        control={control}
        name="street"
        autoComplete="street-address"
        maxLength={MAX_VENUE_TEXT}
        label={t('request.street')}
        invalidText={t('request.missing.street')}
      />
      <Field
        label={t('request.occasion')}
        error={occasion.fieldState.error && t('request.missing.occasion')}
      >
        <View className="flex-row flex-wrap gap-x-2">
          {OCCASIONS.map((each) => (
            <Chip
              key={each}
              label={t(`occasions.${each}`)}
              isSelected={each === occasion.field.value}
              onPress={() => occasion.field.onChange(each)}
            />
          ))}
        </View>
      </Field>
      <FormText
        multiline
        control={control}
        name="note"
        maxLength={MAX_BOOKING_TEXT}
        label={t('request.note')}
        placeholder={t('request.notePlaceholder')}
        hint={t('request.noteHint')}
        invalidText={t('actions.tooLong')}
      />
    </>
  );
}
