import { supportRefusal, type Report } from '@footlight/domain';
import { audit } from '../../core/audit';
import type { Context } from '../../core/context';
import type { Handler, Job } from '../../core/feature';
import { requireRole } from '../../core/guards';
import { notify } from '../../core/notify';
import { load, sweepOver } from '../../core/read';
import { reportTargets } from './reportTargets';

async function carryOut(context: Context, report: Report): Promise<void> {
  await reportTargets[report.targetType].takeDown(context, report);
  await context.collection('reports').doc(report.id).update({ isTakedownDue: false });
}

export const decideReport: Handler<'support', 'decideReport'> = async (
  call,
  { reportId, outcome },
) => {
  const ref = call.collection('reports').doc(reportId);
  const isRemoved = outcome === 'removed';
  const decided = await call.db.runTransaction(async (transaction) => {
    const admin = await requireRole(call, 'admin', transaction);
    const report = await load(ref, transaction);
    if ([report.reporterId, report.subjectId].includes(admin.id)) throw supportRefusal('ownCase');
    if (report.outcome)
      throw supportRefusal(report.outcome === 'kept' ? 'alreadyKept' : 'alreadyRemoved');

    transaction.update(ref, {
      status: 'closed',
      outcome,
      decidedBy: admin.id,
      isTakedownDue: isRemoved,
    });
    audit(call, transaction, admin, {
      feature: 'support',
      deed: outcome,
      targetId: report.targetId,
    });
    if (report.reporterId)
      notify(call, transaction, {
        userId: report.reporterId,
        kind: isRemoved ? 'reportUpheld' : 'reportKept',
        path: '/support',
      });
    if (isRemoved) {
      const excerpt = [...report.excerpt.replace(/\n.*/s, '')].slice(0, 60).join('') || '…';
      notify(call, transaction, {
        userId: report.subjectId,
        kind: 'contentRemoved',
        path: '/support',
        details: { excerpt },
      });
    }
    return report;
  });
  if (isRemoved) await carryOut(call, decided);
};

export const finishTakedowns: Job = (context) =>
  sweepOver(context.collection('reports').where('isTakedownDue', '==', true), (report) =>
    carryOut(context, report),
  );
