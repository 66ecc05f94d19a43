import { signInWithCustomToken } from 'firebase/auth';
import { useRuntime } from '../../provider/runtime';
import { useCall, useWrite, type Write } from '../core/actions';
import { useLanguage } from './language';

export function useSendCode(): Write<string> {
  const call = useCall();
  const language = useLanguage();
  return useWrite((email: string) => call('account', 'issueEmailCode', { email, language }), {
    showsOwnError: true,
  });
}

export function useCodeSignIn(email: string): Write<string> {
  const call = useCall();
  const { auth } = useRuntime().firebase;
  return useWrite(
    async (code: string) => {
      const { token } = await call('account', 'verifyEmailCode', { email, code });
      await signInWithCustomToken(auth, token);
    },
    { showsOwnError: true },
  );
}
