import { commonRefusal, type SalesRow } from '@footlight/domain';
import type { Call } from '../../core/feature';
import { load } from '../../core/read';

export async function loadOwnSale(call: Call, orderId: string): Promise<SalesRow> {
  const row = await load(call.collection('salesRows').doc(orderId));
  if (row.promoterId !== call.uid) throw commonRefusal('notAllowed');
  return row;
}
