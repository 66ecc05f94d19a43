import type { EntertainerProfile, WeeklyWindow } from '@footlight/domain';
import { packRow } from '../../server/src/features/discover/rows';
import { cellOf, ROWS_PER_SHELF } from '../../server/src/features/discover/shelves';
import type { World } from './world';

export type CrowdAct = { profile: EntertainerProfile; rules: WeeklyWindow[] };

/** Fills an empty index's shelves as indexing the acts one by one would, in far fewer writes. */
export async function shelveCrowd(world: World, crowd: CrowdAct[]): Promise<void> {
  const cells = new Map<string, [id: string, row: string][]>();
  for (const { profile, rules } of crowd) {
    const cell = cellOf(profile.position);
    const rows = cells.get(cell) ?? [];
    rows.push([profile.id, packRow(profile, rules)]);
    cells.set(cell, rows);
  }
  for (const [cell, waiting] of cells) {
    for (let number = 0; waiting.length > 0; number++) {
      const rows = waiting.splice(0, ROWS_PER_SHELF);
      const ref = world.collection('searchShelves').doc(`${cell}_${number}`);
      await ref.create({ id: ref.id, cell, count: rows.length, rows: Object.fromEntries(rows) });
    }
  }
}
