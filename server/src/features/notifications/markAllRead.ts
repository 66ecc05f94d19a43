import type { Handler } from '../../core/feature';
import { pagesOf } from '../../core/read';

export const markAllRead: Handler<'notifications', 'markAllRead'> = async (call) => {
  const notifications = call.collection('notifications');
  const unread = notifications.where('userId', '==', call.uid).where('readAt', '==', null);
  for await (const page of pagesOf(unread)) {
    const batch = call.db.batch();
    for (const { id } of page) batch.update(notifications.doc(id), { readAt: call.now() });
    await batch.commit();
  }
};
