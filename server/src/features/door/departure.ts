import { deleteAll } from '../../core/deleteAll';
import type { Departure } from '../../core/departure';

export const departure: Departure = {
  async erase(context, uid) {
    await deleteAll(context.collection('doorShifts').where('userId', '==', uid));
    await deleteAll(context.collection('doorShifts').where('promoterId', '==', uid));
    await deleteAll(context.collection('doorInvites').where('promoterId', '==', uid));
  },
};
