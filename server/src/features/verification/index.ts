import type { Feature } from '../../core/feature';
import { approveCase, rejectCase } from './decideCase';
import { finishDecidedCases } from './followUp';
import { revokeIdentity } from './revokeIdentity';
import { submitIdentity } from './submitIdentity';
import { withdrawCase } from './withdrawCase';

export const verification: Feature<'verification'> = {
  handlers: {
    submit: submitIdentity,
    withdraw: withdrawCase,
    approve: approveCase,
    reject: rejectCase,
    revoke: revokeIdentity,
  },
  jobs: { finishDecidedCases },
};
