import type { ReactNode } from 'react';
import { Button } from '../../components/button/Button';
import { Sheet } from '../../components/layout/Sheet';
import { Text } from '../../components/text/Text';
import type { ConfirmDialogProps, DialogsPlatform } from '../types/dialogs';

function ConfirmDialog({
  title,
  body,
  confirmLabel,
  cancelLabel,
  onAnswer,
}: ConfirmDialogProps): ReactNode {
  return (
    <Sheet isOpen title={title} onClose={() => onAnswer(false)}>
      <Text tone="muted" className="pb-2">
        {body}
      </Text>
      <Button label={confirmLabel} onPress={() => onAnswer(true)} />
      <Button look="quiet" label={cancelLabel} onPress={() => onAnswer(false)} />
    </Sheet>
  );
}

export const dialogs: DialogsPlatform = { ConfirmDialog };
