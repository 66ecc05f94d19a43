import { FieldValue, type DocumentReference, type Firestore } from 'firebase-admin/firestore';
import type { Running } from './child';

/** Collections in which the app listens to a document before it exists. */
const COLLECTION_IDS = [
  'attendance',
  'conversations',
  'entertainerProfiles',
  'eventSales',
  'payoutAccounts',
  'salesDays',
  'schedules',
];

// Two commits, because one that changes nothing keeps the update time.
export async function bumpUpdateTime(ref: DocumentReference): Promise<void> {
  await ref.update({ isRedelivered: true });
  await ref.update({ isRedelivered: FieldValue.delete() });
}

function watchCollection(db: Firestore, collectionId: string): () => void {
  const startMs = Date.now();
  return db.collectionGroup(collectionId).onSnapshot((snapshot) => {
    for (const { type, doc } of snapshot.docChanges()) {
      if (type !== 'added' || doc.createTime.toMillis() < startMs) continue;
      // The update fails if the document has been deleted meanwhile.
      bumpUpdateTime(doc.ref).catch(() => undefined);
    }
  });
}

/**
 * The emulator can advance a client's read time past a commit before it sends that commit. A client
 * that listens to a missing document then discards its creation as outdated. A second write, which
 * leaves the data unchanged, delivers it.
 */
export function redeliverCreations(db: Firestore): Running {
  const unsubscribers = COLLECTION_IDS.map((collectionId) => watchCollection(db, collectionId));
  return { stop: async () => unsubscribers.forEach((unsubscribe) => unsubscribe()) };
}
