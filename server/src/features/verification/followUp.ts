import type { VerificationSubmission } from '@footlight/domain';
import type { Context } from '../../core/context';
import type { Job } from '../../core/feature';
import { find, sweepOver } from '../../core/read';
import { refreshAct } from '../acts/refreshAct';
import { setSalesStopped } from '../events/setSalesStopped';
import { sendWaitingPayouts } from '../payments/sendPayout';
import { deleteImages } from './deleteImages';

/** Brings a person's profile, ticket sales and payouts in line with their verification as it is now. */
export async function applyStanding(context: Context, userId: string): Promise<void> {
  const isVerified =
    (await find(context.collection('users').doc(userId)))?.verification === 'verified';
  await Promise.all([refreshAct(context, userId), setSalesStopped(context, userId, !isVerified)]);
  if (isVerified) await sendWaitingPayouts(context, userId);
}

async function finishCase(context: Context, submission: VerificationSubmission): Promise<void> {
  const { id, userId, status } = submission;
  await applyStanding(context, userId);
  await deleteImages(context, submission);
  const ref = context.collection('verificationSubmissions').doc(id);
  await context.db.runTransaction(async (transaction) => {
    const current = await find(ref, transaction);
    if (current?.status === 'withdrawn') transaction.delete(ref);
    // A case revoked in the meantime needs another run.
    else if (current)
      transaction.update(ref, {
        idImageKey: null,
        selfieKey: null,
        needsFollowUp: current.status !== status,
      });
  });
}

/** Runs after a decision commits. The decision stands if this fails, and the sweep finishes it. */
export function followUp(context: Context, userId: string): Promise<void> {
  const open = context
    .collection('verificationSubmissions')
    .where('needsFollowUp', '==', true)
    .where('userId', '==', userId);
  return sweepOver(open, (submission) => finishCase(context, submission));
}

export const finishDecidedCases: Job = (context) =>
  sweepOver(
    context.collection('verificationSubmissions').where('needsFollowUp', '==', true),
    (submission) => finishCase(context, submission),
  );
