import { readFileSync } from 'node:fs';

const MATCHES = {
  EQUAL: 'ASCENDING',
  IN: 'ASCENDING',
  IS_NULL: 'ASCENDING',
  ARRAY_CONTAINS: 'CONTAINS',
  ARRAY_CONTAINS_ANY: 'CONTAINS',
};

function filtersOf(where) {
  if (!where) return [];
  return (
    where.compositeFilter?.filters.flatMap(filtersOf) ?? [where.fieldFilter ?? where.unaryFilter]
  );
}

/** The fields that an index must match on, and those that it must then be sorted by. */
function needsOf({ where, orderBy = [] }) {
  const filters = filtersOf(where);
  const sorted = new Map(orderBy.map(({ field, direction }) => [field.fieldPath, direction]));
  for (const { op, field } of filters) {
    if (!MATCHES[op] && !sorted.has(field.fieldPath))
      sorted.set(field.fieldPath, orderBy.at(-1)?.direction ?? 'ASCENDING');
  }
  sorted.delete('__name__');
  return {
    matched: filters
      .filter(({ op }) => MATCHES[op])
      .map(({ op, field }) => `${field.fieldPath} ${MATCHES[op]}`),
    sorted: [...sorted].map((entry) => entry.join(' ')),
  };
}

export function faultsAgainst(indexes, query) {
  const [{ collectionId, allDescendants }] = query.from;
  const { matched, sorted } = needsOf(query);
  const shape = `${collectionId}: ${[...matched, ...sorted].join(', ')}`;
  const isAutomatic =
    !allDescendants && (sorted.length === 0 || matched.length + sorted.length === 1);
  // Firestore merges indexes that end in the same order and together cover the matched fields.
  const usable = indexes
    .filter(
      (index) =>
        index.collectionGroup === collectionId &&
        (index.queryScope === 'COLLECTION_GROUP') === Boolean(allDescendants),
    )
    .map(({ fields }) =>
      fields.map((field) => `${field.fieldPath} ${field.order ?? field.arrayConfig}`),
    )
    .filter((fields) => fields.slice(fields.length - sorted.length).join() === sorted.join())
    .map((fields) => fields.slice(0, fields.length - sorted.length))
    .filter((leading) => leading.every((field) => matched.includes(field)));
  const isIndexed = usable.length > 0 && matched.every((field) => usable.flat().includes(field));
  return [
    ...(isAutomatic || isIndexed ? [] : [`No index for ${shape}`]),
    ...(query.limit ? [] : [`No limit on ${shape}`]),
  ];
}

let declared;

/** The emulator needs no indexes, so a missing one would otherwise show only in production. */
export function faultsOfQuery(query) {
  declared ??= JSON.parse(readFileSync('server/firestore.indexes.json', 'utf8')).indexes;
  return faultsAgainst(declared, query);
}
