import { after, DAY } from '@footlight/domain';
import { deleteAll } from '../../core/deleteAll';
import type { Handler, Job } from '../../core/feature';
import { pagesOf } from '../../core/read';

const KEPT_FOR = 90 * DAY;

export const markAllRead: Handler<'notifications', 'markAllRead'> = async (call) => {
  const notifications = call.collection('notifications');
  const unread = notifications.where('userId', '==', call.uid).where('readAt', '==', null);
  for await (const page of pagesOf(unread)) {
    const batch = call.db.batch();
    for (const { id } of page) batch.update(notifications.doc(id), { readAt: call.now() });
    await batch.commit();
  }
};

export const dropOldNotifications: Job = (context) =>
  deleteAll(
    context.collection('notifications').where('createdAt', '<', after(context.now(), -KEPT_FOR)),
  );
