import { accountRefusal, commonRefusal } from '@footlight/domain';
import type { Handler } from '../../core/feature';
import { find } from '../../core/read';
import { areaFields } from '../places/area';
import { unlessMissing } from './identities';

export const signUp: Handler<'account', 'signUp'> = async (
  call,
  { displayName, roles, area, language },
) => {
  const identity = await call.auth.getUser(call.uid).catch(unlessMissing);
  if (!identity) throw commonRefusal('signedOut');
  const { email, emailVerified } = identity;
  if (!email || !emailVerified) throw accountRefusal('emailUnconfirmed');

  const ref = call.collection('users').doc(call.uid);
  await call.db.runTransaction(async (transaction) => {
    // A repeated call must not reset what the account has become.
    if (await find(ref, transaction)) return;
    transaction.set(ref, {
      id: call.uid,
      authId: call.uid,
      displayName,
      email,
      phone: null,
      avatarKey: null,
      roles: ['member', ...new Set(roles)],
      ...areaFields(area),
      language,
      verification: 'none',
      verifiedAt: null,
      blockedUserIds: [],
      savedActIds: [],
      mutedTopics: [],
      termsAcceptedAt: call.now(),
      createdAt: call.now(),
    });
  });
};
