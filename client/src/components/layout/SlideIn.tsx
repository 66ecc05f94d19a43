import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { Animated, Easing, Platform } from 'react-native';

// A browser has no native animation driver, and shows its dialogs at once.
const DISTANCE = Platform.OS === 'web' ? 0 : 160;

/** Modal's own animation also delays its dismissal, and iOS presents nothing else meanwhile. */
export function SlideIn({ children }: PropsWithChildren): ReactNode {
  const [translateY] = useState(() => new Animated.Value(DISTANCE));
  useEffect(() => {
    if (DISTANCE === 0) return;
    Animated.timing(translateY, {
      toValue: 0,
      duration: 220,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    }).start();
  }, [translateY]);
  return <Animated.View style={{ flex: 1, transform: [{ translateY }] }}>{children}</Animated.View>;
}
