import type { Query } from 'firebase-admin/firestore';
import { logFailure } from '../../core/log';
import { pagesOf } from '../../core/read';

/** Does a page of records at once. A page that fails is done singly, so a bad record stops no other. */
export async function inPages<Stored extends { id: string }>(
  query: Query<Stored>,
  work: (records: Stored[]) => Promise<void>,
): Promise<void> {
  for await (const page of pagesOf(query)) {
    await work(page).catch(async () => {
      for (const record of page) {
        await work([record]).catch((error: unknown) => logFailure(`Sweeping ${record.id}`, error));
      }
    });
  }
}
