import { commonRefusal, verificationRefusal } from '@footlight/domain';
import type { Call, Handler } from '../../core/feature';
import { requireRole } from '../../core/guards';
import { load } from '../../core/read';
import { followUp } from './followUp';
import { alreadyDecided, recordDecision } from './recordDecision';

async function decideCase(
  call: Call,
  submissionId: string,
  deed: 'approved' | 'rejected',
  reason: string | null,
): Promise<void> {
  const admin = await requireRole(call, 'admin');
  call.port('media');
  const userId = await call.db.runTransaction(async (transaction) => {
    const submission = await load(
      call.collection('verificationSubmissions').doc(submissionId),
      transaction,
    );
    if (submission.userId === admin.id) throw verificationRefusal('ownCase');
    if (submission.status === 'withdrawn') throw commonRefusal('notFound');
    if (submission.status !== 'pending') throw alreadyDecided(submission);
    const user = await load(call.collection('users').doc(submission.userId), transaction);
    recordDecision(call, transaction, { deed, reason, admin, user, submissionId });
    return user.id;
  });
  await followUp(call, userId);
}

export const approveCase: Handler<'verification', 'approve'> = (call, { submissionId }) =>
  decideCase(call, submissionId, 'approved', null);

export const rejectCase: Handler<'verification', 'reject'> = (call, { submissionId, reason }) =>
  decideCase(call, submissionId, 'rejected', reason);
