import type { ActionOutput, Language } from '@footlight/domain';
import type { CallAction } from '../core/actions';

export async function fetchOrdersCsv(
  call: CallAction,
  eventId: string,
  language: Language,
): Promise<string> {
  let csv = '';
  let cursor: string | null = null;
  do {
    const page: ActionOutput<'sales', 'exportOrders'> = await call('sales', 'exportOrders', {
      eventId,
      language,
      cursor,
    });
    csv += page.csv;
    cursor = page.nextCursor;
  } while (cursor);
  return csv;
}
