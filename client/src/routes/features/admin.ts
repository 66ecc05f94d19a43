import { AdminScreen } from '../../screens/admin/AdminScreen';
import type { Routes } from '../Routes';

export type AdminParams = {
  Admin: { section?: string; id?: string } | undefined;
};

export const adminRoutes: Routes<AdminParams> = { Admin: { path: 'admin', screen: AdminScreen } };
