import type { Media } from '@footlight/domain';
import { readFile } from 'node:fs/promises';
import { fromRoot } from '../../scripts/root';
import type { World } from '../world/world';
import { actScene } from './art/actPhotos';
import { BACKDROPS, CROWD, glow, LIGHTS } from './art/backdrops';
import { paint, storePublic } from './art/canvas';
import type { SeededAct } from './roster/seededAct';

const PHOTOS = [0, 1, 2];
const SHOWREEL_FRAME =
  glow(LIGHTS.violet) + BACKDROPS.levels(LIGHTS.jade) + BACKDROPS.beams() + CROWD;

/** Draws and stores an act's gallery. `turn` is its place in the roster, so that neighbours differ. */
export function drawGallery(
  world: World,
  { id, categories: [category], look }: SeededAct,
  turn: number,
): Promise<Media[]> {
  async function store(order: number, scene: string, video?: Promise<Buffer>): Promise<Media> {
    const [full, thumb] = await Promise.all([video ?? paint(scene), paint(scene, { width: 480 })]);
    const [key, thumbKey] = await Promise.all([
      storePublic(world, id, video ? 'showreel.mp4' : `photo-${order}.jpg`, full),
      storePublic(world, id, `thumb-${order}.jpg`, thumb),
    ]);
    return {
      id: `${id}_${order}`,
      ownerId: id,
      kind: video ? 'video' : 'photo',
      key,
      thumbKey,
      order,
    };
  }

  const gallery = PHOTOS.map(async (order) =>
    store(order, await actScene(category, look, turn + order * 11, order === 1)),
  );
  if (category === 'dj')
    gallery.push(
      store(PHOTOS.length, SHOWREEL_FRAME, readFile(fromRoot('dev/seed/art/showreel.mp4'))),
    );
  return Promise.all(gallery);
}

/** A file of its own, since replacing an avatar deletes the old one. */
export async function drawAvatar(
  world: World,
  { id, categories, look }: SeededAct,
  turn: number,
): Promise<string> {
  const scene = await actScene(categories[0], look, turn, false);
  return storePublic(
    world,
    id,
    'avatar.jpg',
    await paint(scene, { width: 240, view: [250, 60, 700, 700] }),
  );
}
