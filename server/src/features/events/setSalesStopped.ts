import type { Context } from '../../core/context';
import { pagesOf } from '../../core/read';

/** Follows a promoter's verification. A draft needs nothing: publishing checks it again. */
export async function setSalesStopped(
  context: Context,
  promoterId: string,
  isStopped: boolean,
): Promise<void> {
  const events = context.collection('events');
  const live = events.where('promoterId', '==', promoterId).where('status', '==', 'published');
  for await (const page of pagesOf(live)) {
    const batch = context.db.batch();
    for (const { id } of page) batch.update(events.doc(id), { salesStopped: isStopped });
    await batch.commit();
  }
}
