import { FieldPath } from 'firebase-admin/firestore';
import type { Context } from '../../core/context';
import { pagesOf } from '../../core/read';

/** Replaces `oldKey` with `newKey` in every conversation that shows it as the picture of `uid`. */
export async function replaceParticipantPicture(
  context: Context,
  uid: string,
  oldKey: string,
  newKey: string | null,
): Promise<void> {
  const conversations = context.collection('conversations');
  const field = new FieldPath('people', uid, 'pictureKey');
  for await (const page of pagesOf(conversations.where(field, '==', oldKey))) {
    await Promise.all(page.map(({ id }) => conversations.doc(id).update(field, newKey)));
  }
}
