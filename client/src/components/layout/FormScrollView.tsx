import { useEffect, useRef, type ReactNode } from 'react';
import { Keyboard, ScrollView, type FocusEvent, type ScrollViewProps } from 'react-native';

// Leaves room for the hint or error under a field.
const FIELD_MARGIN = 40;

/** Scrolls its focused input into view once the keyboard has shrunk it, which iOS doesn't do. */
export function FormScrollView({ onScroll, ...props }: ScrollViewProps): ReactNode {
  const scrollView = useRef<ScrollView>(null);
  const scrollOffset = useRef(0);
  const focusedInput = useRef<FocusEvent['target']>(null);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const viewport = scrollView.current?.getNativeScrollRef();
      if (!viewport || !focusedInput.current) return;
      const inputBottom = focusedInput.current.getBoundingClientRect().bottom + FIELD_MARGIN;
      const overflow = inputBottom - viewport.getBoundingClientRect().bottom;
      if (overflow > 0) scrollView.current?.scrollTo({ y: scrollOffset.current + overflow });
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scrollView}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={32}
      onScroll={(event) => {
        scrollOffset.current = event.nativeEvent.contentOffset.y;
        onScroll?.(event);
      }}
      onFocus={(event) => {
        // Focus events bubble out of a sheet to the screen under it.
        event.stopPropagation();
        focusedInput.current = event.target;
      }}
      onBlur={() => {
        focusedInput.current = null;
      }}
      {...props}
    />
  );
}
