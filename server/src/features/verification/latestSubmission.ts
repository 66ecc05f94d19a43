import type { VerificationSubmission } from '@footlight/domain';
import type { Transaction } from 'firebase-admin/firestore';
import type { Context } from '../../core/context';
import { list } from '../../core/read';

export async function latestSubmission(
  context: Context,
  transaction: Transaction,
  userId: string,
  status: VerificationSubmission['status'],
): Promise<VerificationSubmission | undefined> {
  const latest = context
    .collection('verificationSubmissions')
    .where('userId', '==', userId)
    .where('status', '==', status)
    .orderBy('createdAt', 'desc')
    .limit(1);
  return (await list(latest, transaction))[0];
}
