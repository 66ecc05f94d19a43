import { FieldValue, type DocumentReference, type Firestore } from 'firebase-admin/firestore';
import { isDeepStrictEqual } from 'node:util';
import { runTargetQuery, type ListenTarget, type TargetQuery } from './listenTargets';
import { bumpUpdateTime } from './redeliverCreations';

/**
 * If the target has changed since it was read, makes a write that changes no data. The emulator
 * resends a target after any write to its document or collection.
 */
type Refresh = () => Promise<void>;

const DATABASE_PREFIX = /^projects\/[^/]+\/databases\/[^/]+\/documents\//;
const UNUSED_NAME = 'listenerRefresh';
// Longer than the emulator takes to register a listener on a busy machine.
const REFRESH_DELAY_MS = 2000;

async function createQueryRefresh(
  db: Firestore,
  emulatorUrl: string,
  query: TargetQuery,
): Promise<Refresh> {
  const name = `${query.parent}/${query.structuredQuery.from[0].collectionId}`;
  const before = await runTargetQuery(emulatorUrl, query);
  return async () => {
    if (isDeepStrictEqual(await runTargetQuery(emulatorUrl, query), before)) return;
    await db.collection(name.replace(DATABASE_PREFIX, '')).doc(UNUSED_NAME).delete();
  };
}

export async function createDocumentRefresh(ref: DocumentReference): Promise<Refresh> {
  const before = await ref.get();
  return async () => {
    const { updateTime } = await ref.get();
    if (!updateTime || before.updateTime?.isEqual(updateTime)) return;
    // A client that was told the document is missing accepts only a later update time.
    if (!before.exists) await bumpUpdateTime(ref);
    else await ref.update({ [UNUSED_NAME]: FieldValue.delete() });
  };
}

function logRefreshFailure(error: unknown): void {
  console.warn(`Refreshing a listener failed: ${String(error)}`);
}

/**
 * The emulator never sends a listener a write that commits while that listener is being registered.
 * Await this before passing `target` on to the emulator.
 */
export async function scheduleRefresh(
  db: Firestore,
  emulatorUrl: string,
  target: ListenTarget,
): Promise<void> {
  try {
    const refresh = target.query
      ? await createQueryRefresh(db, emulatorUrl, target.query)
      : await createDocumentRefresh(
          db.doc(target.documents.documents[0].replace(DATABASE_PREFIX, '')),
        );
    setTimeout(() => refresh().catch(logRefreshFailure), REFRESH_DELAY_MS).unref();
  } catch (error) {
    logRefreshFailure(error);
  }
}
