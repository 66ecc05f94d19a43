import { coverOf, dayIn, startingRateOf } from '@footlight/domain';
import { isDeepStrictEqual } from 'node:util';
import type { Context } from '../../core/context';
import { find, list } from '../../core/read';
import { galleryOf, queryBlockedDates, servicesOf, weeklyHoursOf } from './queries';
import { queueNewName } from './queueNewName';
import { standingOf } from './standingOf';

/** Rebuilds all that is derived from an act's own records, so a late or repeated run is harmless. */
export function refreshAct(context: Context, id: string): Promise<void> {
  const profileRef = context.collection('entertainerProfiles').doc(id);
  const scheduleRef = context.collection('schedules').doc(id);
  return context.db.runTransaction(async (transaction) => {
    const profile = await find(profileRef, transaction);
    if (!profile) return;
    const { timeZone } = profile.baseCity;
    const [user, schedule, gallery, services, hours, blocks] = await Promise.all([
      find(context.collection('users').doc(id), transaction),
      find(scheduleRef, transaction),
      list(galleryOf(context, id), transaction),
      list(servicesOf(context, id), transaction),
      list(weeklyHoursOf(context, id), transaction),
      list(queryBlockedDates(context, id, dayIn(context.now(), timeZone)), transaction),
    ]);

    const nextProfile = {
      ...profile,
      ...coverOf(gallery),
      ...standingOf(user, profile.published),
      queuedName: queueNewName(context, transaction, profile),
      startingRate: startingRateOf(services),
    };
    const nextSchedule = {
      busy: [],
      ...schedule,
      id,
      timeZone,
      gapMinutes: profile.gapMinutes,
      rules: hours.map(({ weekday, startMin, endMin }) => ({ weekday, startMin, endMin })),
      blockedDates: blocks.map(({ date }) => date),
    };
    if (!isDeepStrictEqual(profile, nextProfile)) transaction.set(profileRef, nextProfile);
    if (!isDeepStrictEqual(schedule, nextSchedule)) transaction.set(scheduleRef, nextSchedule);
  });
}
