import type { Departure } from '../../core/departure';
import { pagesOf } from '../../core/read';
import { releaseHolds } from './releaseHolds';

export const departure: Departure = {
  async waitsFor(context, uid) {
    const { empty } = await context
      .collection('tickets')
      .where('holderId', '==', uid)
      .where('state', '==', 'valid')
      .where('event.endAt', '>', context.now())
      .limit(1)
      .get();
    return empty ? [] : ['upcomingTickets'];
  },

  async erase(context, uid) {
    const orders = context.collection('orders');
    for await (const page of pagesOf(orders.where('buyerId', '==', uid))) {
      const held = page.filter(({ state }) => state === 'pending');
      if (held.length > 0) await releaseHolds(context, held, 'released');
      const batch = context.db.batch();
      for (const { id } of page) batch.update(orders.doc(id), { buyerName: '' });
      await batch.commit();
    }
    const tickets = context.collection('tickets');
    for await (const page of pagesOf(tickets.where('holderId', '==', uid))) {
      const batch = context.db.batch();
      for (const { id } of page) {
        batch.update(tickets.doc(id), { holderName: '', nameKeys: [], claimToken: null });
      }
      await batch.commit();
    }
  },
};
