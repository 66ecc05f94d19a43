import { commonRefusal, HOUR, REPORTS_PER_HOUR, supportRefusal } from '@footlight/domain';
import type { Handler } from '../../core/feature';
import { requireRole } from '../../core/guards';
import { fixedId } from '../../core/ids';
import { find } from '../../core/read';
import { spendAllowance } from '../chat/allowance';
import { reportTargets } from './reportTargets';

export const fileReport: Handler<'support', 'report'> = async (
  call,
  { conversationId, ...report },
) => {
  await requireRole(call, 'member');
  // A report's conversation is opened to admins, so only a message's report may name one.
  const target = {
    ...report,
    conversationId: (report.targetType === 'message' && conversationId) || null,
  };
  const evidence = await reportTargets[report.targetType].describe(call, target);
  if (!evidence) throw commonRefusal('notFound');
  if (evidence.subjectId === call.uid) throw supportRefusal('ownContent');

  const ref = call
    .collection('reports')
    .doc(
      fixedId(
        call.uid,
        report.targetType,
        report.targetId,
        report.reason,
        report.note,
        evidence.excerpt,
      ),
    );
  await call.db.runTransaction(async (transaction) => {
    if (await find(ref, transaction)) return;
    if (
      !(await spendAllowance(call, transaction, {
        kind: 'reports',
        most: REPORTS_PER_HOUR,
        perMs: HOUR,
      }))
    ) {
      throw supportRefusal('tooManyReports', { max: REPORTS_PER_HOUR });
    }
    transaction.set(ref, {
      ...target,
      ...evidence,
      id: ref.id,
      reporterId: call.uid,
      status: 'open',
      outcome: null,
      decidedBy: null,
      isTakedownDue: false,
      createdAt: call.now(),
    });
  });
};
