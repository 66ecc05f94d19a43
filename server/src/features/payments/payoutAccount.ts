import type { Context } from '../../core/context';

/** Copies the provider's answer, which is the only source of an account. */
export async function refreshPayoutAccount(context: Context, id: string): Promise<boolean> {
  const account = await context.port('payouts').getAccount(id);
  const ref = context.collection('payoutAccounts').doc(id);
  await (account
    ? ref.set({ id, accountId: account.accountId, label: account.label })
    : ref.delete());
  return account !== null;
}
