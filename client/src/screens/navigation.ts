import { useNavigation, type RouteProp } from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';

type Params = {
  [Name in keyof ReactNavigation.RootParamList]: ReactNavigation.RootParamList[Name];
};

export interface ScreenProps<Name extends keyof Params> {
  route: RouteProp<Params, Name>;
}

export function useAppNavigation(): StackNavigationProp<Params> {
  return useNavigation<StackNavigationProp<Params>>();
}
