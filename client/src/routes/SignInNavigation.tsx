import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useEffect, type ReactNode } from 'react';
import { useRuntime } from '../provider/runtime';
import { LegalScreen } from '../screens/account/legal/LegalScreen';
import { CodeScreen } from '../screens/account/signIn/CodeScreen';
import { EmailScreen } from '../screens/account/signIn/EmailScreen';
import type { SignInParams } from '../screens/account/signIn/params';
import { WelcomeScreen } from '../screens/account/signIn/WelcomeScreen';
import { useEndLastRegistration } from '../services/notifications/push';
import { findRouteByUrl, getLinkPrefixes } from './linking';
import { STACK_OPTIONS, useNavigationLook } from './navigationLook';

const Stack = createStackNavigator<SignInParams>();

interface Props {
  isAfterProvider: boolean;
  initialUrl: string | null;
}

export function SignInNavigation({ isAfterProvider, initialUrl }: Props): ReactNode {
  const { session } = useRuntime().platform;
  const { webUrl } = useRuntime().settings;
  const pendingRoute = initialUrl ? findRouteByUrl(initialUrl, getLinkPrefixes(webUrl)) : undefined;
  useEffect(() => session.deleteTemporaryFiles?.(), [session]);
  useEndLastRegistration();
  return (
    <NavigationContainer {...useNavigationLook()}>
      <Stack.Navigator
        screenOptions={STACK_OPTIONS}
        initialRouteName={isAfterProvider ? 'Email' : 'Welcome'}
      >
        <Stack.Screen name="Welcome">
          {(props) => <WelcomeScreen {...props} pendingRouteName={pendingRoute?.name} />}
        </Stack.Screen>
        <Stack.Screen name="Email" component={EmailScreen} initialParams={{ isAfterProvider }} />
        <Stack.Screen name="Code" component={CodeScreen} />
        <Stack.Screen name="Legal" component={LegalScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
