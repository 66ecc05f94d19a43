import { commonRefusal } from '@footlight/domain';
import type {
  DocumentReference,
  Query,
  QueryDocumentSnapshot,
  Transaction,
} from 'firebase-admin/firestore';
import { logFailure } from './log';

export async function find<Stored>(
  ref: DocumentReference<Stored>,
  transaction?: Transaction,
): Promise<Stored | null> {
  return (await (transaction ? transaction.get(ref) : ref.get())).data() ?? null;
}

export async function load<Stored>(
  ref: DocumentReference<Stored>,
  transaction?: Transaction,
): Promise<Stored> {
  const record = await find(ref, transaction);
  if (!record) throw commonRefusal('notFound');
  return record;
}

export async function list<Stored>(
  query: Query<Stored>,
  transaction?: Transaction,
): Promise<Stored[]> {
  return (await (transaction ? transaction.get(query) : query.get())).docs.map((doc) => doc.data());
}

export async function* pagesOf<Stored>(query: Query<Stored>, size = 100): AsyncGenerator<Stored[]> {
  let last: QueryDocumentSnapshot<Stored> | undefined;
  do {
    const { docs } = await (last ? query.startAfter(last) : query).limit(size).get();
    if (docs.length > 0) yield docs.map((doc) => doc.data());
    last = docs[size - 1];
  } while (last);
}

/** Pages through `query`, `concurrency` records at a time. A failure is logged and stops no other record. */
export async function sweepOver<Stored extends { id: string }>(
  query: Query<Stored>,
  processRecord: (record: Stored) => Promise<unknown>,
  { concurrency = 1 } = {},
): Promise<void> {
  async function processOrLog(record: Stored): Promise<void> {
    try {
      await processRecord(record);
    } catch (error) {
      logFailure(`Sweeping ${record.id}`, error);
    }
  }
  for await (const page of pagesOf(query)) {
    for (let start = 0; start < page.length; start += concurrency) {
      await Promise.all(page.slice(start, start + concurrency).map(processOrLog));
    }
  }
}
