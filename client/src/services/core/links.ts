import { createURL } from 'expo-linking';
import { useRuntime } from '../../provider/runtime';

/** A link for other people: to the browser build where there is one, which opens without installing. */
export function usePublicLink(): (path: string) => string {
  const { webUrl } = useRuntime().settings;
  return (path) => (webUrl ? new URL(path, webUrl).href : createURL(path));
}
