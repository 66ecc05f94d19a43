import { audit } from '../../core/audit';
import type { Context } from '../../core/context';
import { find } from '../../core/read';
import { unlessMissing } from '../account/identities';

/** For the operator's script. No callable reaches it. */
export async function grantAdmin(
  context: Context,
  email: string,
): Promise<'granted' | 'alreadyAdmin' | 'noAccount'> {
  const signIn = await context.auth.getUserByEmail(email.trim().toLowerCase()).catch(unlessMissing);
  if (!signIn?.emailVerified) return 'noAccount';
  const users = context.collection('users');
  return context.db.runTransaction(async (transaction) => {
    const user = await find(users.doc(signIn.uid), transaction);
    if (!user) return 'noAccount';
    if (user.roles.includes('admin')) return 'alreadyAdmin';
    transaction.update(users.doc(user.id), { roles: [...user.roles, 'admin'] });
    audit(context, transaction, user, {
      feature: 'admin',
      deed: 'adminGranted',
      targetId: user.id,
    });
    return 'granted';
  });
}
