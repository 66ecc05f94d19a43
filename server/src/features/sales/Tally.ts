import { mapDeep } from '@footlight/domain';
import { FieldValue, type DocumentReference, type Transaction } from 'firebase-admin/firestore';

interface Fields {
  [name: string]: Fields | number | string | Date;
}

function merge(into: Fields, change: Fields): Fields {
  for (const [name, value] of Object.entries(change)) {
    if (typeof value === 'number') into[name] = Number(into[name] ?? 0) + value;
    else if (typeof value === 'string' || value instanceof Date) into[name] = value;
    else into[name] = merge((into[name] ?? {}) as Fields, value);
  }
  return into;
}

/**
 * Collects changes to counters and writes each document once. Numbers are added to what is stored
 * without reading it, so a busy total never makes transactions wait for each other's reads.
 */
export class Tally {
  private readonly changes = new Map<string, { ref: DocumentReference; fields: Fields }>();

  add<Stored>(ref: DocumentReference<Stored>, change: Partial<Stored>): this {
    const fields = merge(this.changes.get(ref.path)?.fields ?? {}, change as Fields);
    this.changes.set(ref.path, { ref: ref.withConverter(null), fields });
    return this;
  }

  write(transaction: Transaction): void {
    for (const { ref, fields } of this.changes.values()) {
      const increments = mapDeep(fields, (value) =>
        typeof value === 'number' ? FieldValue.increment(value) : value,
      );
      transaction.set(ref, increments as Fields, { merge: true });
    }
  }
}
