import { verificationRefusal } from '@footlight/domain';
import type { Handler } from '../../core/feature';
import { requireRole } from '../../core/guards';
import { load } from '../../core/read';
import { applyStanding } from './followUp';
import { latestSubmission } from './latestSubmission';
import { alreadyDecided, recordDecision } from './recordDecision';

export const revokeIdentity: Handler<'verification', 'revoke'> = async (
  call,
  { userId, reason },
) => {
  const admin = await requireRole(call, 'admin');
  if (userId === admin.id) throw verificationRefusal('ownCase');
  await call.db.runTransaction(async (transaction) => {
    const user = await load(call.collection('users').doc(userId), transaction);
    if (user.verification !== 'verified') {
      const last = await latestSubmission(call, transaction, userId, 'rejected');
      throw last?.isRevoked ? alreadyDecided(last) : verificationRefusal('nothingToRevoke');
    }
    const approved = await latestSubmission(call, transaction, userId, 'verified');
    recordDecision(call, transaction, {
      deed: 'revoked',
      reason,
      admin,
      user,
      submissionId: approved?.id,
    });
  });
  // The sweep repeats this, in case an approval's follow-up was still running.
  await applyStanding(call, userId);
};
