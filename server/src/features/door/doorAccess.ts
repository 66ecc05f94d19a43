import {
  commonRefusal,
  doorRefusal,
  doorShiftId,
  isDoorClosed,
  type DoorEvent,
  type DoorShift,
  type LiveEvent,
} from '@footlight/domain';
import type { DocumentReference } from 'firebase-admin/firestore';
import type { Context } from '../../core/context';
import type { Call } from '../../core/feature';
import { find, load } from '../../core/read';

export function shiftRef(
  context: Context,
  eventId: string,
  userId: string,
): DocumentReference<DoorShift> {
  return context.collection('doorShifts').doc(doorShiftId(eventId, userId));
}

/** Asked on every call, so that removing someone from the door acts at once. */
export async function requireDoor(call: Call, eventId: string): Promise<LiveEvent> {
  const [event, shift] = await Promise.all([
    load(call.collection('events').doc(eventId)),
    find(shiftRef(call, eventId, call.uid)),
  ]);
  if (event.promoterId !== call.uid && !shift) throw commonRefusal('notAllowed');
  if (isDoorClosed(event, call.now())) throw doorRefusal('closed');
  return event;
}

export function doorEventOf(event: LiveEvent): DoorEvent {
  const { id, title, posterKey, promoterName, venueName, startAt, endAt, timeZone } = event;
  return { id, title, posterKey, promoterName, venueName, startAt, endAt, timeZone };
}
