import { signInEmailSchema } from '@footlight/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button, ErrorNotice, FormText, Screen } from '../../../components';
import { useSendCode } from '../../../services/account/emailSignIn';
import { useSignOut } from '../../../services/account/session';
import { Question } from '../Question';
import type { SignInProps } from './params';

const resolver = zodResolver(z.object({ email: signInEmailSchema }));
// After these refusals an earlier code may still be good.
const ALREADY_SENT = ['codeJustSent', 'tooManyCodes'];

export function EmailScreen({ navigation, route }: SignInProps<'Email'>): ReactNode {
  const { t } = useTranslation('account');
  const isAfterProvider = route.params?.isAfterProvider;
  const signOut = useSignOut();
  const send = useSendCode();
  const { control, handleSubmit } = useForm({ resolver, defaultValues: { email: '' } });
  const askForCode = (email: string): void => navigation.navigate('Code', { email });
  const submit = handleSubmit(({ email }) =>
    send.mutate(email, { onSuccess: () => askForCode(email) }),
  );
  return (
    <Screen
      onBack={isAfterProvider ? signOut : undefined}
      offlineText={t('welcome.offline')}
      footer={
        <Button label={t('email.send')} needsNetwork isBusy={send.isPending} onPress={submit} />
      }
    >
      <Question
        title={t('email.title')}
        body={t(isAfterProvider ? 'email.afterProvider' : 'email.body')}
      />
      <FormText
        control={control}
        name="email"
        label={t('email.label')}
        invalidText={t('email.invalid')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        enterKeyHint="send"
        onSubmitEditing={() => submit()}
      />
      <ErrorNotice error={send.error} />
      {send.isError && ALREADY_SENT.includes(send.error.reason) && (
        <Button
          look="link"
          label={t('email.haveCode')}
          onPress={() => askForCode(send.variables)}
        />
      )}
    </Screen>
  );
}
