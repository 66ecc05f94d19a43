import type { Handler } from '../../core/feature';
import { requireRole } from '../../core/guards';
import { invitationRef, notifyAct } from './invitations';
import { lineupFrom, readLineupSources } from './lineup';
import { loadEditableEvent } from './ownEvent';

export const withdrawInvitation: Handler<'events', 'withdrawInvitation'> = async (
  call,
  { eventId, actId },
) => {
  await requireRole(call, 'promoter');
  await call.db.runTransaction(async (transaction) => {
    const event = await loadEditableEvent(call, eventId, transaction);
    const sources = await readLineupSources(call, transaction, event);
    const invitations = sources.invitations.filter(({ entertainerId }) => entertainerId !== actId);
    const next = lineupFrom(event, { ...sources, invitations });
    transaction.delete(invitationRef(call, eventId, actId));
    transaction.update(call.collection('events').doc(eventId), next);
    if (event.lineupIds.includes(actId) && !next.lineupIds.includes(actId))
      notifyAct(call, transaction, actId, 'lineupWithdrawn', event);
  });
};
