import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

/** `isFlush` drops the padding, for pictures and rows that reach the edge. */
export function Card({
  isFlush,
  className = '',
  style,
  ...props
}: ViewProps & { isFlush?: boolean }): ReactNode {
  return (
    <View
      className={`rounded-card bg-surface ${isFlush ? 'overflow-hidden' : 'gap-3 p-4'} ${className}`}
      style={[{ boxShadow: '0 2px 6px rgba(23, 23, 28, 0.07)' }, style]}
      {...props}
    />
  );
}
