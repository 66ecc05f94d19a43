import { z } from 'zod';
import { distanceKm, idSchema } from '../core';
import type { ActSearch } from './filters';
import type { SearchableAct } from './records';

/** A place in the order. A page continues from one, so acts that come or go shift nothing. */
export const actRankSchema = z.tuple([z.number(), z.number(), z.number(), idSchema]);
export type ActRank = z.output<typeof actRankSchema>;

export function rankOfAct(act: SearchableAct, { near, sort }: ActSearch): ActRank {
  const distance = distanceKm(near, act.position);
  const starsShort = 5 - act.ratingAvg;
  const price = act.startingRate?.rateCents ?? Number.MAX_SAFE_INTEGER;
  switch (sort) {
    case 'distance':
      return [distance, starsShort, price, act.id];
    case 'rating':
      return [starsShort, -act.ratingCount, distance, act.id];
    case 'price':
      return [price, distance, starsShort, act.id];
  }
}

export function compareActRanks(a: ActRank, b: ActRank): number {
  return a[0] - b[0] || a[1] - b[1] || a[2] - b[2] || Number(a[3] > b[3]) - Number(a[3] < b[3]);
}
