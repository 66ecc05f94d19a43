import { createFormat, wordNotification, type AppNotification } from '@footlight/domain';
import type { Context } from '../../core/context';
import type { Change } from '../../core/feature';
import { logFailure } from '../../core/log';
import { find, list } from '../../core/read';
import type { Push } from '../../ports';
import { devicesOf, MAX_DEVICES } from './devices';

async function pushesFor(context: Context, notification: AppNotification): Promise<Push[]> {
  const { userId, path } = notification;
  const devices = await list(devicesOf(context, userId).limit(MAX_DEVICES));
  const user = devices.length > 0 && (await find(context.collection('users').doc(userId)));
  if (!user) return [];
  return devices.flatMap(({ token, timeZone }) => {
    const words = wordNotification(
      notification,
      user.language,
      createFormat(user.language, timeZone, context.now()),
    );
    if (!words || user.mutedTopics.includes(words.topic)) return [];
    return { token, path, title: words.title, body: words.body };
  });
}

/** True for only one of a trigger's deliveries, and for none once the notification is read. */
function claim(context: Context, id: string): Promise<boolean> {
  const ref = context.collection('notifications').doc(id);
  return context.db.runTransaction(async (transaction) => {
    const current = await find(ref, transaction);
    if (!current || current.pushedAt || current.readAt) return false;
    transaction.update(ref, { pushedAt: context.now() });
    return true;
  });
}

/** Runs after the cause has committed. A push that fails isn't repeated: the list still has it. */
export async function pushNotification(
  context: Context,
  { id, after }: Change<AppNotification>,
): Promise<void> {
  if (!after || after.readAt || after.pushedAt) return;
  const pushes = await pushesFor(context, after);
  if (pushes.length === 0 || !(await claim(context, id))) return;
  const send = async (push: Push): Promise<void> => context.port('push').send(push);
  await Promise.all(
    pushes.map((push) => send(push).catch((error: unknown) => logFailure('Pushing', error))),
  );
}
