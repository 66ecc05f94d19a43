import {
  CommonActions,
  NavigationContainer,
  StackActions,
  useNavigationContainerRef,
  type NavigationAction,
  type ParamListBase,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import type { ComponentType, ReactNode } from 'react';
import { toast } from '../components';
import { useRuntime } from '../provider/runtime';
import { OpenPathContext } from '../screens/notifications/openPath';
import { useLanguageOnAccount } from '../services/account/language';
import { usePushMessages } from '../services/notifications/push';
import { routes } from './features';
import {
  findRouteByPath,
  getLinkPrefixes,
  linkingConfig,
  TAB_NAMES,
  type LinkedRoute,
} from './linking';
import { MainTabs } from './MainTabs';
import { STACK_OPTIONS, useNavigationLook } from './navigationLook';
import { renderScreenLayout } from './screenLayout';
import { useUrlListener } from './useUrlListener';

const Stack = createStackNavigator();
const stackRoutes = Object.entries(routes).filter(([name]) => !TAB_NAMES.includes(name));

function createOpenAction({ name, params }: LinkedRoute): NavigationAction {
  if (TAB_NAMES.includes(name)) return StackActions.popTo('Tabs', { screen: name, params });
  // On Android a provider's return URL arrives as a link, for the screen that is waiting for it.
  if (params && 'returned' in params) return CommonActions.navigate(name, params);
  return StackActions.push(name, params);
}

interface Props {
  initialUrl: string | null;
  startsWithVerification: boolean;
}

export function AppNavigation({ initialUrl, startsWithVerification }: Props): ReactNode {
  const { webUrl } = useRuntime().settings;
  const navigation = useNavigationContainerRef<ParamListBase>();

  const isCurrentRoute = (route: LinkedRoute | undefined): boolean => {
    const current = navigation.getCurrentRoute();
    return (
      current?.name === route?.name &&
      JSON.stringify(current?.params) === JSON.stringify(route?.params)
    );
  };
  // An order's confirmation already announces its tickets.
  const isAlreadyShown = (route: LinkedRoute | undefined): boolean =>
    isCurrentRoute(route) ||
    (route?.name === 'EventTickets' && navigation.getCurrentRoute()?.name === 'Order');
  const openRoute = (route: LinkedRoute): void => {
    if (!isCurrentRoute(route)) navigation.dispatch(createOpenAction(route));
  };
  const openPath = (path: string): void => openRoute(findRouteByPath(path) ?? { name: 'Inbox' });

  useLanguageOnAccount();
  useUrlListener(({ route }) => openRoute(route));
  usePushMessages(({ title, body, path, wasOpened }) => {
    if (wasOpened) openPath(path);
    else if (!isAlreadyShown(findRouteByPath(path))) toast.news(title, body, () => openPath(path));
  });

  return (
    <OpenPathContext value={openPath}>
      <NavigationContainer<ParamListBase>
        {...useNavigationLook()}
        ref={navigation}
        onReady={() => startsWithVerification && openPath('/verification')}
        linking={{
          config: linkingConfig,
          prefixes: getLinkPrefixes(webUrl),
          getInitialURL: () => initialUrl,
          // The default would load a second event or booking into the first one's open screen.
          subscribe: () => undefined,
        }}
      >
        <Stack.Navigator screenOptions={STACK_OPTIONS} screenLayout={renderScreenLayout}>
          <Stack.Screen name="Tabs" component={MainTabs} />
          {stackRoutes.map(([name, { screen }]) => (
            <Stack.Screen key={name} name={name} component={screen as ComponentType} />
          ))}
        </Stack.Navigator>
      </NavigationContainer>
    </OpenPathContext>
  );
}
