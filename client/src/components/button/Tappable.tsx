import type { ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';

/** Anything that can be pressed, and shows it. */
export function Tappable({ className = '', ...props }: PressableProps): ReactNode {
  return <Pressable role="button" className={`active:opacity-60 ${className}`} {...props} />;
}
