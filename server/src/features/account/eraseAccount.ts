import type { Context } from '../../core/context';
import { find } from '../../core/read';
import { DEPARTURES } from './departures';
import { unlessMissing } from './identities';
import { signInCodeRef } from './signInCodes';

/** Safe to run again after being cut off: the user's document goes last. */
export async function eraseAccount(context: Context, uid: string): Promise<void> {
  const ref = context.collection('users').doc(uid);
  const user = await find(ref);
  if (!user) return;
  for (const departure of DEPARTURES) await departure.erase(context, uid);
  await context.port('media').deleteAllOf(uid);
  await context.auth.deleteUser(uid).catch(unlessMissing);
  await context.db.batch().delete(signInCodeRef(context, user.email)).delete(ref).commit();
}
