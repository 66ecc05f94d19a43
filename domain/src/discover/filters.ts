import { z } from 'zod';
import { ACT_CATEGORIES } from '../acts/records';
import { daySchema, DEFAULT_RADIUS_KM, distanceKm, parseAmount, pointSchema } from '../core';
import type { SearchableAct } from './records';
import { textMatcher } from './words';

export const ACT_SORTS = ['distance', 'rating', 'price'] as const;
export const WIDEST_SEARCH_KM = 100;

const centsSchema = z.int().min(0);

export const actSearchSchema = z.object({
  near: pointSchema,
  radiusKm: z.number().min(1).max(WIDEST_SEARCH_KM).default(DEFAULT_RADIUS_KM),
  sort: z.enum(ACT_SORTS).default('distance'),
  text: z.string().max(80).optional(),
  category: z.enum(ACT_CATEGORIES).optional(),
  day: daySchema.optional(),
  /** Of the starting rate, be it hourly or flat. */
  minCents: centsSchema.optional(),
  maxCents: centsSchema.optional(),
  minRating: z.number().min(1).max(5).optional(),
});

export type ActSearch = z.output<typeof actSearchSchema>;
export type ActFilters = Omit<ActSearch, 'near'>;

/** What each filter becomes when it is loosened. */
export const LOOSENED_FILTERS = {
  day: { day: undefined },
  price: { minCents: undefined, maxCents: undefined },
  rating: { minRating: undefined },
  radius: { radiusKm: WIDEST_SEARCH_KM },
  category: { category: undefined },
  text: { text: undefined },
} satisfies Record<string, Partial<ActFilters>>;

export type ActFilterName = keyof typeof LOOSENED_FILTERS;

export function narrowingFilters(filters: ActFilters): ActFilterName[] {
  return (Object.keys(LOOSENED_FILTERS) as ActFilterName[]).filter((name) =>
    Object.entries(LOOSENED_FILTERS[name]).some(
      ([field, loose]) => filters[field as keyof ActFilters] !== loose,
    ),
  );
}

type PriceRange = Pick<ActFilters, 'minCents' | 'maxCents'>;

export function isPriceRangeReversed({ minCents = 0, maxCents = Infinity }: PriceRange): boolean {
  return minCents > maxCents;
}

/** A price range as a person typed it. An empty end is an open one. */
export function typedPriceRangeSchema(
  locale: string,
  currency: string,
): z.ZodType<PriceRange, Record<keyof PriceRange, string>> {
  const end = z
    .string()
    .transform((text) => (text.trim() === '' ? undefined : parseAmount(text, locale, currency)))
    .pipe(centsSchema.optional());
  return z
    .object({ minCents: end, maxCents: end })
    .refine((range) => !isPriceRangeReversed(range), { path: ['maxCents'] });
}

/** Tests every filter except `day`, which needs the schedule. An act with no active service never matches. */
export function actMatcher(search: ActSearch): (act: SearchableAct) => boolean {
  const {
    near,
    radiusKm,
    text = '',
    category,
    minCents = 0,
    maxCents = Infinity,
    minRating = 0,
  } = search;
  const matchesText = textMatcher(text);
  const matchesPrice = ({ startingRate: rate }: SearchableAct): boolean =>
    rate !== null && rate.rateCents >= minCents && rate.rateCents <= maxCents;

  return (act) =>
    (!category || act.categories.includes(category)) &&
    act.ratingAvg >= minRating &&
    matchesPrice(act) &&
    distanceKm(near, act.position) <= radiusKm &&
    matchesText(act);
}
