import {
  actMatcher,
  compareActRanks,
  rankOfAct,
  summariseAct,
  weekdayOf,
  type ActPage,
  type ActRank,
  type ActSearch,
  type ActSummary,
  type IndexedAct,
} from '@footlight/domain';
import type { Context } from '../../core/context';
import { listedProfiles, thoseFreeOn } from './liveActs';

/** Bounds one call's reads on a night when nearly everyone is booked. */
const MAX_ROUNDS = 8;

/** The index says whom to look at and in what order; the act's own records decide. */
export async function fillPage(
  context: Context,
  nearby: IndexedAct[],
  search: ActSearch & { after?: ActRank },
  size: number,
): Promise<ActPage> {
  const { day, after, near } = search;
  const matches = actMatcher(search);
  const waiting = nearby
    .filter((act) => matches(act) && (!day || act.weekdays.includes(weekdayOf(day))))
    .map((act) => rankOfAct(act, search))
    .filter((rank) => !after || compareActRanks(rank, after) > 0)
    .sort(compareActRanks);

  const acts: ActSummary[] = [];
  let last: ActRank | null = null;
  for (let round = 0; round < MAX_ROUNDS && waiting.length > 0 && acts.length < size; round++) {
    const ranks = waiting.splice(0, size - acts.length);
    const ids = ranks.map(([, , , id]) => id);
    const profiles = await listedProfiles(
      context,
      day ? await thoseFreeOn(context, ids, day) : ids,
    );
    acts.push(...profiles.filter(matches).map((profile) => summariseAct(profile, near)));
    last = ranks.at(-1) ?? null;
  }
  return { acts, next: waiting.length > 0 ? last : null };
}
