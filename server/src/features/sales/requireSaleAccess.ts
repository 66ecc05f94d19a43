import type { SalesRow, User } from '@footlight/domain';
import type { Call } from '../../core/feature';
import { requireRole } from '../../core/guards';
import { load } from '../../core/read';

/** Allows the event's promoter and admins. `admin` is undefined when the caller is the promoter. */
export async function requireSaleAccess(
  call: Call,
  orderId: string,
): Promise<{ row: SalesRow; admin?: User }> {
  const row = await load(call.collection('salesRows').doc(orderId));
  return row.promoterId === call.uid ? { row } : { row, admin: await requireRole(call, 'admin') };
}
