import type { Live } from './live';

/** Several listeners as one source, which has data once all of them do. */
export function combineLive<Parts extends object, Data>(
  sources: { [Name in keyof Parts]: Live<Parts[Name]> },
  combine: (parts: Parts) => Data,
): Omit<Live<Data>, 'updatedAt'> {
  const named = Object.entries<Live<unknown>>(sources);
  const all = named.map(([, source]) => source);
  const parts = Object.fromEntries(named.map(([name, { data }]) => [name, data])) as Parts;
  return {
    data: all.every(({ data }) => data !== undefined) ? combine(parts) : undefined,
    error: all.find(({ error }) => error)?.error ?? null,
    isLive: all.every(({ isLive }) => isLive),
    refetch: () => all.forEach((source) => source.refetch()),
  };
}
