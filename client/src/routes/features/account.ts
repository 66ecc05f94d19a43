import type { Routes } from '../Routes';

export type AccountParams = {
  Profile: undefined;
};

export const accountRoutes: Routes<AccountParams> = {};
