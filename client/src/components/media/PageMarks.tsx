import type { ReactNode } from 'react';
import { View } from 'react-native';

export function PageMarks({ count, index }: { count: number; index: number }): ReactNode {
  if (count < 2) return null;
  return (
    <View aria-hidden className="flex-row flex-wrap justify-center gap-1.5">
      {Array.from({ length: count }, (_, page) => (
        <View
          key={page}
          className={`h-1 rounded-full ${page === index ? 'w-6 bg-accent-ink' : 'w-3 bg-slate'}`}
        />
      ))}
    </View>
  );
}
