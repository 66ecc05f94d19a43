import type { ComponentType } from 'react';

export interface ConfirmDialogProps {
  title: string;
  body: string;
  confirmLabel: string;
  cancelLabel: string;
  onAnswer(isConfirmed: boolean): void;
}

export interface DialogsPlatform {
  ConfirmDialog: ComponentType<ConfirmDialogProps>;
}
