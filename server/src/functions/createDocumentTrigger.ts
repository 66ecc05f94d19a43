import { onDocumentWritten, type DocumentSnapshot } from 'firebase-functions/firestore';
import { toRecord, type Context } from '../core/context';
import type { Trigger } from '../core/feature';
import { logFailure } from '../core/log';

function readRecord(snapshot?: DocumentSnapshot): unknown {
  const data = snapshot?.data();
  return snapshot && data ? toRecord(snapshot.id, data) : null;
}

export function createDocumentTrigger(context: Context, name: string, trigger: Trigger): unknown {
  const document = `${trigger.collection.replace('*', '{parentId}')}/{id}` as const;
  return onDocumentWritten({ document, retry: true }, async ({ data, params: { id } }) => {
    try {
      await trigger.run(context, {
        id,
        before: readRecord(data?.before),
        after: readRecord(data?.after),
      });
    } catch (error) {
      logFailure(name, error);
      // Throwing requests a retry. The runtime logs what is thrown, so it can't be the original.
      throw new Error(`${name} failed for document ${id}.`);
    }
  });
}
