import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '../feedback/useAnnouncement';
import { Icon } from '../text/Icon';
import { Text } from '../text/Text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

export function inputBox(error?: string): string {
  return `min-h-[50px] rounded-control border bg-surface px-3.5 ${error ? 'border-accent-ink' : 'border-edge'}`;
}

export function Field({ label, hint, error, children }: PropsWithChildren<FieldProps>): ReactNode {
  useAnnouncement(error);
  return (
    <View className="gap-1.5">
      <Text variant="label">{label}</Text>
      {children}
      {error ? (
        <View role="alert" className="flex-row gap-1.5">
          <Icon name="alert-circle" size={17} tone="accent-ink" />
          <Text variant="caption" tone="accent-ink" className="flex-1">
            {error}
          </Text>
        </View>
      ) : null}
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </View>
  );
}
