import { useEffect, useEffectEvent } from 'react';
import { Linking } from 'react-native';
import { useRuntime } from '../provider/runtime';
import { findRouteByUrl, getLinkPrefixes, type LinkedRoute } from './linking';

/**
 * Calls `listener` for each link to a screen that arrives while the app runs. Other URLs are
 * ignored: Android delivers a sign-in provider's redirect in the same way.
 */
export function useUrlListener(
  listener: (link: { url: string; route: LinkedRoute }) => void,
): void {
  const { webUrl } = useRuntime().settings;
  const handleUrl = useEffectEvent((url: string) => {
    const route = findRouteByUrl(url, getLinkPrefixes(webUrl));
    if (route) listener({ url, route });
  });
  useEffect(() => {
    const subscription = Linking.addEventListener('url', ({ url }) => handleUrl(url));
    return () => subscription.remove();
  }, []);
}
