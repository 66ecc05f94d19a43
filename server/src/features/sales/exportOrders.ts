import type { SalesRow } from '@footlight/domain';
import type { Handler } from '../../core/feature';
import { pagesOf } from '../../core/read';
import { loadOwnEvent } from '../events/ownEvent';
import { ordersCsv } from './ordersCsv';

export const exportOrders: Handler<'sales', 'exportOrders'> = async (
  call,
  { eventId, language },
) => {
  const { timeZone } = await loadOwnEvent(call, eventId);
  const newestFirst = call
    .collection('salesRows')
    .where('promoterId', '==', call.uid)
    .where('eventId', '==', eventId)
    .orderBy('soldAt', 'desc');
  const rows: SalesRow[] = [];
  for await (const page of pagesOf(newestFirst, 1000)) rows.push(...page);
  return { csv: ordersCsv(rows.reverse(), timeZone, language) };
};
