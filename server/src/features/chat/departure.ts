import type { Conversation } from '@footlight/domain';
import type { Context } from '../../core/context';
import { deleteAll } from '../../core/deleteAll';
import type { Departure } from '../../core/departure';
import { pagesOf } from '../../core/read';
import { ALLOWANCE_KINDS } from './allowance';

/** The whole conversation goes, since the other side's messages name the person too. */
async function eraseConversation(context: Context, { id }: Conversation): Promise<void> {
  const messages = context.collection('conversations/*/messages', id);
  for await (const page of pagesOf(messages.where('imageKey', '>', ''))) {
    await Promise.all(
      page.map(({ imageKey }) => imageKey && context.port('media').delete(imageKey)),
    );
  }
  await deleteAll(messages);
  await deleteAll(context.collection('notifications').where('path', '==', `/chats/${id}`));
  await context.collection('conversations').doc(id).delete();
}

export const departure: Departure = {
  async erase(context, uid) {
    for await (const page of pagesOf(
      context.collection('conversations').where('participantIds', 'array-contains', uid),
    )) {
      await Promise.all(page.map((conversation) => eraseConversation(context, conversation)));
    }
    await Promise.all(
      ALLOWANCE_KINDS.map((kind) =>
        context.collection('sendingAllowances').doc(`${kind}_${uid}`).delete(),
      ),
    );
  },
};
