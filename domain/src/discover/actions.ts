import { z } from 'zod';
import type { ActCategory } from '../acts/records';
import { action, idSchema, pointSchema, refusalsOf, type Actions } from '../core';
import type { ActSummary } from './cards';
import { actSearchSchema, type ActFilterName } from './filters';
import { actRankSchema, type ActRank } from './ranking';

/** The rules for users hold the same number. */
export const MAX_SAVED_ACTS = 200;

export interface ActPage {
  acts: ActSummary[];
  /** Pass it as `after` for more. A page may be short, or empty, and still have one. */
  next: ActRank | null;
}

export interface ActResults extends ActPage {
  /** When nothing was found: each filter that would give results if it alone were loosened. */
  loosen: ActFilterName[];
}

export interface ActCarousel {
  category: ActCategory;
  total: number;
  acts: ActSummary[];
}

export const discoverActions = {
  search: action<ActResults>()(actSearchSchema.extend({ after: actRankSchema.optional() }), 240),
  browse: action<ActCarousel[]>()(actSearchSchema.pick({ near: true, radiusKm: true })),
  similar: action<ActSummary[]>()(z.object({ bookingId: idSchema })),
  saved: action<{ acts: ActSummary[]; unlistedIds: string[] }>()(
    z.object({ near: pointSchema.optional() }),
  ),
} satisfies Actions;

export const discoverRefusal = refusalsOf('discover', ['priceRangeReversed', 'tooManySaved']);
