import type { Query } from 'firebase-admin/firestore';
import { logFailure } from '../../core/log';
import { pagesOf } from '../../core/read';

/**
 * Runs `processRecords` on each page of `query`. A failed page is retried one record at a time, so
 * one corrupt record blocks no other. Returns whether every record succeeded.
 */
export async function processPages<Stored extends { id: string }>(
  query: Query<Stored>,
  processRecords: (records: Stored[]) => Promise<void>,
): Promise<boolean> {
  let isComplete = true;
  for await (const page of pagesOf(query)) {
    await processRecords(page).catch(async () => {
      for (const record of page) {
        await processRecords([record]).catch((error: unknown) => {
          isComplete = false;
          logFailure(`Sweeping ${record.id}`, error);
        });
      }
    });
  }
  return isComplete;
}
