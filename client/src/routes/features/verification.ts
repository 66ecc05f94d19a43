import { IdentityFormScreen } from '../../screens/verification/IdentityFormScreen';
import { VerificationScreen } from '../../screens/verification/VerificationScreen';
import type { Routes } from '../Routes';

export type VerificationParams = {
  Verification: undefined;
  IdentityForm: undefined;
};

export const verificationRoutes: Routes<VerificationParams> = {
  Verification: { path: 'verification', screen: VerificationScreen },
  IdentityForm: { path: 'verification/steps', screen: IdentityFormScreen },
};
