import {
  verificationRefusal,
  type Refusal,
  type User,
  type VerificationSubmission,
} from '@footlight/domain';
import type { Transaction } from 'firebase-admin/firestore';
import { audit } from '../../core/audit';
import type { Context } from '../../core/context';
import { notify } from '../../core/notify';

const NOTICES = {
  approved: 'identityApproved',
  rejected: 'identityRejected',
  revoked: 'identityRevoked',
} as const;

interface Decision {
  deed: keyof typeof NOTICES;
  reason: string | null;
  admin: User;
  user: User;
  submissionId: string | undefined;
}

export function recordDecision(
  context: Context,
  transaction: Transaction,
  { deed, reason, admin, user, submissionId }: Decision,
): void {
  const status = deed === 'approved' ? 'verified' : 'rejected';
  const now = context.now();
  transaction.update(context.collection('users').doc(user.id), {
    verification: status,
    verifiedAt: deed === 'approved' ? now : null,
  });
  if (submissionId) {
    transaction.update(context.collection('verificationSubmissions').doc(submissionId), {
      status,
      reason,
      isRevoked: deed === 'revoked',
      reviewerId: admin.id,
      reviewerName: admin.displayName,
      reviewedAt: now,
      needsFollowUp: true,
    });
  }
  notify(context, transaction, {
    userId: user.id,
    kind: NOTICES[deed],
    path: '/verification',
    details: reason ? { reason } : {},
  });
  audit(context, transaction, admin, {
    feature: 'verification',
    deed,
    targetId: user.id,
    note: reason ? `${user.displayName}: ${reason}` : user.displayName,
  });
}

/** What the second of two agents is told. */
export function alreadyDecided({ status, reviewerName, reason }: VerificationSubmission): Refusal {
  return verificationRefusal(status === 'verified' ? 'alreadyApproved' : 'alreadyRejected', {
    agent: reviewerName ?? 'Footlight',
    reason: reason ?? '',
  });
}
