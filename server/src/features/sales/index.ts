import { onWrite, type Feature } from '../../core/feature';
import { announceSellOuts } from './announceSellOuts';
import { exportOrders } from './exportOrders';
import { listOrderTickets } from './listOrderTickets';
import { refundSale } from './refundSale';

export const sales: Feature<'sales'> = {
  handlers: { orderTickets: listOrderTickets, refund: refundSale, exportOrders },
  triggers: { announceSellOuts: onWrite('eventSales', announceSellOuts) },
};
