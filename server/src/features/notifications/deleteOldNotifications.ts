import { after, DAY } from '@footlight/domain';
import { deleteAll } from '../../core/deleteAll';
import type { Job } from '../../core/feature';

const RETENTION_MS = 90 * DAY;

export const deleteOldNotifications: Job = (context) =>
  deleteAll(
    context
      .collection('notifications')
      .where('createdAt', '<', after(context.now(), -RETENTION_MS)),
  );
