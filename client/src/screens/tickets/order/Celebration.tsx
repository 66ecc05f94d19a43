import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { lazy, Suspense, useEffect, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { View } from 'react-native';
import { Icon } from '../../../components';

// Keeps Reanimated out of the browser's first download.
const Confetti = lazy(() => import('./Confetti'));

export function Celebration(): ReactNode {
  useEffect(() => {
    void notificationAsync(NotificationFeedbackType.Success);
  }, []);
  return (
    <View aria-hidden className="h-36 w-full items-center justify-center">
      {/* A failed download must not hide the order's confirmation. */}
      <ErrorBoundary fallback={null}>
        <Suspense>
          <Confetti />
        </Suspense>
      </ErrorBoundary>
      <View className="h-[72px] w-[72px] items-center justify-center rounded-full bg-good-fill">
        <Icon name="check-bold" size={38} tone="white" />
      </View>
    </View>
  );
}
