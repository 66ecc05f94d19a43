export interface TargetQuery {
  parent: string;
  structuredQuery: { from: [{ collectionId: string }] };
}

/** What a listener subscribes to, in Firestore's wire format: a query or one document. */
export type ListenTarget =
  { query: TargetQuery } | { query?: undefined; documents: { documents: [string] } };

/** The targets that one request of the Firestore web SDK adds. */
export function parseListenTargets(url: string, body: string | null): ListenTarget[] {
  if (!url.includes('Firestore/Listen')) return [];
  return [...new URLSearchParams(body ?? '')]
    .filter(([name]) => name.endsWith('___data__'))
    .flatMap(
      ([, message]) => (JSON.parse(message) as { addTarget?: ListenTarget }).addTarget ?? [],
    );
}

/** The documents that a target's query matches now, whatever the security rules allow. */
export async function runTargetQuery(
  emulatorUrl: string,
  { parent, structuredQuery }: TargetQuery,
): Promise<object[]> {
  const response = await fetch(`${emulatorUrl}/v1/${encodeURI(parent)}:runQuery`, {
    method: 'POST',
    headers: { authorization: 'Bearer owner', 'content-type': 'application/json' },
    body: JSON.stringify({ structuredQuery }),
  });
  const rows = (await response.json()) as { document?: object }[];
  return rows.flatMap(({ document }) => document ?? []);
}
