import type { Options } from '@dicebear/open-peeps';
import { pick } from './canvas';

type Part<Name extends keyof Options> =
  NonNullable<Options[Name]> extends (infer Item)[] ? Item : never;

export interface Look {
  head: Part<'head'>;
  /** 0 is the lightest of five. */
  skin: number;
  eyewear?: Part<'accessories'>;
  beard?: Part<'facialHair'>;
}

export type Face = Part<'face'>;

const SKINS = ['ffdbb4', 'edb98a', 'd08b5b', 'ae5d29', '8a5238'];
const HEADS = [
  'afro',
  'bun',
  'bun2',
  'short1',
  'short4',
  'long',
  'twists',
  'hatBeanie',
  'mediumBangs',
  'flatTop',
  'medium2',
  'pomp',
] as const;

export function lookFrom(seed: string): Look {
  return {
    head: pick(HEADS, seed),
    skin: pick([0, 1, 2, 3, 4], `${seed} skin`),
    eyewear: pick(
      [undefined, undefined, undefined, 'glasses', 'glasses3'] as const,
      `${seed} eyes`,
    ),
  };
}

interface Pose {
  face: Face;
  shirt: string;
  /** Where the middle of the figure's lower edge stands. */
  x?: number;
  y?: number;
  scale?: number;
  facesLeft?: boolean;
}

/** An Open Peeps bust (Pablo Stanley, CC0). */
export async function figure(
  look: Look,
  { face, shirt, x = 600, y = 800, scale = 1, facesLeft }: Pose,
): Promise<string> {
  const [{ createAvatar }, openPeeps] = await Promise.all([
    import('@dicebear/core'),
    import('@dicebear/open-peeps'),
  ]);
  const bust = createAvatar(openPeeps, {
    size: 704,
    head: [look.head],
    face: [face],
    skinColor: SKINS.slice(look.skin, look.skin + 1),
    clothingColor: [shirt.slice(1)],
    headContrastColor: [pick(['b58143', 'c93305', '724133', 'e8e1e1'], look.head)],
    accessories: look.eyewear ? [look.eyewear] : [],
    accessoriesProbability: 100,
    facialHair: look.beard ? [look.beard] : [],
    facialHairProbability: 100,
    maskProbability: 0,
  });
  return `<g transform="translate(${x} ${y}) scale(${facesLeft ? -scale : scale} ${scale}) translate(-380 -704)">${bust.toString()}</g>`;
}
