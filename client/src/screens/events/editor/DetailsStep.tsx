import { EVENT_CATEGORIES, EVENT_LIMITS, type LiveEvent } from '@footlight/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormText, SelectField } from '../../../components';
import { useAccount } from '../../../provider/account';
import { useFormDraft } from '../../../services/core/useFormDraft';
import { usePhotoUpload } from '../../media/usePhotoUpload';
import { CityField } from '../../places/CityField';
import { detailsFormOf, detailsFormSchema } from './detailsForm';
import { EditorPage } from './EditorPage';
import { MomentFields } from './MomentFields';
import { PosterField } from './PosterField';
import { useSaveEvent } from './useSaveEvent';

export function DetailsStep({ event }: { event: LiveEvent | null }): ReactNode {
  const { t } = useTranslation('events');
  const { city } = useAccount();
  const upload = usePhotoUpload({ audience: 'public' });
  const { save, isSaving } = useSaveEvent(event);
  const form = useForm({
    resolver: zodResolver(detailsFormSchema(event)),
    values: detailsFormOf(event, city),
    resetOptions: { keepDirtyValues: true, keepDirty: true },
  });
  useFormDraft(`eventDetails.${event?.id ?? 'new'}`, form);
  const { control, handleSubmit, formState } = form;
  return (
    <EditorPage
      step="details"
      event={event}
      isDirty={formState.isDirty}
      isBusy={isSaving || upload.progress !== null}
      submit={(onSaved) => void handleSubmit((details) => save(details, onSaved))()}
    >
      <FormText
        control={control}
        name="title"
        label={t('editor.title')}
        maxLength={EVENT_LIMITS.title}
        invalidText={t('editor.titleRule')}
      />
      <Controller
        control={control}
        name="city"
        render={({ field, fieldState }) => (
          <CityField
            label={t('editor.city')}
            hint={t('editor.cityHint')}
            error={fieldState.invalid ? t('errors.required') : undefined}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <MomentFields control={control} edge="start" />
      <MomentFields control={control} edge="end" />
      <Controller
        control={control}
        name="category"
        render={({ field }) => (
          <SelectField
            label={t('editor.category')}
            options={EVENT_CATEGORIES.map((value) => ({ value, label: t(`categories.${value}`) }))}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="posterKey"
        render={({ field }) => (
          <PosterField upload={upload} value={field.value} onChange={field.onChange} />
        )}
      />
      <FormText
        multiline
        control={control}
        name="description"
        label={t('editor.description')}
        hint={t('editor.descriptionHint')}
        invalidText={t('editor.descriptionRule', { max: EVENT_LIMITS.description })}
      />
    </EditorPage>
  );
}
