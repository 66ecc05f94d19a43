import type { Running } from './child';

export interface Lifetime {
  own<Part extends Running>(part: Part): Part;
  end(exitCode: number): Promise<void>;
}

/** Runs `start`, and on Ctrl-C or a failure stops whatever it has started, last first. */
export function runUntilStopped(start: (lifetime: Lifetime) => Promise<void>): void {
  const parts: Running[] = [];
  let isEnding = false;
  const lifetime: Lifetime = {
    own(part) {
      parts.push(part);
      return part;
    },
    async end(exitCode) {
      if (isEnding) return;
      isEnding = true;
      while (parts.length > 0) await parts.pop()?.stop().catch(console.error);
      process.exit(exitCode);
    },
  };
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'])
    process.on(signal, () => void lifetime.end(0));
  start(lifetime).catch((error: unknown) => {
    if (!isEnding) console.error(error);
    return lifetime.end(1);
  });
}
