import { useTranslation } from 'react-i18next';
import { askToConfirm } from '../../components';
import { useSignOut } from '../../services/account/session';

/** `body` is the dialog's text on what signing out does. */
export function useConfirmSignOut(body: string): () => Promise<void> {
  const { t } = useTranslation('account');
  const signOut = useSignOut();
  return async () => {
    const question = { title: t('signOut.title'), body, confirmLabel: t('signOut.action') };
    if (await askToConfirm(question)) await signOut();
  };
}
