import type { Media } from '@footlight/domain';
import type { World } from '../world/world';
import { actScene } from './art/actPhotos';
import { paint, storePublic } from './art/canvas';
import type { SeededAct } from './roster/seededAct';

/** Draws and stores an act's gallery. `turn` is its place in the roster, so that neighbours differ. */
export function drawGallery(
  world: World,
  { id, categories, look }: SeededAct,
  turn: number,
): Promise<Media[]> {
  return Promise.all(
    [0, 1, 2].map(async (order): Promise<Media> => {
      const scene = await actScene(categories[0], look, turn + order * 11, order === 1);
      const [key, thumbKey] = await Promise.all([
        paint(scene).then((photo) => storePublic(world, id, `photo-${order}.jpg`, photo)),
        paint(scene, { width: 480 }).then((thumb) =>
          storePublic(world, id, `thumb-${order}.jpg`, thumb),
        ),
      ]);
      return { id: `${id}_${order}`, ownerId: id, kind: 'photo', key, thumbKey, order };
    }),
  );
}
