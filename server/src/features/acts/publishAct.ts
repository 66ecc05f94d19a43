import { actsRefusal, startingRateOf } from '@footlight/domain';
import type { Handler } from '../../core/feature';
import { requireRole } from '../../core/guards';
import { list, load } from '../../core/read';
import { servicesOf } from './queries';
import { queueNewName } from './queueNewName';
import { standingOf } from './standingOf';

/** Allowed before the ID check ends: the act is then listed the moment it is approved. */
export const publishAct: Handler<'acts', 'publish'> = (call) =>
  call.db.runTransaction(async (transaction) => {
    const user = await requireRole(call, 'entertainer', transaction);
    const ref = call.collection('entertainerProfiles').doc(user.id);
    const profile = { ...(await load(ref, transaction)), ...standingOf(user, true) };
    const startingRate = startingRateOf(await list(servicesOf(call, user.id), transaction));
    if (!startingRate) throw actsRefusal('needsService');
    transaction.set(ref, {
      ...profile,
      startingRate,
      queuedName: queueNewName(call, transaction, profile),
    });
  });
