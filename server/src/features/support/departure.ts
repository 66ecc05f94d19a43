import { deleteAll } from '../../core/deleteAll';
import type { Departure } from '../../core/departure';
import { pagesOf } from '../../core/read';

export const departure: Departure = {
  async erase(context, uid) {
    const reports = context.collection('reports');
    const conversations = context.collection('conversations');
    await deleteAll(reports.where('subjectId', '==', uid));
    // The excerpt of a reported message was written to this person, and may name them.
    await deleteAll(reports.where('reporterId', '==', uid).where('targetType', '==', 'message'));
    for await (const page of pagesOf(reports.where('reporterId', '==', uid))) {
      await Promise.all(
        page.map(({ id }) => reports.doc(id).update({ reporterId: null, note: '' })),
      );
    }
    for await (const page of pagesOf(conversations.where('agentId', '==', uid))) {
      await Promise.all(
        page.map(({ id, supportState }) =>
          conversations.doc(id).update({
            agentId: null,
            agentName: null,
            supportState: supportState === 'taken' ? 'waiting' : supportState,
          }),
        ),
      );
    }
  },
};
