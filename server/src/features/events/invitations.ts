import {
  EVENT_LIMITS,
  eventPlace,
  isEventClosed,
  type Details,
  type LineupInvitation,
  type LiveEvent,
} from '@footlight/domain';
import type { DocumentReference, Transaction } from 'firebase-admin/firestore';
import type { Context } from '../../core/context';
import { fixedId } from '../../core/ids';
import { notify } from '../../core/notify';
import { list } from '../../core/read';

type Copied = 'promoterName' | 'title' | 'posterKey' | 'startAt' | 'endAt' | 'timeZone' | 'place';
type ActNotice = 'lineupInvited' | 'lineupMoved' | 'lineupWithdrawn' | 'lineupCalledOff';

export function invitationRef(
  context: Context,
  eventId: string,
  actId: string,
): DocumentReference<LineupInvitation> {
  return context.collection('lineupInvitations').doc(fixedId(eventId, actId));
}

export function invitationsTo(
  context: Context,
  eventId: string,
  transaction: Transaction,
): Promise<LineupInvitation[]> {
  const invitations = context.collection('lineupInvitations').where('eventId', '==', eventId);
  return list(invitations.limit(EVENT_LIMITS.invitations), transaction);
}

export function copyForInvitation(event: LiveEvent): Pick<LineupInvitation, Copied> {
  const { promoterName, title, posterKey, startAt, endAt, timeZone } = event;
  return { promoterName, title, posterKey, startAt, endAt, timeZone, place: eventPlace(event) };
}

export function notifyAct(
  context: Context,
  transaction: Transaction,
  actId: string,
  kind: ActNotice,
  event: LiveEvent,
): void {
  const { title, startAt, timeZone } = event;
  const details: Details = { title, startAt, timeZone, place: eventPlace(event) };
  const needsAnswer = kind === 'lineupInvited' || kind === 'lineupMoved';
  const path = needsAnswer ? '/invitations' : `/events/${event.id}`;
  notify(context, transaction, { userId: actId, kind, path, details });
}

/** An act agreed to one date and place, so a move asks again. Returns the invitations as written. */
export function updateInvitations(
  context: Context,
  transaction: Transaction,
  invitations: LineupInvitation[],
  event: LiveEvent,
  isMoved: boolean,
): LineupInvitation[] {
  return invitations.map((before) => {
    const asksAgain = isMoved && before.state === 'accepted';
    const state = asksAgain ? 'invited' : before.state;
    const invitation = { ...before, ...copyForInvitation(event), state };
    transaction.set(invitationRef(context, event.id, before.entertainerId), invitation);
    if (asksAgain) notifyAct(context, transaction, before.entertainerId, 'lineupMoved', event);
    return invitation;
  });
}

export function callOffLineup(
  context: Context,
  transaction: Transaction,
  event: LiveEvent,
  invitations: LineupInvitation[],
): void {
  for (const { entertainerId } of invitations)
    transaction.delete(invitationRef(context, event.id, entertainerId));
  if (isEventClosed(event, context.now())) return;
  for (const actId of event.lineupIds)
    notifyAct(context, transaction, actId, 'lineupCalledOff', event);
}
