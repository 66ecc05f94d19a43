import { dayIn, isOfAge, MINIMUM_AGE, verificationRefusal } from '@footlight/domain';
import type { Handler } from '../../core/feature';
import { requireOwnFile, requireRole } from '../../core/guards';
import { fixedId } from '../../core/ids';
import { find } from '../../core/read';
import { latestSubmission } from './latestSubmission';

export const submitIdentity: Handler<'verification', 'submit'> = async (
  call,
  { requestKey, ...identity },
) => {
  const { city } = await requireRole(call, 'member');
  const ref = call.collection('verificationSubmissions').doc(fixedId(call.uid, requestKey));
  const answer = { submissionId: ref.id };
  // Before the files are checked, since a decision deletes them.
  if (await find(ref)) return answer;
  await requireOwnFile(call, identity.idImageKey, 'identity');
  await requireOwnFile(call, identity.selfieKey, 'identity');
  if (!isOfAge(identity.dob, dayIn(call.now(), city?.timeZone ?? 'UTC')))
    throw verificationRefusal('underAge', { age: MINIMUM_AGE });

  await call.db.runTransaction(async (transaction) => {
    const {
      id: userId,
      displayName,
      roles,
      verification,
    } = await requireRole(call, 'member', transaction);
    if (await find(ref, transaction)) return;
    if (verification === 'pending') throw verificationRefusal('alreadyPending');
    if (verification === 'verified') throw verificationRefusal('alreadyVerified');
    const earlier = await latestSubmission(call, transaction, userId, 'rejected');
    transaction.set(ref, {
      ...identity,
      id: ref.id,
      userId,
      displayName,
      roles,
      status: 'pending',
      isRevoked: false,
      reason: null,
      earlierReason: earlier?.reason ?? null,
      reviewerId: null,
      reviewerName: null,
      reviewedAt: null,
      needsFollowUp: false,
      createdAt: call.now(),
    });
    transaction.update(call.collection('users').doc(userId), { verification: 'pending' });
  });
  return answer;
};
