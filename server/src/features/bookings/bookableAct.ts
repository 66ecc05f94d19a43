import { bookingsRefusal, type User } from '@footlight/domain';
import type { Transaction } from 'firebase-admin/firestore';
import type { Context } from '../../core/context';
import { find } from '../../core/read';

export function mayPerform(user: User | null): user is User {
  return user?.verification === 'verified' && user.roles.includes('entertainer');
}

/** Reads the account and not the profile's copy, so that revoking acts at once. */
export async function requirePerformer(
  context: Context,
  id: string,
  transaction?: Transaction,
): Promise<User> {
  const user = await find(context.collection('users').doc(id), transaction);
  if (!mayPerform(user)) throw bookingsRefusal('actUnavailable');
  return user;
}
