import sharp from 'sharp';
import palettes from '../client/src/components/theme/palettes.json';
import { fromRoot } from './root';

const MARK = `
  <linearGradient id="beam" x1="0" y1="1" x2="0" y2="0"><stop stop-color="#fff"/><stop offset="1" stop-color="#fff" stop-opacity=".12"/></linearGradient>
  <path d="M44 62 25 22Q50 12 75 22L56 62Q50 58 44 62z" fill="url(#beam)"/>
  <path d="M41 72a9 9 0 0 1 18 0z" fill="#fff"/><rect x="22" y="74" width="56" height="6" rx="3" fill="#fff"/>`;

const ground = (radius: number): string =>
  `<rect width="100" height="100" rx="${radius}" fill="${palettes.light.accent}"/>`;

function draw(name: string, size: number, viewBox: string, shapes: string): Promise<unknown> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="${viewBox}">${shapes}</svg>`;
  return sharp(Buffer.from(svg)).png().toFile(fromRoot('client/assets', name));
}

void Promise.all([
  draw('icon.png', 1024, '0 0 100 100', ground(0) + MARK),
  draw('favicon.png', 96, '0 0 100 100', ground(22) + MARK),
  draw('mark.png', 1024, '-20 -20 140 140', MARK),
]);
