import { mediaKey } from '@footlight/domain';
import { createHash, randomUUID } from 'node:crypto';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import sharp, { type OverlayOptions } from 'sharp';
import { fromRoot } from '../../../scripts/root';
import { fixedId } from '../../../server/src/core/ids';
import type { World } from '../../world/world';

const CACHE = fromRoot('.local/art');

/** The same seed always makes the same choice. */
export function pick<Item>(items: readonly Item[], seed: string): Item {
  return items[createHash('sha256').update(seed).digest().readUInt32BE() % items.length] as Item;
}

export function repeat(count: number, shape: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => shape(index)).join('');
}

interface Frame {
  width?: number;
  /** The part of the 1200 by 800 stage in view. */
  view?: [x: number, y: number, width: number, height: number];
  overlays?: OverlayOptions[];
}

/** SVG shapes as a JPEG. The cache is keyed by the drawing, so a changed one is drawn again. */
export async function paint(
  shapes: string,
  { width = 960, view = [0, 0, 1200, 800], overlays = [] }: Frame = {},
): Promise<Buffer> {
  const size = `width="${width}" height="${Math.round((width * view[3]) / view[2])}"`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" ${size} viewBox="${view.join(' ')}">${shapes}</svg>`;
  const file = `${CACHE}/${fixedId(svg, JSON.stringify(overlays))}.jpg`;
  const cached = await readFile(file).catch(() => null);
  if (cached) return cached;
  const jpeg = await sharp(Buffer.from(svg)).composite(overlays).jpeg({ quality: 86 }).toBuffer();
  const draft = `${CACHE}/${randomUUID()}`;
  await mkdir(CACHE, { recursive: true });
  await writeFile(draft, jpeg);
  await rename(draft, file);
  return jpeg;
}

export async function storePublic(
  world: World,
  ownerId: string,
  fileName: string,
  content: Buffer,
): Promise<string> {
  const key = mediaKey({ audience: 'public', ownerId, fileName });
  await world.standIns.media.put(key, content.toString('base64'));
  return key;
}
