import path from 'node:path';
import { fromRoot } from './root';

/** Those of a bundle's sources that are development tooling. Metro's paths start at the workspace. */
export function toolingIn(sources: string[]): string[] {
  return sources
    .map((source) => source.replace(fromRoot() + path.sep, '').replaceAll('\\', '/'))
    .filter((source) => /^(\/|(\.\.\/)*)(dev|test|bench)\/|@footlight\/dev-app/.test(source));
}
