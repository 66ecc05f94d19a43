import type { Feature } from '../../core/feature';
import { addRole } from './addRole';
import { deleteAccount, finishAccountClosures } from './deleteAccount';
import { obligationsOf } from './departures';
import { issueEmailCode } from './issueEmailCode';
import { removeRole } from './removeRole';
import { setAvatar } from './setAvatar';
import { dropOldSignInCodes } from './signInCodes';
import { signUp } from './signUp';
import { verifyEmailCode } from './verifyEmailCode';

export const account: Feature<'account'> = {
  handlers: {
    issueEmailCode,
    verifyEmailCode,
    signUp,
    addRole,
    removeRole,
    setAvatar,
    obligations: (call) => obligationsOf(call, call.uid),
    delete: deleteAccount,
  },
  signedOut: ['issueEmailCode', 'verifyEmailCode'],
  jobs: { dropOldSignInCodes, finishAccountClosures },
};
