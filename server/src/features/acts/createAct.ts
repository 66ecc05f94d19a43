import { centsPerUnit } from '@footlight/domain';
import type { Handler } from '../../core/feature';
import { requireRole } from '../../core/guards';
import { find } from '../../core/read';
import { baseIn } from './baseIn';
import { standingOf } from './standingOf';

export const createAct: Handler<'acts', 'create'> = (call, { cityId, ...details }) =>
  call.db.runTransaction(async (transaction) => {
    const user = await requireRole(call, 'entertainer', transaction);
    const { id } = user;
    const ref = call.collection('entertainerProfiles').doc(id);
    if (await find(ref, transaction)) return;
    const base = baseIn(cityId, user);
    transaction.set(ref, {
      ...details,
      ...base,
      ...standingOf(user, false),
      id,
      coverKey: null,
      thumbKey: null,
      startingRate: null,
      ratingAvg: 0,
      ratingCount: 0,
      starCounts: [0, 0, 0, 0, 0],
      gigsPlayed: 0,
      usualReplyMinutes: null,
      centsPerUnit: centsPerUnit(call.settings.currency),
      queuedName: null,
      editedAt: call.now(),
      createdAt: call.now(),
    });
    transaction.set(call.collection('schedules').doc(id), {
      id,
      timeZone: base.baseCity.timeZone,
      gapMinutes: details.gapMinutes,
      rules: [],
      blockedDates: [],
      busy: [],
    });
  });
