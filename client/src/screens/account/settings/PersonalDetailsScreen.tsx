import { MAX_DISPLAY_NAME, personalDetailsSchema } from '@footlight/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ErrorNotice,
  FormText,
  Notice,
  Screen,
  toast,
  useLeaveGuard,
} from '../../../components';
import { useAccount } from '../../../provider/account';
import { useSaveOwnDetails } from '../../../services/account/ownDetails';
import { useAppNavigation } from '../../navigation';
import { AvatarEditor } from './AvatarEditor';

export function PersonalDetailsScreen(): ReactNode {
  const { t } = useTranslation(['account', 'common']);
  const navigation = useAppNavigation();
  const { displayName, phone, email } = useAccount();
  const save = useSaveOwnDetails({ showsOwnError: true });
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(personalDetailsSchema),
    defaultValues: { displayName, phone: phone ?? '' },
  });
  const release = useLeaveGuard(formState.isDirty);
  const onSuccess = (): void => {
    release();
    toast.done(t('common:saved'));
    navigation.goBack();
  };
  return (
    <Screen
      title={t('details.title')}
      footer={
        <>
          <ErrorNotice error={save.error} />
          <Button
            label={t('common:save')}
            needsNetwork
            isBusy={save.isPending}
            onPress={handleSubmit((details) => save.mutate(details, { onSuccess }))}
          />
        </>
      }
    >
      <AvatarEditor />
      <FormText
        control={control}
        name="displayName"
        label={t('details.name')}
        hint={t('signUp.name.body')}
        invalidText={t('details.nameInvalid', { max: MAX_DISPLAY_NAME })}
        autoComplete="name"
        autoCapitalize="words"
      />
      <FormText
        control={control}
        name="phone"
        label={t('details.phone')}
        hint={t('details.phoneHint')}
        invalidText={t('details.phoneInvalid')}
        inputMode="tel"
        autoComplete="tel"
      />
      <Notice icon="email-outline" tone="ink" title={email} text={t('details.emailHint')} />
    </Screen>
  );
}
