import { UNANSWERED_SUPPORT_STATES } from '@footlight/domain';
import type { Query } from 'firebase-admin/firestore';
import type { Handler } from '../../core/feature';
import { requireRole } from '../../core/guards';

/** An aggregation, which Firestore bills as one read per 1,000 matches. */
async function countMatches<Stored>(query: Query<Stored>): Promise<number> {
  return (await query.count().get()).data().count;
}

export const countQueues: Handler<'admin', 'countQueues'> = async (call) => {
  await requireRole(call, 'admin');
  const [support, verification, disputes, reports, refunds, payouts] = await Promise.all([
    countMatches(
      call.collection('conversations').where('supportState', 'in', UNANSWERED_SUPPORT_STATES),
    ),
    countMatches(call.collection('verificationSubmissions').where('status', '==', 'pending')),
    countMatches(call.collection('bookings').where('state', '==', 'disputed')),
    countMatches(call.collection('reports').where('status', '==', 'open')),
    countMatches(call.collection('refunds').where('state', '==', 'failed')),
    countMatches(call.collection('payouts').where('state', '==', 'failed')),
  ]);
  return { support, verification, disputes, reports, money: refunds + payouts };
};
