import { foldText, type Review } from '@footlight/domain';
import { deleteAll } from '../../core/deleteAll';
import type { Departure } from '../../core/departure';
import { pagesOf } from '../../core/read';

function replyNamesAuthor({ reply, authorName }: Review): boolean {
  if (!reply || !authorName) return false;
  const words = foldText(reply).split(' ');
  return foldText(authorName)
    .split(' ')
    .some((name) => words.includes(name));
}

export const departure: Departure = {
  /** What the person wrote stays, without their name. What was written about their act goes with it. */
  async erase(context, uid) {
    const reviews = context.collection('reviews');
    for await (const page of pagesOf(reviews.where('authorId', '==', uid))) {
      const batch = context.db.batch();
      for (const review of page) {
        batch.update(reviews.doc(review.id), {
          authorName: null,
          reply: replyNamesAuthor(review) ? '' : review.reply,
        });
      }
      await batch.commit();
    }
    await deleteAll(reviews.where('entertainerId', '==', uid));
  },
};
