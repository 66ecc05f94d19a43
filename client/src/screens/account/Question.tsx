import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../components';

/** The opening of a screen that asks one thing. */
export function Question({ title, body }: { title: string; body: string }): ReactNode {
  return (
    <View className="gap-2 py-2">
      <Text variant="title">{title}</Text>
      <Text tone="muted">{body}</Text>
    </View>
  );
}
