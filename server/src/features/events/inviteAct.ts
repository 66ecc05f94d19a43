import { commonRefusal, EVENT_LIMITS, eventsRefusal } from '@footlight/domain';
import type { Handler } from '../../core/feature';
import { requireRole } from '../../core/guards';
import { find } from '../../core/read';
import { copyForInvitation, invitationRef, invitationsTo, notifyAct } from './invitations';
import { loadEditableEvent } from './ownEvent';

export const inviteAct: Handler<'events', 'invite'> = async (call, { eventId, actId }) => {
  const promoter = await requireRole(call, 'promoter');
  const [act, entertainer] = await Promise.all([
    find(call.collection('entertainerProfiles').doc(actId)),
    find(call.collection('users').doc(actId)),
  ]);
  const isBlocked =
    entertainer?.blockedUserIds.includes(promoter.id) || promoter.blockedUserIds.includes(actId);

  await call.db.runTransaction(async (transaction) => {
    const event = await loadEditableEvent(call, eventId, transaction);
    // An invitation puts the promoter's words before a stranger, as publishing does.
    if (promoter.verification !== 'verified') throw commonRefusal('notVerified');
    if (!act?.listed || isBlocked) throw eventsRefusal('actUnavailable');
    const invitations = await invitationsTo(call, eventId, transaction);
    if (invitations.some(({ entertainerId }) => entertainerId === actId)) return;
    if (invitations.length >= EVENT_LIMITS.invitations)
      throw eventsRefusal('lineupFull', { max: EVENT_LIMITS.invitations });
    const ref = invitationRef(call, eventId, actId);
    transaction.set(ref, {
      ...copyForInvitation(event),
      id: ref.id,
      eventId,
      promoterId: promoter.id,
      entertainerId: actId,
      stageName: act.stageName,
      thumbKey: act.thumbKey,
      state: 'invited',
      createdAt: call.now(),
    });
    notifyAct(call, transaction, actId, 'lineupInvited', event);
  });
};
