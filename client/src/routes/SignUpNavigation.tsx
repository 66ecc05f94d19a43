import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import type { ReactNode } from 'react';
import { LegalScreen } from '../screens/account/legal/LegalScreen';
import { IdentityStep } from '../screens/account/signUp/IdentityStep';
import { LocationStep } from '../screens/account/signUp/LocationStep';
import { NameStep } from '../screens/account/signUp/NameStep';
import type { SignUpParams } from '../screens/account/signUp/params';
import { RolesStep } from '../screens/account/signUp/RolesStep';
import { STACK_OPTIONS, useNavigationLook } from './navigationLook';

const Stack = createStackNavigator<SignUpParams>();

interface Props {
  suggestedName: string;
  onChooseVerification(isNow: boolean): void;
}

export function SignUpNavigation({ suggestedName, onChooseVerification }: Props): ReactNode {
  return (
    <NavigationContainer {...useNavigationLook()}>
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="Name" component={NameStep} initialParams={{ suggestedName }} />
        <Stack.Screen name="Roles" component={RolesStep} />
        <Stack.Screen name="Location" component={LocationStep} />
        <Stack.Screen name="Identity">
          {({ route }) => <IdentityStep answers={route.params} onChoose={onChooseVerification} />}
        </Stack.Screen>
        <Stack.Screen name="Legal" component={LegalScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
