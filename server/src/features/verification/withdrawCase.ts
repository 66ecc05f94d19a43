import { verificationRefusal } from '@footlight/domain';
import type { Handler } from '../../core/feature';
import { requireRole } from '../../core/guards';
import { followUp } from './followUp';
import { latestSubmission } from './latestSubmission';

export const withdrawCase: Handler<'verification', 'withdraw'> = async (call) => {
  const { id: userId } = await requireRole(call, 'member');
  call.port('media');
  await call.db.runTransaction(async (transaction) => {
    const pending = await latestSubmission(call, transaction, userId, 'pending');
    if (!pending) throw verificationRefusal('nothingToWithdraw');
    transaction.update(call.collection('verificationSubmissions').doc(pending.id), {
      status: 'withdrawn',
      needsFollowUp: true,
    });
    transaction.update(call.collection('users').doc(userId), { verification: 'none' });
  });
  await followUp(call, userId);
};
