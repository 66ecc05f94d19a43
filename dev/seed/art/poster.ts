import { randomUUID } from 'node:crypto';
import type { World } from '../../world/world';
import { BACKDROPS, CROWD, glow, LIGHTS, type Backdrop } from './backdrops';
import { paint, pick, storePublic } from './canvas';

const SETS: Backdrop[] = ['beams', 'rays', 'rings', 'levels', 'bulbs', 'beams'];
const SHADE = '<rect width="1200" height="800" fill="#14101c" opacity=".28"/>';

/** Stores a poster with the title in bold type, and gives its key. */
export async function drawPoster(
  world: World,
  ownerId: string,
  { title, category }: { title: string; category: string },
): Promise<string> {
  const light = pick(Object.values(LIGHTS), title);
  const set = category.startsWith('comed') ? 'bricks' : pick(SETS, `${category} ${title}`);
  const words = title.toUpperCase().replaceAll('&', '&amp;').replaceAll('<', '&lt;');
  const text = {
    text: `<span foreground="white" line_height="0.85">${words}</span>`,
    font: 'Inter ExtraBold',
    fontfile: require.resolve('@expo-google-fonts/inter/800ExtraBold/Inter_800ExtraBold.ttf'),
    width: 560,
    height: 250,
    align: 'centre',
    rgba: true,
  } as const;
  const poster = await paint(glow(light) + BACKDROPS[set](light) + SHADE + CROWD, {
    overlays: [{ input: { text } }],
  });
  return storePublic(world, ownerId, `${randomUUID()}.jpg`, poster);
}
