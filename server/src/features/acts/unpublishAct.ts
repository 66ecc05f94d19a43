import type { Context } from '../../core/context';
import { find } from '../../core/read';

/** Support takes a profile down. Publishing it again puts it back in their queue. */
export function unpublishAct(context: Context, id: string): Promise<void> {
  const ref = context.collection('entertainerProfiles').doc(id);
  return context.db.runTransaction(async (transaction) => {
    if (await find(ref, transaction))
      transaction.update(ref, { published: false, listed: false, queuedName: null });
  });
}
