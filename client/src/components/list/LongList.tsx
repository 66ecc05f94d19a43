import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { View } from 'react-native';

function Gap(): ReactNode {
  return <View className="h-3" />;
}

/** The body of a `Screen` with `scrolls={false}`: draws only the rows in view. */
export function LongList<Item extends { id: string }>(props: FlashListProps<Item>): ReactNode {
  return (
    <FlashList
      keyExtractor={({ id }) => id}
      ItemSeparatorComponent={Gap}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: 16, paddingTop: 4, paddingBottom: 24 }}
      {...props}
    />
  );
}
