import { after, HOUR, payoutObstacle, type Payout } from '@footlight/domain';
import type { DocumentReference } from 'firebase-admin/firestore';
import type { Context } from '../../core/context';
import { notify, type Notice } from '../../core/notify';
import { find, load, sweepOver } from '../../core/read';
import { trySending } from './trySending';

function noticeOf({ payeeId, title, amountCents, currency }: Payout): Omit<Notice, 'kind'> {
  return { userId: payeeId, path: '/earnings', details: { title, amountCents, currency } };
}

/** Marks it as leaving before the provider is asked, so a dispute or refund can't change it midway. */
function claim(
  context: Context,
  ref: DocumentReference<Payout>,
): Promise<(Payout & { accountId: string }) | null> {
  return context.db.runTransaction(async (transaction) => {
    const payout = await load(ref, transaction);
    if (!payout.dueAt || payout.scheduledAt > context.now()) return null;
    // An overlapping run may have failed and set a later `dueAt`.
    if (!payout.waitsFor && payout.dueAt > context.now()) return null;
    const [payee, account] = await Promise.all([
      find(context.collection('users').doc(payout.payeeId), transaction),
      find(context.collection('payoutAccounts').doc(payout.payeeId), transaction),
    ]);
    const waitsFor = payoutObstacle({
      hasAccount: account !== null,
      isVerified: payee?.verification === 'verified',
    });
    if (account && !waitsFor) {
      transaction.update(ref, { state: 'sending', waitsFor });
      return { ...payout, accountId: account.accountId };
    }
    transaction.update(ref, { waitsFor, dueAt: after(context.now(), HOUR) });
    if (waitsFor === 'account' && payout.waitsFor !== 'account') {
      notify(context, transaction, { ...noticeOf(payout), kind: 'payoutNeedsAccount' });
    }
    return null;
  });
}

/** Tries a payout whose day has come. A provider's failure isn't thrown: the sweep tries again. */
export async function sendPayout(context: Context, id: string): Promise<void> {
  const gateway = context.port('payouts');
  const ref = context.collection('payouts').doc(id);
  const payout = await claim(context, ref);
  if (!payout) return;
  const { accountId, amountCents, currency, failures } = payout;
  const notice = noticeOf(payout);
  await trySending(context, {
    ref,
    failures,
    send: () => gateway.send({ accountId, amountCents, currency, idempotencyKey: id }),
    onSent: (transaction) => notify(context, transaction, { ...notice, kind: 'payoutSent' }),
    onHandedToSupport: (transaction) =>
      notify(context, transaction, { ...notice, kind: 'payoutDelayed', id: `delayed_${id}` }),
  });
}

/** Sends what waited for an account or a verification, ahead of the sweep's hourly look. */
export function sendWaitingPayouts(context: Context, payeeId: string): Promise<void> {
  const waiting = context
    .collection('payouts')
    .where('payeeId', '==', payeeId)
    .where('waitsFor', 'in', ['account', 'verification']);
  return sweepOver(waiting, ({ id }) => sendPayout(context, id));
}
