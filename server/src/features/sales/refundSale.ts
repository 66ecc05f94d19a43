import { ticketsRefusal } from '@footlight/domain';
import type { Handler } from '../../core/feature';
import { refundTickets } from '../tickets/refundTickets';
import { requireSaleAccess } from './requireSaleAccess';

export const refundSale: Handler<'sales', 'refund'> = async (call, { orderId, ticketIds }) => {
  const { row, admin } = await requireSaleAccess(call, orderId);
  if (row.buyerId === admin?.id) throw ticketsRefusal('ownCase');
  return refundTickets(call, { orderId, ticketIds, admin });
};
