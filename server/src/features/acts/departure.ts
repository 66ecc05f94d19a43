import { deleteAll } from '../../core/deleteAll';
import type { Departure } from '../../core/departure';

export const departure: Departure = {
  async erase(context, uid) {
    // First, so that a late trigger finds nothing to rebuild.
    await context.collection('entertainerProfiles').doc(uid).delete();
    await Promise.all([
      context.collection('schedules').doc(uid).delete(),
      deleteAll(context.collection('media').where('ownerId', '==', uid)),
      ...(['services', 'availabilityRules', 'blockedDates'] as const).map((name) =>
        deleteAll(context.collection(name).where('entertainerId', '==', uid)),
      ),
    ]);
  },
};
