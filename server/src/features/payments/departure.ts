import { UNSENT_STATES } from '@footlight/domain';
import type { Departure } from '../../core/departure';
import { pagesOf } from '../../core/read';

export const departure: Departure = {
  async waitsFor(context, uid) {
    const unsent = await Promise.all(
      [
        context.collection('refunds').where('payerId', '==', uid),
        context.collection('payouts').where('payeeId', '==', uid),
      ].map((query) => query.where('state', 'in', UNSENT_STATES).limit(1).get()),
    );
    return unsent.every(({ empty }) => empty) ? [] : ['unsentMoney'];
  },

  /** Money records stay. The only name in them is the stage name on a booking's payment. */
  async erase(context, uid) {
    const named = context
      .collection('payments')
      .where('sellerId', '==', uid)
      .where('purchase.kind', '==', 'booking');
    for await (const page of pagesOf(named)) {
      const batch = context.db.batch();
      for (const { id } of page)
        batch.update(context.collection('payments').doc(id), { title: '' });
      await batch.commit();
    }
    await context.collection('payoutAccounts').doc(uid).delete();
  },
};
