import {
  DefaultTheme,
  NavigationContainer,
  type LinkingOptions,
  type ParamListBase,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { createURL } from 'expo-linking';
import type { ComponentType, ReactNode } from 'react';
import { useTheme } from '../components';
import { useRuntime } from '../provider/runtime';
import { routes } from './features';
import { MainTabs } from './MainTabs';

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

export function AppNavigation({ openingUrl }: { openingUrl: string | null }): ReactNode {
  const { webUrl } = useRuntime().settings;
  const { colors, scheme } = useTheme();
  const theme = {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: {
      primary: colors['accent-ink'],
      background: colors.canvas,
      card: colors.surface,
      text: colors.ink,
      border: colors.tint,
      notification: colors.accent,
    },
  };
  return (
    <NavigationContainer<ParamListBase>
      theme={theme}
      documentTitle={{ enabled: false }}
      linking={{
        config,
        prefixes: [createURL('/'), ...(webUrl ? [webUrl] : [])],
        getInitialURL: () => openingUrl,
      }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false, cardStyle: { flex: 1 } }}>
        <Stack.Screen name="Tabs" component={MainTabs} />
        {stacked.map(([name, { screen }]) => (
          <Stack.Screen key={name} name={name} component={screen} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
