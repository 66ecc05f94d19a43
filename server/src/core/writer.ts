import type { DocumentReference, SetOptions } from 'firebase-admin/firestore';

/** A transaction or a batch. */
export interface Writer {
  set<Stored>(ref: DocumentReference<Stored>, record: Stored, options?: SetOptions): unknown;
}
