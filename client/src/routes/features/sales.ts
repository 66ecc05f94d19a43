import { PromoterDashboardScreen } from '../../screens/sales/dashboard/PromoterDashboardScreen';
import { SalesOrderScreen } from '../../screens/sales/orders/SalesOrderScreen';
import { SalesScreen } from '../../screens/sales/SalesScreen';
import type { Routes } from '../Routes';

export type SalesParams = {
  PromoterDashboard: undefined;
  Sales: { eventId: string; view?: 'sales' | 'attendance' | 'orders' };
  SalesOrder: { orderId: string };
};

export const salesRoutes: Routes<SalesParams> = {
  PromoterDashboard: { path: 'promoter', screen: PromoterDashboardScreen },
  Sales: { path: 'promoter/events/:eventId/sales', screen: SalesScreen },
  SalesOrder: { path: 'promoter/orders/:orderId', screen: SalesOrderScreen },
};
