import { paymentsRefusal, type Payout, type Refund } from '@footlight/domain';
import { audit } from '../../core/audit';
import type { Handler } from '../../core/feature';
import { requireRole } from '../../core/guards';
import { load } from '../../core/read';
import { sendPayout } from './sendPayout';
import { sendRefund } from './sendRefund';

const KINDS = {
  refund: { collection: 'refunds', deed: 'retriedRefund', send: sendRefund },
  payout: { collection: 'payouts', deed: 'retriedPayout', send: sendPayout },
} as const;

export const retrySending: Handler<'payments', 'retrySending'> = async (call, { kind, id }) => {
  const admin = await requireRole(call, 'admin');
  const { collection, deed, send } = KINDS[kind];
  const ref = call.collection(collection).doc(id);
  await call.db.runTransaction(async (transaction) => {
    const outgoing: Refund | Payout = await load(ref, transaction);
    const receiverId = 'payerId' in outgoing ? outgoing.payerId : outgoing.payeeId;
    if (receiverId === admin.id) throw paymentsRefusal('ownMoney');
    if (outgoing.state !== 'failed') throw paymentsRefusal('alreadyRetried');
    transaction.update(ref, { state: 'sending', dueAt: call.now() });
    audit(call, transaction, admin, { feature: 'payments', deed, targetId: id });
  });
  await send(call, id);
  return { state: (await load(ref)).state };
};
