import type { IndexedAct, Point } from '@footlight/domain';
import { geohashForLocation, geohashQueryBounds } from 'geofire-common';
import type { Context } from '../../core/context';
import { pagesOf } from '../../core/read';
import { unpackRow } from './rows';

/** The longest rows possible fill less than 60% of a document, which leaves room for writers that race. */
export const ROWS_PER_SHELF = 1000;

/** Cells of at most 39 by 20 km. */
const CELL_LETTERS = 4;
const MAX_SHELVES_IN_CELL = 1000;

export function cellOf({ lat, lng }: Point): string {
  return geohashForLocation([lat, lng], CELL_LETTERS);
}

/** The act's own shelf unless that is overfull or in another cell, or else the first with room. */
export async function chooseShelf(
  context: Context,
  cell: string,
  currentId?: string,
): Promise<string> {
  const { docs } = await context
    .collection('searchShelves')
    .where('cell', '==', cell)
    .select('count')
    .limit(MAX_SHELVES_IN_CELL)
    .get();
  const shelf =
    docs.find((each) => each.id === currentId && each.get('count') <= ROWS_PER_SHELF) ??
    docs.find((each) => each.get('count') < ROWS_PER_SHELF);
  return shelf?.id ?? `${cell}_${docs.length}`;
}

/** Every indexed act in the cells that a circle touches. */
export async function actsAround(
  context: Context,
  { lat, lng }: Point,
  radiusKm: number,
): Promise<IndexedAct[]> {
  // The bounds assume a slightly larger Earth than distances do, hence the extra 1%.
  const bounds = geohashQueryBounds([lat, lng], radiusKm * 1010);
  const ranges = new Map(bounds.map(([start, end]) => [start.slice(0, CELL_LETTERS), end]));
  // By id, since an act that moves between two of these reads is seen by both.
  const rows = new Map<string, string>();
  await Promise.all(
    [...ranges].map(async ([start, end]) => {
      const inRange = context
        .collection('searchShelves')
        .where('cell', '>=', start)
        .where('cell', '<', end)
        .orderBy('cell');
      for await (const shelves of pagesOf(inRange)) {
        for (const [id, row] of shelves.flatMap((shelf) => Object.entries(shelf.rows)))
          rows.set(id, row);
      }
    }),
  );
  return [...rows].map(([id, row]) => unpackRow(id, row));
}
