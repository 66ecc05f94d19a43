import { after, DAY } from '@footlight/domain';
import { deleteAll } from '../../core/deleteAll';
import type { Job } from '../../core/feature';

const RETENTION_MS = 365 * DAY;

/** A report holds a copy of the reported text. The audit log keeps the decision. */
export const deleteOldReports: Job = (context) =>
  deleteAll(
    context
      .collection('reports')
      .where('status', '==', 'closed')
      .where('createdAt', '<', after(context.now(), -RETENTION_MS)),
  );
