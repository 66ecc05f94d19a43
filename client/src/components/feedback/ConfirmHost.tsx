import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { create } from 'zustand';
import { Button } from '../button/Button';
import { Sheet } from '../layout/Sheet';
import { Text } from '../text/Text';

interface Question {
  title: string;
  /** What will happen. */
  body: string;
  confirmLabel: string;
  cancelLabel?: string;
}

const useQuestion = create<{ open?: Question & { answer(isConfirmed: boolean): void } }>(
  () => ({}),
);

/** Close any sheet first: iOS shows one modal at a time. */
export function askToConfirm(question: Question): Promise<boolean> {
  return new Promise((resolve) => {
    const answer = (isConfirmed: boolean): void => {
      useQuestion.setState({ open: undefined });
      resolve(isConfirmed);
    };
    useQuestion.setState({ open: { ...question, answer } });
  });
}

export function ConfirmHost(): ReactNode {
  const { t } = useTranslation();
  const { open } = useQuestion();
  if (!open) return null;
  return (
    <Sheet isOpen title={open.title} onClose={() => open.answer(false)}>
      <Text tone="muted" className="pb-2">
        {open.body}
      </Text>
      <Button label={open.confirmLabel} onPress={() => open.answer(true)} />
      <Button
        look="quiet"
        label={open.cancelLabel ?? t('notNow')}
        onPress={() => open.answer(false)}
      />
    </Sheet>
  );
}
