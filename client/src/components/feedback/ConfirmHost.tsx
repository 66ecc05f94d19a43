import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { create } from 'zustand';
import { useRuntime } from '../../provider/runtime';

interface Question {
  title: string;
  /** What will happen. */
  body: string;
  confirmLabel: string;
  cancelLabel?: string;
}

const useQuestion = create<{ pending?: Question & { onAnswer(isConfirmed: boolean): void } }>(
  () => ({}),
);

/** Resolves false at once while another question is pending, as after a double tap. */
export async function askToConfirm(question: Question): Promise<boolean> {
  if (useQuestion.getState().pending) return false;
  return new Promise((resolve) => {
    const onAnswer = (isConfirmed: boolean): void => {
      useQuestion.setState({ pending: undefined });
      resolve(isConfirmed);
    };
    useQuestion.setState({ pending: { ...question, onAnswer } });
  });
}

export function ConfirmHost(): ReactNode {
  const { t } = useTranslation();
  const { ConfirmDialog } = useRuntime().platform.dialogs;
  const { pending } = useQuestion();
  return pending && <ConfirmDialog {...pending} cancelLabel={pending.cancelLabel ?? t('notNow')} />;
}
