import { glow, LIGHTS } from './backdrops';
import { paint, pick } from './canvas';
import { figure, lookFrom } from './figure';

/** A square JPEG of one person, always the same for a seed. */
export async function drawPortrait(seed: string): Promise<Buffer> {
  const light = pick(Object.values(LIGHTS), seed);
  const person = await figure(lookFrom(seed), { face: 'smile', shirt: light[3] });
  return paint(glow(light) + person, { width: 480, view: [240, 80, 720, 720] });
}
