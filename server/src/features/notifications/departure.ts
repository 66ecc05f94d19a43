import { deleteAll } from '../../core/deleteAll';
import type { Departure } from '../../core/departure';
import { devicesOf } from './devices';

export const departure: Departure = {
  async erase(context, uid) {
    await deleteAll(devicesOf(context, uid));
    await deleteAll(context.collection('notifications').where('userId', '==', uid));
  },
};
