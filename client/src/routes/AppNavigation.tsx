import {
  getStateFromPath,
  NavigationContainer,
  StackActions,
  useNavigationContainerRef,
  type LinkingOptions,
  type ParamListBase,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { createURL } from 'expo-linking';
import type { ComponentType, ReactNode } from 'react';
import { toast } from '../components';
import { useRuntime } from '../provider/runtime';
import { OpenPathContext } from '../screens/notifications/openPath';
import { useLanguageOnAccount } from '../services/account/language';
import { usePushMessages } from '../services/notifications/push';
import { routes } from './features';
import { MainTabs } from './MainTabs';
import { STACK_OPTIONS, useNavigationLook } from './navigationLook';

const Stack = createStackNavigator();
const TAB_NAMES = ['Discover', 'Events', 'Calendar', 'Inbox', 'Profile'];
const all = Object.entries(routes) as [string, { path: string; screen: ComponentType }][];
const tabs = all.filter(([name]) => TAB_NAMES.includes(name));
const stacked = all.filter(([name]) => !TAB_NAMES.includes(name));
const pathsOf = (entries: typeof all): Record<string, string> =>
  Object.fromEntries(entries.map(([name, { path }]) => [name, path]));

const config = {
  initialRouteName: 'Tabs',
  screens: { Tabs: { screens: pathsOf(tabs) }, ...pathsOf(stacked) },
} as LinkingOptions<ParamListBase>['config'];

function screenAt(path: string): { name: string; params?: object } | undefined {
  const top = getStateFromPath(path, config)?.routes.at(-1);
  return top?.state?.routes.at(-1) ?? top;
}

interface Props {
  openingUrl: string | null;
  startsWithVerification: boolean;
}

export function AppNavigation({ openingUrl, startsWithVerification }: Props): ReactNode {
  const { webUrl } = useRuntime().settings;
  const navigation = useNavigationContainerRef<ParamListBase>();

  const openPath = (path: string): void => {
    const { name, params } = screenAt(path) ?? { name: 'Inbox' };
    navigation.dispatch(
      TAB_NAMES.includes(name)
        ? StackActions.popTo('Tabs', { screen: name })
        : StackActions.push(name, params),
    );
  };
  const isShowing = (path: string): boolean => {
    const [current, target] = [navigation.getCurrentRoute(), screenAt(path)];
    return (
      current?.name === target?.name &&
      JSON.stringify(current?.params) === JSON.stringify(target?.params)
    );
  };

  useLanguageOnAccount();
  usePushMessages(({ title, body, path, wasOpened }) => {
    if (isShowing(path)) return;
    if (wasOpened) openPath(path);
    else toast.news(title, body, () => openPath(path));
  });

  return (
    <OpenPathContext value={openPath}>
      <NavigationContainer<ParamListBase>
        {...useNavigationLook()}
        ref={navigation}
        onReady={() => startsWithVerification && openPath('/verification')}
        linking={{
          config,
          prefixes: [createURL('/'), ...(webUrl ? [webUrl] : [])],
          getInitialURL: () => openingUrl,
        }}
      >
        <Stack.Navigator screenOptions={STACK_OPTIONS}>
          <Stack.Screen name="Tabs" component={MainTabs} />
          {stacked.map(([name, { screen }]) => (
            <Stack.Screen key={name} name={name} component={screen} />
          ))}
        </Stack.Navigator>
      </NavigationContainer>
    </OpenPathContext>
  );
}
