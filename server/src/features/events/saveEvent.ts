import {
  distanceKm,
  EVENT_LIMITS,
  eventCell,
  eventCopyOf,
  eventsRefusal,
  eventTimeProblem,
  isEventMoved,
  movedSalesEnd,
  type LiveEvent,
} from '@footlight/domain';
import type { Transaction } from 'firebase-admin/firestore';
import { isDeepStrictEqual } from 'node:util';
import type { Call, Handler } from '../../core/feature';
import { requireOwnFile, requireRole } from '../../core/guards';
import { find } from '../../core/read';
import { requireCity } from '../places/cities';
import { announceEventChange } from '../tickets/announceEventChange';
import { updateInvitations } from './invitations';
import { readLineupSources, lineupFrom } from './lineup';
import { eventIdFor, newDraft } from './newDraft';
import { loadEditableEvent, tiersOf } from './ownEvent';

async function updateEvent(
  call: Call,
  transaction: Transaction,
  before: LiveEvent,
  next: LiveEvent,
): Promise<LiveEvent> {
  const isPublished = before.status === 'published';
  if (isPublished && !(next.venueName && next.address)) throw eventsRefusal('needsVenue');
  const isMoved = isEventMoved(before, next);
  // Tiers are what buyers compete for, so they are locked only when their deadlines may move.
  const tiers =
    isMoved || next.endAt > before.endAt ? await tiersOf(call, next.id, transaction) : [];
  const sources = await readLineupSources(call, transaction, next);

  for (const tier of tiers) {
    transaction.update(call.collection('ticketTiers').doc(tier.id), {
      salesEndAt: movedSalesEnd(tier.salesEndAt, before, next),
    });
  }
  const invitations = updateInvitations(call, transaction, sources.invitations, next, isMoved);
  const changedAt = isPublished && isMoved ? call.now() : before.changedAt;
  const isCopyChanged = !isDeepStrictEqual(eventCopyOf(before), eventCopyOf(next));
  const event = {
    ...next,
    ...lineupFrom(next, { ...sources, invitations }),
    changedAt,
    hasStaleCopies: before.hasStaleCopies || (isPublished && isCopyChanged),
  };
  transaction.set(call.collection('events').doc(next.id), event);
  return event;
}

export const saveEvent: Handler<'events', 'save'> = async (call, input) => {
  const promoter = await requireRole(call, 'promoter');
  const eventId = input.eventId ?? eventIdFor(call.uid, input.requestKey);
  const ref = call.collection('events').doc(eventId);
  const { cityId, ...details } = input.details;
  if (details.posterKey) await requireOwnFile(call, details.posterKey, 'public');

  const event = await call.db.runTransaction(async (transaction) => {
    const exists = input.eventId ?? (await find(ref, transaction));
    const before = exists ? await loadEditableEvent(call, eventId, transaction) : null;
    const problem = eventTimeProblem(details, call.now(), before);
    if (problem)
      throw eventsRefusal(problem, { days: EVENT_LIMITS.days, months: EVENT_LIMITS.monthsOnSale });
    const city = requireCity(cityId);
    if (distanceKm(city, details) > EVENT_LIMITS.pinKm)
      throw eventsRefusal('pinTooFar', { km: EVENT_LIMITS.pinKm, city: city.name });

    const fields = {
      ...details,
      city,
      timeZone: city.timeZone,
      cell: eventCell(details),
      promoterName: promoter.displayName,
    };
    if (before) return updateEvent(call, transaction, before, { ...before, ...fields });
    const draft = { ...newDraft(call, eventId, promoter), ...fields, fromPriceCents: null };
    transaction.set(ref, draft);
    return draft;
  });
  if (event.hasStaleCopies) await announceEventChange(call, eventId);
  return { eventId };
};
