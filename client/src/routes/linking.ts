import {
  getStateFromPath,
  type LinkingOptions,
  type ParamListBase,
} from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { routes } from './features';

export interface LinkedRoute {
  name: string;
  params?: object;
}

export const TAB_NAMES = ['Discover', 'Events', 'Calendar', 'Inbox', 'Profile'];

const paths = Object.entries(routes).map(([name, { path }]) => [name, path] as const);

export const linkingConfig = {
  initialRouteName: 'Tabs',
  screens: {
    Tabs: { screens: Object.fromEntries(paths.filter(([name]) => TAB_NAMES.includes(name))) },
    ...Object.fromEntries(paths.filter(([name]) => !TAB_NAMES.includes(name))),
  },
} as LinkingOptions<ParamListBase>['config'];

export function getLinkPrefixes(webUrl: string | undefined): string[] {
  // createURL('/') is footlight:/// in a store build, and links may have two slashes or three.
  const appPrefix = createURL('/').replace(':///', '://');
  return webUrl ? [appPrefix, new URL('/', webUrl).href] : [appPrefix];
}

export function findRouteByPath(path: string): LinkedRoute | undefined {
  const route = getStateFromPath(path, linkingConfig)?.routes.at(-1);
  return route?.state?.routes.at(-1) ?? route;
}

export function findRouteByUrl(url: string, prefixes: string[]): LinkedRoute | undefined {
  const prefix = prefixes.find((candidate) => url.startsWith(candidate));
  try {
    return prefix ? findRouteByPath(url.slice(prefix.length)) : undefined;
  } catch {
    // Any app can send a URL, and malformed percent-encoding throws.
    return undefined;
  }
}
