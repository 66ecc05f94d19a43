import type { Handler } from '../../core/feature';
import { refundTickets } from '../tickets/refundTickets';
import { loadOwnSale } from './ownSale';

export const refundSale: Handler<'sales', 'refund'> = async (call, { orderId, ticketIds }) => {
  await loadOwnSale(call, orderId);
  return refundTickets(call, { orderId, ticketIds });
};
