import { commonRefusal, supportRefusal } from '@footlight/domain';
import type { Handler } from '../../core/feature';
import { requireRole } from '../../core/guards';
import { fixedId } from '../../core/ids';
import { find } from '../../core/read';
import { createReport } from './createReport';
import { reportTargets } from './reportTargets';

export const fileReport: Handler<'support', 'report'> = async (call, input) => {
  const { targetType, targetId, reason, note } = input;
  await requireRole(call, 'member');
  // `conversationId` opens that conversation to admins, so only a message's report may set it.
  const conversationId = targetType === 'message' ? (input.conversationId ?? null) : null;
  const content = await reportTargets[targetType].describe(call, { targetId, conversationId });
  if (!content) throw commonRefusal('notFound');
  if (content.subjectId === call.uid) throw supportRefusal('ownContent');

  const id = fixedId(call.uid, targetType, targetId, reason, note, content.excerpt);
  const ref = call.collection('reports').doc(id);
  await call.db.runTransaction(async (transaction) => {
    // A duplicate is ignored while the first report is in progress, and reopens it afterwards.
    const existing = await find(ref, transaction);
    if (existing?.status === 'open' || existing?.isTakedownDue) return;
    transaction.set(
      ref,
      createReport({
        ...input,
        ...content,
        id,
        conversationId,
        reporterId: call.uid,
        createdAt: call.now(),
      }),
    );
  });
};
