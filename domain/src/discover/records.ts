import type { EntertainerProfile } from '../acts/records';

/** The part of a profile that a search filters and sorts by. */
export type SearchableAct = Pick<
  EntertainerProfile,
  | 'id'
  | 'stageName'
  | 'categories'
  | 'position'
  | 'travelRadiusKm'
  | 'startingRate'
  | 'ratingAvg'
  | 'ratingCount'
>;

export interface IndexedAct extends SearchableAct {
  /** Days that its weekly hours touch, 0 being Sunday. */
  weekdays: number[];
}

/** Listed acts of one map cell, so that one read covers hundreds of them. */
export interface SearchShelf {
  id: string;
  cell: string;
  count: number;
  /** A packed `IndexedAct` for each id. */
  rows: Record<string, string>;
}

/** Where an act's row lies and what it says. Its id is the entertainer's. */
export interface SearchPlacement {
  id: string;
  shelfId: string;
  row: string;
}

export interface DiscoverCollections {
  searchShelves: SearchShelf;
  searchPlacements: SearchPlacement;
}
