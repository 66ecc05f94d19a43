import type { Routes } from '../Routes';

export type VerificationParams = {
  Verification: undefined;
};

export const verificationRoutes: Routes<VerificationParams> = {};
