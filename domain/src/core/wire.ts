/** Copies plain data, letting `swap` replace any value on the way down. */
export function mapDeep(value: unknown, swap: (value: unknown) => unknown): unknown {
  const swapped = swap(value);
  if (swapped !== value) return swapped;
  if (Array.isArray(value)) return value.map((item) => mapDeep(item, swap));
  if (typeof value !== 'object' || value === null || value instanceof Date) return value;
  return Object.fromEntries(
    Object.entries(value)
      .filter(([, item]) => item !== undefined)
      .map(([name, item]) => [name, mapDeep(item, swap)]),
  );
}

/** JSON has no dates, so answers and the offline cache tag them. */
export function packDates(data: unknown): unknown {
  return mapDeep(data, (value) => (value instanceof Date ? { $date: value.getTime() } : value));
}

export function unpackDates(data: unknown): unknown {
  return mapDeep(data, (value) =>
    typeof value === 'object' && value !== null && '$date' in value
      ? new Date(Number(value.$date))
      : value,
  );
}

/** Fills each `*` of a collection's name with a parent's id. */
export function collectionPath(name: string, parentIds: readonly string[]): string {
  return parentIds.reduce((path, id) => path.replace('*', () => id), name);
}
