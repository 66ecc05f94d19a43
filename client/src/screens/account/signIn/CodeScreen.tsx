import { CODE_DIGITS, CODE_LIFETIME, MINUTE, RESEND_GAP, waitForNextCode } from '@footlight/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ErrorNotice, Screen, toast } from '../../../components';
import { errorText } from '../../../locales/format';
import { useNow } from '../../../provider/now';
import { useCodeSignIn, useSendCode } from '../../../services/account/emailSignIn';
import { Question } from '../Question';
import { CodeBoxes } from './CodeBoxes';
import type { SignInProps } from './params';

export function CodeScreen({ route }: SignInProps<'Code'>): ReactNode {
  const { t } = useTranslation('account');
  const { email } = route.params;
  const [code, setCode] = useState('');
  const [sentAt, setSentAt] = useState(() => new Date());
  const signIn = useCodeSignIn(email);
  const resend = useSendCode();
  const seconds = Math.ceil(Math.min(waitForNextCode([sentAt], useNow(1000)), RESEND_GAP) / 1000);

  const type = (digits: string): void => {
    if (signIn.isPending || digits === code) return;
    setCode(digits);
    if (digits.length === CODE_DIGITS) signIn.mutate(digits);
    else signIn.reset();
  };
  const onResent = (): void => {
    setSentAt(new Date());
    type('');
    toast.done(t('code.resent'));
  };

  return (
    <Screen
      offlineText={t('welcome.offline')}
      footer={
        <Button
          label={t('code.submit')}
          needsNetwork
          disabled={code.length < CODE_DIGITS && t('code.incomplete')}
          isBusy={signIn.isPending}
          onPress={() => signIn.mutate(code)}
        />
      }
    >
      <Question
        title={t('code.title')}
        body={t('code.body', { email, minutes: CODE_LIFETIME / MINUTE })}
      />
      <CodeBoxes
        label={t('code.label')}
        value={code}
        onChange={type}
        error={signIn.error ? errorText(signIn.error) : undefined}
      />
      <Button
        look="link"
        label={seconds > 0 ? t('code.resendIn', { seconds }) : t('code.resend')}
        disabled={seconds > 0}
        isBusy={resend.isPending}
        onPress={() => resend.mutate(email, { onSuccess: onResent })}
      />
      <ErrorNotice error={resend.error} />
    </Screen>
  );
}
