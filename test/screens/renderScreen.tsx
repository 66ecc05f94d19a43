import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { act, render } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { ConfirmHost } from '../../client/src/components/feedback/ConfirmHost';
import { ToastHost } from '../../client/src/components/feedback/ToastHost';
import '../../client/src/locales';
import { platform } from '../../client/src/platform';
import { RuntimeContext } from '../../client/src/provider/runtime';

const Stack = createStackNavigator();

export const INSETS = { top: 59, bottom: 34, left: 0, right: 0 };

/** Pushes `component` as the route Subject, over Previous. The route Next can be pushed over it. */
export function renderScreen(component) {
  const navigation = createNavigationContainerRef();
  render(
    <RuntimeContext value={{ platform }}>
      <SafeAreaInsetsContext value={INSETS}>
        <NavigationContainer ref={navigation}>
          <Stack.Navigator screenOptions={{ headerShown: false, animation: 'none' }}>
            <Stack.Screen name="Previous">{() => null}</Stack.Screen>
            <Stack.Screen name="Subject" component={component} />
            <Stack.Screen name="Next">{() => null}</Stack.Screen>
          </Stack.Navigator>
        </NavigationContainer>
        <ConfirmHost />
        <ToastHost />
      </SafeAreaInsetsContext>
    </RuntimeContext>,
  );
  act(() => navigation.navigate('Subject'));
  return navigation;
}
