import { FieldValue, type Firestore } from 'firebase-admin/firestore';
import { setTimeout } from 'node:timers/promises';
import type { ListenTarget } from './listenTargets';
import { bumpUpdateTime } from './redeliverCreations';

const DATABASE_PREFIX = /^projects\/[^/]+\/databases\/[^/]+\/documents\//;
const UNUSED_NAME = 'listenerRefresh';
// Longer than the emulator takes to register a listener on a busy machine.
const REFRESH_DELAY_MS = 2000;

/**
 * Makes the emulator resend `target`, which it does after any write to the target's document or
 * collection. These writes change no data. `listenTimeMs` is when the client added the target.
 */
export async function refreshListeners(
  db: Firestore,
  { query, documents }: ListenTarget,
  listenTimeMs: number,
): Promise<void> {
  if (query) {
    const name = `${query.parent}/${query.structuredQuery.from[0].collectionId}`;
    await db.collection(name.replace(DATABASE_PREFIX, '')).doc(UNUSED_NAME).delete();
  }
  if (documents) {
    const ref = db.doc(documents.documents[0].replace(DATABASE_PREFIX, ''));
    const { createTime } = await ref.get();
    if (!createTime) return;
    // A client that was told the document is missing accepts only a later update time.
    if (createTime.toMillis() >= listenTimeMs) await bumpUpdateTime(ref);
    else await ref.update({ [UNUSED_NAME]: FieldValue.delete() });
  }
}

/** The emulator never sends a listener a write that commits while that listener is being registered. */
export async function scheduleRefresh(db: Firestore, target: ListenTarget): Promise<void> {
  const listenTimeMs = Date.now();
  await setTimeout(REFRESH_DELAY_MS, undefined, { ref: false });
  await refreshListeners(db, target, listenTimeMs).catch((error: unknown) =>
    console.warn(`Refreshing a listener failed: ${String(error)}`),
  );
}
