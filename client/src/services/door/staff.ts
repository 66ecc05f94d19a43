import { DOOR_LIMITS, type Collections, type LiveEvent } from '@footlight/domain';
import { limit, query, where } from 'firebase/firestore';
import { useCollections } from '../core/collections';
import { useLiveList, type Live } from '../core/live';

/** An event's door staff, or the invitations that are still open. */
export function useDoorCrew<Name extends 'doorShifts' | 'doorInvites'>(
  name: Name,
  { id, promoterId }: LiveEvent,
): Live<Collections[Name][]> {
  return useLiveList(
    [name, id],
    query(
      useCollections()(name),
      where('promoterId', '==', promoterId),
      where('eventId', '==', id),
      limit(DOOR_LIMITS.staff),
    ),
  );
}
