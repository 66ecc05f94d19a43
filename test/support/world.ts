import { createEmptyWorld } from '../../dev/world/world';
import { testStack } from './testStack';

/** An empty marketplace whose clock stands at 1 May 2027. */
export function newWorld(options = {}) {
  return createEmptyWorld(testStack, options).at('2027-05-01T16:00:00Z');
}
