import { commonRefusal } from '@footlight/domain';
import type { Handler } from '../../core/feature';
import { list } from '../../core/read';
import { loadOwnEvent } from '../events/ownEvent';
import { formatOrdersCsv } from './ordersCsv';

export const exportOrders: Handler<'sales', 'exportOrders'> = async (
  call,
  { eventId, language, cursor, pageSize },
) => {
  const { timeZone } = await loadOwnEvent(call, eventId);
  const salesRows = call.collection('salesRows');
  let query = salesRows
    .where('promoterId', '==', call.uid)
    .where('eventId', '==', eventId)
    .orderBy('soldAt', 'desc')
    .limit(pageSize);
  if (cursor) {
    const lastRow = await salesRows.doc(cursor).get();
    if (lastRow.data()?.eventId !== eventId) throw commonRefusal('notFound');
    query = query.startAfter(lastRow);
  }
  const rows = await list(query);
  return {
    csv: formatOrdersCsv(rows, { timeZone, language, hasHeader: !cursor }),
    nextCursor: rows[pageSize - 1]?.id ?? null,
  };
};
