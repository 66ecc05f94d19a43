import {
  ACT_LIMITS,
  actDetailsSchema,
  type City,
  type EntertainerProfile,
} from '@footlight/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { z } from 'zod';
import { Button, ErrorNotice, FormText, Screen, toast, useLeaveGuard } from '../../components';
import { useFormat } from '../../locales/format';
import { useAccount } from '../../provider/account';
import { useSaveDetails } from '../../services/acts/edits';
import { useCall, useWrite } from '../../services/core/actions';
import { useAppNavigation } from '../navigation';
import { CityField } from '../places/CityField';
import { CategoriesField } from './CategoriesField';
import { WithOptionalAct } from './WithOptionalAct';

const formSchema = actDetailsSchema
  .pick({ stageName: true, categories: true, bio: true })
  .extend({ city: z.custom<City>(Boolean) });
const FIRST_TERMS = { travelRadiusKm: 50, gapMinutes: 0 };

function ProfileForm({ act }: { act: EntertainerProfile | null }): ReactNode {
  const { t } = useTranslation(['acts', 'common']);
  const navigation = useAppNavigation();
  const format = useFormat();
  const account = useAccount();
  const call = useCall();
  const saveDetails = useSaveDetails({ showsOwnError: true });
  const { control, handleSubmit, formState } = useForm<z.output<typeof formSchema>>({
    resolver: zodResolver(formSchema),
    defaultValues: {
      stageName: act?.stageName ?? '',
      categories: act?.categories ?? [],
      bio: act?.bio ?? '',
      city: act?.baseCity ?? account.city ?? undefined,
    },
  });
  const release = useLeaveGuard(formState.isDirty);
  const bioLength = {
    used: format.number(useWatch({ control, name: 'bio' }).length),
    limit: format.number(ACT_LIMITS.bio),
  };
  const save = useWrite(
    async ({ city, ...details }: z.output<typeof formSchema>) => {
      if (!act) return call('acts', 'create', { ...details, ...FIRST_TERMS, cityId: city.id });
      if (city.id !== act.baseCity.id) await call('acts', 'move', { cityId: city.id });
      return saveDetails.mutateAsync(details);
    },
    { showsOwnError: true },
  );
  const onSuccess = (): void => {
    toast.done(t('common:saved'));
    release();
    navigation.goBack();
  };

  return (
    <Screen
      title={t('profile.title')}
      footer={
        <>
          <ErrorNotice error={save.error} />
          <Button
            needsNetwork
            label={t('profile.save')}
            isBusy={save.isPending}
            onPress={handleSubmit((values) => save.mutate(values, { onSuccess }))}
          />
        </>
      }
    >
      <FormText
        control={control}
        name="stageName"
        autoCapitalize="words"
        label={t('profile.stageName')}
        hint={t('profile.stageNameHint')}
        invalidText={t('profile.stageNameRule', { limit: ACT_LIMITS.stageName })}
      />
      <Controller
        control={control}
        name="categories"
        render={({ field: { value, onChange }, fieldState }) => (
          <CategoriesField value={value} isInvalid={fieldState.invalid} onChange={onChange} />
        )}
      />
      <Controller
        control={control}
        name="city"
        render={({ field: { value, onChange }, fieldState }) => (
          <CityField
            label={t('profile.city')}
            hint={t('profile.cityHint')}
            value={value}
            onChange={onChange}
            error={fieldState.invalid ? t('profile.cityRule') : undefined}
          />
        )}
      />
      <FormText
        control={control}
        name="bio"
        multiline
        style={{ minHeight: 180, textAlignVertical: 'top' }}
        label={t('profile.bio')}
        placeholder={t('profile.bioExample')}
        hint={t('profile.bioHint', bioLength)}
        invalidText={t('profile.bioRule', bioLength)}
      />
    </Screen>
  );
}

export function ProfileEditorScreen(): ReactNode {
  const { t } = useTranslation('acts');
  return (
    <WithOptionalAct title={t('profile.title')}>
      {(act) => <ProfileForm act={act} />}
    </WithOptionalAct>
  );
}
