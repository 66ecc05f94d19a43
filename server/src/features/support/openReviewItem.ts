import type { ProfileCheckCause } from '@footlight/domain';
import type { Context } from '../../core/context';
import type { Writer } from '../../core/writer';
import { createReport } from './createReport';

/** An act has one such item, so renaming again and again can't flood the queue. */
export function openReviewItem(
  context: Context,
  writer: Writer,
  { actId, stageName, cause }: { actId: string; stageName: string; cause: ProfileCheckCause },
): void {
  const ref = context.collection('reports').doc(`profile_${actId}`);
  const report = createReport({
    id: ref.id,
    reporterId: null,
    targetType: 'profile',
    targetId: actId,
    conversationId: null,
    subjectId: actId,
    excerpt: stageName,
    pictureKey: null,
    reason: cause,
    note: '',
    createdAt: context.now(),
  });
  writer.set(ref, report);
}
