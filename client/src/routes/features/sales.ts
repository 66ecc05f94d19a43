import type { Routes } from '../Routes';

export type SalesParams = {
  PromoterDashboard: undefined;
  Sales: { eventId: string; view?: 'sales' | 'attendance' | 'orders' };
};

export const salesRoutes: Routes<SalesParams> = {};
