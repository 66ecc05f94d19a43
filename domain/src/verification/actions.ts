import { z } from 'zod';
import {
  action,
  idSchema,
  isVideoKey,
  mediaKeySchema,
  refusalsOf,
  requestKeySchema,
  type Actions,
} from '../core';
import { birthDateSchema, decisionReasonSchema, legalNameSchema } from './identity';

const photoKey = mediaKeySchema.refine((key) => !isVideoKey(key));

export const verificationActions = {
  submit: action<{ submissionId: string }>()(
    z
      .object({
        requestKey: requestKeySchema,
        legalName: legalNameSchema,
        dob: birthDateSchema,
        idImageKey: photoKey,
        selfieKey: photoKey,
      })
      .refine(({ idImageKey, selfieKey }) => idImageKey !== selfieKey, { path: ['selfieKey'] }),
    10,
  ),
  withdraw: action()(z.object({}), 10),
  approve: action()(z.object({ submissionId: idSchema })),
  reject: action()(z.object({ submissionId: idSchema, reason: decisionReasonSchema })),
  revoke: action()(z.object({ userId: idSchema, reason: decisionReasonSchema })),
} satisfies Actions;

export const verificationRefusal = refusalsOf('verification', [
  'underAge',
  'alreadyPending',
  'alreadyVerified',
  'nothingToWithdraw',
  'nothingToRevoke',
  'ownCase',
  'alreadyApproved',
  'alreadyRejected',
]);
