import { commonRefusal, HOUR, MINUTE, type ActionPath } from '@footlight/domain';
import { FieldValue } from 'firebase-admin/firestore';
import type { Context } from './context';
import { deleteAll } from './deleteAll';
import type { Job } from './feature';
import { fixedId } from './ids';
import { find } from './read';

/**
 * Calls an hour for each caller, across all instances. Counting costs two round trips, so it is only
 * for actions that cost money, reach other people or can guess a secret.
 */
export const HOURLY_QUOTAS: ReadonlyMap<string, number> = new Map<ActionPath, number>([
  ['account.issueEmailCode', 300],
  ['account.verifyEmailCode', 600],
  ['bookings.request', 60],
  ['chat.send', 600],
  ['events.answerInvitation', 60],
  ['events.invite', 120],
  ['events.save', 300],
  ['payments.createPayment', 120],
  ['payments.startPayoutLink', 20],
  ['sales.exportOrders', 120],
  ['support.ask', 300],
  ['support.report', 20],
  ['verification.submit', 20],
]);

/** Counts one call, and refuses it if `callerId` has made more than `limit` in this clock hour. */
export async function consumeQuota(
  context: Context,
  { actionPath, callerId, limit }: { actionPath: string; callerId: string; limit: number },
): Promise<void> {
  const nowMs = context.now().getTime();
  const remainingMs = HOUR - (nowMs % HOUR);
  const expiresAt = new Date(nowMs + remainingMs);
  const id = fixedId(actionPath, callerId, expiresAt.toISOString());
  const ref = context.collection('quotaCounters').doc(id);
  // Incrementing before reading needs no lock: a race can only overcount.
  await ref.set({ callCount: FieldValue.increment(1), expiresAt }, { merge: true });
  const counter = await find(ref);
  if (counter && counter.callCount > limit) {
    throw commonRefusal('quotaExceeded', { count: Math.ceil(remainingMs / MINUTE) });
  }
}

export const deleteExpiredQuotaCounters: Job = (context) =>
  deleteAll(context.collection('quotaCounters').where('expiresAt', '<=', context.now()));
