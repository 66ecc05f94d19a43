import type { Handler } from '../../core/feature';
import { loadOwnEvent } from '../events/ownEvent';
import { issueGuestTickets } from '../tickets/issueGuestTickets';

export const addGuest: Handler<'door', 'addGuest'> = async (call, { key, ...guest }) => {
  await loadOwnEvent(call, guest.eventId);
  return issueGuestTickets(call, { ...guest, requestKey: key });
};
