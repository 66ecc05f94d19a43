import type { DocumentReference, Transaction } from 'firebase-admin/firestore';

/** Returns null for a document that doesn't exist, and throws for a `ref` that wasn't read. */
export type RecordLookup = <Stored>(ref: DocumentReference<Stored>) => Stored | null;

/** Reads documents of any collections in one round trip. */
export async function readAll(
  transaction: Transaction,
  refs: DocumentReference<unknown>[],
): Promise<RecordLookup> {
  const refsByPath = new Map(refs.map((ref) => [ref.path, ref]));
  const snapshots = refs.length > 0 ? await transaction.getAll(...refsByPath.values()) : [];
  const records = new Map(snapshots.map((snapshot) => [snapshot.ref.path, snapshot.data()]));
  return <Stored>({ path }: DocumentReference<Stored>) => {
    if (!records.has(path)) throw new Error(`${path} is not in the refs passed to readAll.`);
    return (records.get(path) ?? null) as Stored | null;
  };
}

/** The records that exist, in the order of `refs`. */
export async function findAll<Stored>(
  transaction: Transaction,
  refs: DocumentReference<Stored>[],
): Promise<Stored[]> {
  const getRecord = await readAll(transaction, refs);
  return refs.map(getRecord).filter((record) => record !== null);
}
