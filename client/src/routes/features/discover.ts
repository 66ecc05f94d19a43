import type { Routes } from '../Routes';

export type DiscoverParams = {
  Discover: undefined;
  ActProfile: { actId: string; eventId?: string };
  SavedActs: undefined;
};

export const discoverRoutes: Routes<DiscoverParams> = {};
