import type { Handler } from '../../core/feature';
import { requireRole } from '../../core/guards';
import { load } from '../../core/read';
import { baseIn } from './baseIn';

export const moveAct: Handler<'acts', 'move'> = (call, { cityId }) =>
  call.db.runTransaction(async (transaction) => {
    const base = baseIn(cityId, await requireRole(call, 'entertainer', transaction));
    const ref = call.collection('entertainerProfiles').doc(call.uid);
    await load(ref, transaction);
    transaction.update(ref, base);
    transaction.update(call.collection('schedules').doc(call.uid), {
      timeZone: base.baseCity.timeZone,
    });
  });
