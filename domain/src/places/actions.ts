import { z } from 'zod';
import { action, idSchema, pointSchema, refusalsOf, type Actions } from '../core';
import type { City } from './records';

/** Where a person looks for acts and events: a city, or their device's position. */
export const areaChoiceSchema = z.union([z.object({ cityId: idSchema }), pointSchema]);
export type AreaChoice = z.infer<typeof areaChoiceSchema>;

export const placesActions = {
  search: action<City[]>()(z.object({ text: z.string().max(80) }), 240),
  /** Up to 40, largest first. */
  townsAround: action<City[]>()(pointSchema.extend({ radiusKm: z.number().positive().max(2000) })),
  setArea: action()(areaChoiceSchema, 30),
} satisfies Actions;

export const placesRefusal = refusalsOf('places', ['unknownCity', 'locationDenied', 'noPosition']);
