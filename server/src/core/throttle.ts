import { commonRefusal, type Action } from '@footlight/domain';
import { RateLimiterMemory } from 'rate-limiter-flexible';

export type Throttle = (action: Action, caller: string) => Promise<void>;

/** Counts in each instance's memory, so a flood is refused without touching the database. */
export function createThrottle(): Throttle {
  const limiters = new Map<Action, RateLimiterMemory>();
  return async (action, caller) => {
    const limiter =
      limiters.get(action) ??
      new RateLimiterMemory({ points: action.callsPerMinute, duration: 60 });
    limiters.set(action, limiter);
    await limiter.consume(caller).catch(() => {
      throw commonRefusal('tooFast');
    });
  };
}
