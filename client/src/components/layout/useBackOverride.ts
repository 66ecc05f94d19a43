import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useIsScreenFocused } from './useIsScreenFocused';

/** While `onBack` is set, Android's back button calls it and iOS's back swipe is disabled. */
export function useBackOverride(onBack: (() => void) | undefined): void {
  const navigation = use(NavigationContext);
  const isActive = useIsScreenFocused() && onBack !== undefined;
  const handleBackPress = useEffectEvent(() => {
    onBack?.();
    return true;
  });

  useEffect(() => {
    if (!isActive || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, [isActive]);

  useEffect(() => {
    if (!isActive || Platform.OS !== 'ios') return;
    navigation?.setOptions({ gestureEnabled: false });
    return () => navigation?.setOptions({ gestureEnabled: true });
  }, [isActive, navigation]);
}
