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
import { STACK_OPTIONS, useNavigationLook } from './navigationLook';

const Stack = createStackNavigator<SignInParams>();

export function SignInNavigation({ isAfterProvider }: { isAfterProvider: boolean }): ReactNode {
  const { session } = useRuntime().platform;
  useEffect(() => session.deleteTemporaryFiles?.(), [session]);
  useEndLastRegistration();
  return (
    <NavigationContainer {...useNavigationLook()}>
      <Stack.Navigator
        screenOptions={STACK_OPTIONS}
        initialRouteName={isAfterProvider ? 'Email' : 'Welcome'}
      >
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
        <Stack.Screen name="Email" component={EmailScreen} initialParams={{ isAfterProvider }} />
        <Stack.Screen name="Code" component={CodeScreen} />
        <Stack.Screen name="Legal" component={LegalScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
