import type { Handler } from '../../core/feature';
import { checkIn } from './checkIn';
import { requireDoor } from './doorAccess';

export const admitByName: Handler<'door', 'admit'> = async (call, { eventId, ticketId, key }) => {
  const event = await requireDoor(call, eventId);
  return checkIn(call, { event, ticketId, mark: null, scannerId: call.uid, key });
};
