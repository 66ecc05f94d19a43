import type { Handler } from '../../core/feature';
import { loadOwnEvent } from '../events/ownEvent';
import { shiftRef } from './doorAccess';

export const removeStaff: Handler<'door', 'removeStaff'> = async (call, { eventId, userId }) => {
  await loadOwnEvent(call, eventId);
  await shiftRef(call, eventId, userId).delete();
};
