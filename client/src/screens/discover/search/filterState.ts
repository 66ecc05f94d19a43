import { DEFAULT_RADIUS_KM, narrowingFilters, type ActFilters } from '@footlight/domain';

export interface FilterState extends ActFilters {
  /** Asks for the list although nothing narrows it. */
  listsAll: boolean;
}

export interface FilterProps {
  filters: FilterState;
  onChange(change: Partial<FilterState>): void;
}

export const NO_FILTERS: FilterState = {
  radiusKm: DEFAULT_RADIUS_KM,
  sort: 'distance',
  listsAll: false,
};

export function isSearching(filters: FilterState): boolean {
  return filters.listsAll || narrowingFilters(filters).some((name) => name !== 'radius');
}

/** "All acts" and a category exclude each other. */
export function changeFilters(last: FilterState, change: Partial<FilterState>): FilterState {
  const next = { ...last, ...change };
  return { ...next, listsAll: next.listsAll && !next.category };
}
