import { useEffect } from 'react';
import { Alert } from 'react-native';
import type { ConfirmDialogProps, DialogsPlatform } from '../types/dialogs';

// The system alert has its own window. iOS wouldn't present a second modal over an open sheet.
function ConfirmDialog({
  title,
  body,
  confirmLabel,
  cancelLabel,
  onAnswer,
}: ConfirmDialogProps): null {
  useEffect(() => {
    Alert.alert(
      title,
      body,
      [
        { text: cancelLabel, style: 'cancel', onPress: () => onAnswer(false) },
        { text: confirmLabel, onPress: () => onAnswer(true) },
      ],
      { cancelable: true, onDismiss: () => onAnswer(false) },
    );
  }, [title, body, confirmLabel, cancelLabel, onAnswer]);
  return null;
}

export const dialogs: DialogsPlatform = { ConfirmDialog };
