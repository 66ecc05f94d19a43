import type { ReactNode } from 'react';
import { View } from 'react-native';
import { errorText } from '../../locales/format';
import { Notice } from './Notice';
import { useAnnouncement } from './useAnnouncement';

/** A refusal or a sentence. Shows nothing without one. */
export function ErrorNotice({ error }: { error: Error | string | null | undefined }): ReactNode {
  const text = error && (typeof error === 'string' ? error : errorText(error));
  useAnnouncement(text);
  if (!text) return null;
  return (
    <View role="alert">
      <Notice icon="alert-circle" tone="accent-ink" title={text} />
    </View>
  );
}
