import type { Departure } from '../../core/departure';
import { pagesOf } from '../../core/read';

export const departure: Departure = {
  async erase(context, uid) {
    const rows = context.collection('salesRows');
    for await (const page of pagesOf(rows.where('buyerId', '==', uid))) {
      const batch = context.db.batch();
      for (const { id } of page) batch.update(rows.doc(id), { buyerName: null, nameKeys: [] });
      await batch.commit();
    }
  },
};
