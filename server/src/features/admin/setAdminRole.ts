import { audit } from '../../core/audit';
import type { Context } from '../../core/context';
import { find } from '../../core/read';
import { unlessMissing } from '../account/identities';

/** For the operator's script. No callable reaches it. */
export async function setAdminRole(
  context: Context,
  { email, isAdmin }: { email: string; isAdmin: boolean },
): Promise<'changed' | 'unchanged' | 'noAccount'> {
  const authUser = await context.auth
    .getUserByEmail(email.trim().toLowerCase())
    .catch(unlessMissing);
  if (!authUser?.emailVerified) return 'noAccount';
  const userRef = context.collection('users').doc(authUser.uid);
  return context.db.runTransaction(async (transaction) => {
    const user = await find(userRef, transaction);
    if (!user) return 'noAccount';
    if (user.roles.includes('admin') === isAdmin) return 'unchanged';
    const otherRoles = user.roles.filter((role) => role !== 'admin');
    transaction.update(userRef, { roles: isAdmin ? [...otherRoles, 'admin'] : otherRoles });
    audit(context, transaction, user, {
      feature: 'admin',
      deed: isAdmin ? 'adminGranted' : 'adminRevoked',
      targetId: user.id,
    });
    return 'changed';
  });
}
