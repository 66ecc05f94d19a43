import type { Departure } from '../../core/departure';
import { pagesOf } from '../../core/read';

/** The log keeps what was done and when, without the person's name. */
export const departure: Departure = {
  async erase(context, uid) {
    const log = context.collection('auditLog');
    const blanks = { adminId: { adminName: '' }, targetId: { note: '' } };
    for (const [field, blank] of Object.entries(blanks)) {
      for await (const page of pagesOf(log.where(field, '==', uid))) {
        await Promise.all(page.map(({ id }) => log.doc(id).update(blank)));
      }
    }
  },
};
