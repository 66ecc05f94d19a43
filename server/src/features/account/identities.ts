import type { Context } from '../../core/context';

export function unlessMissing(error: unknown): null {
  if ((error as { code?: string }).code === 'auth/user-not-found') return null;
  throw error;
}

/** The uid for an address whose owner has just proved it. */
export async function identityOf({ auth }: Context, email: string): Promise<string> {
  const existing = await auth.getUserByEmail(email).catch(unlessMissing);
  if (existing?.emailVerified) return existing.uid;
  // Whoever claimed the address without proof has no account, and must not share the owner's.
  if (existing) await auth.deleteUser(existing.uid);
  return (await auth.createUser({ email, emailVerified: true })).uid;
}

/** A provider that shared no address, as Apple, signs in to the proved address from now on. */
export async function adoptProviders(
  { auth }: Context,
  fromUid: string,
  toUid: string,
): Promise<void> {
  const unaddressed = await auth.getUser(fromUid).catch(unlessMissing);
  if (!unaddressed || unaddressed.email) return;
  await auth.deleteUser(fromUid);
  for (const { providerId, uid } of unaddressed.providerData) {
    await auth.updateUser(toUid, { providerToLink: { providerId, uid } });
  }
}
