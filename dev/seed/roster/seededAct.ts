import type { ActCategory, City } from '@footlight/domain';
import type { Look } from '../art/figure';

export interface SeededAct {
  id: string;
  stageName: string;
  categories: [ActCategory, ...ActCategory[]];
  city: City;
  /** The first service: hourly, with a minimum of two hours at most. */
  serviceId: string;
  rateCents: number;
  look: Look;
  bio: string;
}

type Entry = [
  id: string,
  stageName: string,
  categories: SeededAct['categories'],
  hourlyRate: number,
  look: Look,
  bio: string,
];

export function actsOf(city: City, entries: Entry[]): SeededAct[] {
  return entries.map(([id, stageName, categories, hourlyRate, look, bio]) => ({
    id,
    stageName,
    categories,
    city,
    serviceId: `${id}_0`,
    rateCents: hourlyRate * 100,
    look,
    bio,
  }));
}
