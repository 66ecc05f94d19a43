import type { Routes } from '../Routes';

export type ActsParams = {
  Studio: undefined;
  StudioProfile: undefined;
  StudioMedia: undefined;
  StudioServices: undefined;
  StudioAvailability: undefined;
};

export const actsRoutes: Routes<ActsParams> = {};
