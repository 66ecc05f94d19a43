const GONE_AFTER_MS = 2500;

/**
 * A camera reports a code many times a second. A code counts again only after it has been out of
 * view, so a ticket held still doesn't turn from "Admitted" into "Already checked in".
 */
export function createFreshCodeFilter(): (code: string, nowMs: number) => boolean {
  const lastSeen = new Map<string, number>();
  return (code, nowMs) => {
    for (const [seen, atMs] of lastSeen) if (nowMs - atMs > GONE_AFTER_MS) lastSeen.delete(seen);
    const isFresh = !lastSeen.has(code);
    lastSeen.set(code, nowMs);
    return isFresh;
  };
}
