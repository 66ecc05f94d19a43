import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { askToConfirm } from '../feedback/ConfirmHost';

/** Asks before unsaved input is left. Call the result after saving, to leave without the question. */
export function useLeaveGuard(hasUnsavedInput: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isReleased = useRef(false);
  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    const question = {
      title: t('discard.title'),
      body: t('discard.body'),
      confirmLabel: t('discard.confirm'),
      cancelLabel: t('discard.cancel'),
    };
    if (isReleased.current || (await askToConfirm(question))) navigation.dispatch(data.action);
  });
  return () => {
    isReleased.current = true;
  };
}
