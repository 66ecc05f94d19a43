import { after } from '@footlight/domain';
import type { Transaction } from 'firebase-admin/firestore';
import type { Call } from '../../core/feature';
import { find } from '../../core/read';

export const ALLOWANCE_KINDS = ['messages', 'reports'] as const;

interface Limit {
  kind: (typeof ALLOWANCE_KINDS)[number];
  most: number;
  perMs: number;
}

/** False when the limit is reached. It reads and then writes, so call it after the transaction's other reads. */
export async function spendAllowance(
  call: Call,
  transaction: Transaction,
  { kind, most, perMs }: Limit,
): Promise<boolean> {
  const ref = call.collection('sendingAllowances').doc(`${kind}_${call.uid}`);
  const stored = await find(ref, transaction);
  const current =
    stored && stored.renewsAt > call.now()
      ? stored
      : { id: ref.id, used: 0, renewsAt: after(call.now(), perMs) };
  if (current.used >= most) return false;
  transaction.set(ref, { ...current, used: current.used + 1 });
  return true;
}
