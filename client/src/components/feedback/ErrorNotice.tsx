import type { ReactNode } from 'react';
import { View } from 'react-native';
import { errorText } from '../../locales/format';
import { Notice } from './Notice';

/** A refusal or a sentence. Shows nothing without one. */
export function ErrorNotice({ error }: { error: Error | string | null | undefined }): ReactNode {
  if (!error) return null;
  return (
    <View role="alert">
      <Notice
        icon="alert-circle"
        tone="accent-ink"
        title={typeof error === 'string' ? error : errorText(error)}
      />
    </View>
  );
}
