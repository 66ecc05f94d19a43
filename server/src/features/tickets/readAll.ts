import type { DocumentReference, Transaction } from 'firebase-admin/firestore';

export type Stored = <Record>(ref: DocumentReference<Record>) => Record | null;

/** Reads documents of any kind in one trip, and answers for each by its reference. */
export async function readAll(
  transaction: Transaction,
  refs: DocumentReference<unknown>[],
): Promise<Stored> {
  const snapshots = refs.length > 0 ? await transaction.getAll(...refs) : [];
  const records = new Map(snapshots.map((snapshot) => [snapshot.ref.path, snapshot.data()]));
  return <Record>({ path }: DocumentReference<Record>) => (records.get(path) ?? null) as Record;
}

export async function findAll<Record>(
  transaction: Transaction,
  refs: DocumentReference<Record>[],
): Promise<Record[]> {
  const stored = await readAll(transaction, refs);
  return refs.map(stored).filter((record) => record !== null);
}
