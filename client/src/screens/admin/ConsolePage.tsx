import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

/** A scrolling pane: a record's detail, or the whole of a section that has no list. */
export function ConsolePage({ children }: PropsWithChildren): ReactNode {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      className="flex-1"
      contentContainerClassName="grow"
    >
      <View className="w-full max-w-[960px] grow gap-3 px-4 pb-8">{children}</View>
    </ScrollView>
  );
}
