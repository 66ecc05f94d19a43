import {
  detailsOfEvent,
  EVENT_LIMITS,
  eventDetailsSchema,
  pointSchema,
  type LiveEvent,
} from '@footlight/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';
import { Field, FormText } from '../../../components';
import { useRuntime } from '../../../provider/runtime';
import { useFormDraft } from '../../../services/core/useFormDraft';
import { useMapTowns } from '../../../services/events/towns';
import { EditorPage } from './EditorPage';
import { useSaveEvent } from './useSaveEvent';

const VIEW_KM = 6;
const { venueName, address } = eventDetailsSchema.shape;

export function VenueStep({ event }: { event: LiveEvent }): ReactNode {
  const { t } = useTranslation('events');
  const { PinPicker } = useRuntime().platform.map;
  const towns = useMapTowns(event.city);
  const { save, isSaving } = useSaveEvent(event);
  const minLength = event.status === 'draft' ? 0 : 1;
  const form = useForm({
    resolver: zodResolver(
      z.object({
        venueName: venueName.min(minLength),
        address: address.min(minLength),
        pin: pointSchema,
      }),
    ),
    values: {
      venueName: event.venueName,
      address: event.address,
      pin: { lat: event.lat, lng: event.lng },
    },
    resetOptions: { keepDirtyValues: true, keepDirty: true },
  });
  useFormDraft(`eventVenue.${event.id}`, form);
  const { control, handleSubmit, formState } = form;
  return (
    <EditorPage
      step="venue"
      event={event}
      isDirty={formState.isDirty}
      isBusy={isSaving}
      submit={(onSaved) =>
        void handleSubmit(({ pin, ...venue }) =>
          save({ ...detailsOfEvent(event), ...venue, ...pin }, onSaved),
        )()
      }
    >
      <FormText
        control={control}
        name="venueName"
        label={t('editor.venueName')}
        maxLength={EVENT_LIMITS.venueName}
        invalidText={t('errors.needsVenue')}
      />
      <FormText
        control={control}
        name="address"
        label={t('editor.address', { city: event.city.name })}
        autoComplete="street-address"
        maxLength={EVENT_LIMITS.address}
        invalidText={t('errors.needsVenue')}
      />
      <Field label={t('editor.pin')} hint={t('editor.pinHint')}>
        <View className="h-80 overflow-hidden rounded-card">
          <Controller
            control={control}
            name="pin"
            render={({ field }) => (
              <PinPicker
                key={event.city.id}
                centre={event.city}
                firstFocus={event}
                radiusKm={VIEW_KM}
                towns={towns}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
        </View>
      </Field>
    </EditorPage>
  );
}
