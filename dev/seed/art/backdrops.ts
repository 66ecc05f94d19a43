import { repeat } from './canvas';

/** From the glow behind the performer to the corners of the room, then a colour that stands out. */
export const LIGHTS = {
  coral: ['#ff8a6b', '#c2385a', '#4a1259', '#ffd36e'],
  ocean: ['#5fd0e0', '#2477a8', '#1a2560', '#ffb38a'],
  amber: ['#ffcf5c', '#d9722e', '#6e1f2b', '#8fb4ff'],
  violet: ['#d08bff', '#7038c9', '#1e1250', '#7df0d0'],
  jade: ['#a6ec9a', '#1f9a7c', '#0c3545', '#ffe27a'],
  rose: ['#ffb3c7', '#e0468c', '#521450', '#9be3ff'],
  cobalt: ['#8fb0ff', '#3a48d6', '#121445', '#ff9ecb'],
  brass: ['#f5dca0', '#a8763a', '#2c1c1e', '#ff7d6b'],
} as const;

export type Light = (typeof LIGHTS)[keyof typeof LIGHTS];

export function glow([centre, middle, edge]: Light): string {
  return `<radialGradient id="glow" cx=".5" cy=".72" r=".8"><stop stop-color="${centre}"/><stop offset=".5" stop-color="${middle}"/><stop offset="1" stop-color="${edge}"/></radialGradient><rect width="1200" height="800" fill="url(#glow)"/>`;
}

const SPOT = '<circle cx="600" cy="410" r="345" fill="#fff6dc" opacity=".3"/>';
const BEAM_FADE =
  '<linearGradient id="beam" x2="0" y2="1"><stop stop-color="#fff" stop-opacity=".5"/><stop offset="1" stop-color="#fff" stop-opacity="0"/></linearGradient>';

export const BACKDROPS = {
  beams: () =>
    BEAM_FADE +
    [430, 130, 600, 1070, 770]
      .map(
        (foot, i) => `<path d="M${70 + i * 258} 0h28L${foot + 150} 800h-300z" fill="url(#beam)"/>`,
      )
      .join(''),
  levels: ([centre, , , pop]) =>
    repeat(17, (x) =>
      repeat(
        6 + ((x * x * 5 + x * 3) % 11),
        (y) =>
          `<rect x="${12 + x * 70}" y="${760 - y * 42}" width="56" height="30" rx="6" fill="${y > 10 ? pop : centre}" opacity=".5"/>`,
      ),
    ),
  rings: ([, , , pop]) =>
    repeat(
      6,
      (i) =>
        `<circle cx="600" cy="400" r="${270 + i * 80}" fill="none" stroke="${i % 2 ? '#fff' : pop}" stroke-width="${20 - i * 3}" opacity="${0.7 - i * 0.1}"/>`,
    ),
  rays: () =>
    repeat(
      14,
      (i) =>
        `<path d="M600 480 500-420h200z" transform="rotate(${(i * 360) / 14} 600 480)" fill="#fff" opacity=".14"/>`,
    ),
  curtain: ([, , edge]) =>
    `<linearGradient id="fold"><stop stop-color="${edge}" stop-opacity=".65"/><stop offset=".6" stop-color="${edge}" stop-opacity="0"/><stop offset="1" stop-color="${edge}" stop-opacity=".4"/></linearGradient>` +
    repeat(15, (i) => `<rect x="${i * 80}" width="80" height="800" fill="url(#fold)"/>`) +
    SPOT,
  bricks: ([, , edge]) =>
    repeat(13, (y) =>
      repeat(
        9,
        (x) =>
          `<rect x="${x * 150 - (y % 2) * 75}" y="${y * 64}" width="142" height="56" rx="5" fill="${edge}" opacity="${0.2 + ((x * 7 + y * 3) % 4) * 0.07}"/>`,
      ),
    ) + SPOT,
  bulbs: () =>
    repeat(2, (row) => {
      const top = 60 + row * 150;
      const bulb = (i: number): string => {
        const share = (i + 0.5) / 12;
        const at = `cx="${share * 1200}" cy="${top + 14 + 440 * share * (1 - share)}"`;
        return `<circle ${at} r="34" fill="#ffe9a8" opacity=".22"/><circle ${at} r="14" fill="#fff3c9"/>`;
      };
      return `<path d="M0 ${top}q600 220 1200 0" fill="none" stroke="#14101c" stroke-width="4"/>${repeat(12, bulb)}`;
    }),
  confetti: ([centre, , , pop]) =>
    SPOT +
    repeat(
      80,
      (i) =>
        `<rect width="26" height="12" rx="3" transform="translate(${(i * i * 37 + i * 211) % 1200} ${(i * 97) % 780}) rotate(${i * 47})" fill="${[pop, '#fff', centre][i % 3]}" opacity=".85"/>`,
    ),
} satisfies Record<string, (light: Light) => string>;

export type Backdrop = keyof typeof BACKDROPS;

export const CROWD = `<g fill="#14101c">${repeat(15, (i) => {
  const [x, y] = [i * 86, 735 + ((i * 13) % 34)];
  const arm = `<path d="M${x + 38} 800l22-125" stroke="#14101c" stroke-width="20"/><circle cx="${x + 61}" cy="668" r="17"/>`;
  return `<circle cx="${x}" cy="${y}" r="31"/><ellipse cx="${x}" cy="${y + 72}" rx="60" ry="48"/>${i % 4 === 1 ? arm : ''}`;
})}</g>`;
