/** What a listener subscribes to, in Firestore's wire format: a query or one document. */
export interface ListenTarget {
  query?: { parent: string; structuredQuery: { from: [{ collectionId: string }] } };
  documents?: { documents: [string] };
}

/** The targets that one request of the Firestore web SDK adds. */
export function parseListenTargets(url: string, body: string | null): ListenTarget[] {
  if (!url.includes('Firestore/Listen')) return [];
  return [...new URLSearchParams(body ?? '')]
    .filter(([name]) => name.endsWith('___data__'))
    .flatMap(
      ([, message]) => (JSON.parse(message) as { addTarget?: ListenTarget }).addTarget ?? [],
    );
}
