import { DOOR_LIMITS, doorTicketOf, nameSearchFor } from '@footlight/domain';
import type { Handler } from '../../core/feature';
import { list } from '../../core/read';
import { requireDoor } from './doorAccess';

const MOST_NAMESAKES = 300;

export const searchHolders: Handler<'door', 'search'> = async (call, { eventId, name }) => {
  await requireDoor(call, eventId);
  const search = nameSearchFor(name);
  if (!search) return [];
  const candidates = await list(
    call
      .collection('tickets')
      .where('eventId', '==', eventId)
      .where('nameKeys', 'array-contains', search.key)
      .orderBy('holderName')
      .limit(search.isOneWord ? DOOR_LIMITS.matches : MOST_NAMESAKES),
  );
  return candidates.filter(search.matches).slice(0, DOOR_LIMITS.matches).map(doorTicketOf);
};
