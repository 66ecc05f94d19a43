import type { Details, NoticeKind } from '@footlight/domain';
import type { Context } from './context';
import type { Writer } from './writer';

export interface Notice {
  userId: string;
  kind: NoticeKind;
  path: string;
  details?: Details;
  /** A fixed id, where the cause may be repeated. */
  id?: string;
  /** Pushes even if a notification with this `id` has been pushed before. */
  shouldPushAgain?: boolean;
}

/** Writes the notification with its cause, so that neither exists without the other. */
export function notify(
  context: Context,
  writer: Writer,
  { id, details = {}, shouldPushAgain = false, ...notice }: Notice,
): void {
  const notifications = context.collection('notifications');
  const ref = id ? notifications.doc(id) : notifications.doc();
  const notification = { ...notice, id: ref.id, details, readAt: null, createdAt: context.now() };
  // Merging keeps `pushedAt`, so writing a fixed `id` again sends no second push.
  writer.set(ref, notification, { merge: !shouldPushAgain });
}
