import { commonRefusal, eventsRefusal, isEventClosed } from '@footlight/domain';
import type { Handler } from '../../core/feature';
import { notify } from '../../core/notify';
import { load } from '../../core/read';
import { invitationRef } from './invitations';
import { lineupFrom, readLineupSources } from './lineup';

/** An act may change its answer until the event is over. */
export const answerInvitation: Handler<'events', 'answerInvitation'> = (
  call,
  { eventId, accepts },
) =>
  call.db.runTransaction(async (transaction) => {
    const ref = invitationRef(call, eventId, call.uid);
    const eventRef = call.collection('events').doc(eventId);
    const before = await load(ref, transaction);
    const answered = { ...before, state: accepts ? 'accepted' : 'declined' } as const;
    if (answered.state === before.state) return;
    const event = await load(eventRef, transaction);
    if (isEventClosed(event, call.now())) throw eventsRefusal('closed');
    const sources = await readLineupSources(call, transaction, event);
    const act = sources.profiles.find((profile) => profile?.id === call.uid);
    if (accepts && !act?.verifiedAt) throw commonRefusal('notVerified');

    const invitations = sources.invitations.map((each) => (each.id === ref.id ? answered : each));
    transaction.set(ref, answered);
    transaction.update(eventRef, lineupFrom(event, { ...sources, invitations }));
    notify(call, transaction, {
      userId: event.promoterId,
      kind: accepts ? 'lineupAccepted' : 'lineupDeclined',
      path: `/promoter/events/${eventId}`,
      details: { title: event.title },
    });
  });
