import type { Departure } from '../../core/departure';
import { pagesOf } from '../../core/read';
import { deleteImages } from './deleteImages';

export const departure: Departure = {
  async erase(context, uid) {
    const submissions = context.collection('verificationSubmissions');
    for await (const page of pagesOf(submissions.where('userId', '==', uid))) {
      for (const submission of page) {
        await deleteImages(context, submission);
        await submissions.doc(submission.id).delete();
      }
    }
    for await (const page of pagesOf(submissions.where('reviewerId', '==', uid))) {
      await Promise.all(page.map(({ id }) => submissions.doc(id).update({ reviewerName: null })));
    }
  },
};
