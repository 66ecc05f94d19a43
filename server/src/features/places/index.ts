import type { Feature } from '../../core/feature';
import { setArea } from './area';
import { citiesWithin } from './cities';
import { searchCities } from './searchCities';

const MAX_TOWNS = 40;

export const places: Feature<'places'> = {
  handlers: {
    search: async (_call, { text }) => searchCities(text),
    townsAround: async (_call, { radiusKm, ...point }) => citiesWithin(point, radiusKm, MAX_TOWNS),
    setArea,
  },
};
