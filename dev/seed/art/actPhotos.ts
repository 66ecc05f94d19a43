import type { ActCategory } from '@footlight/domain';
import { BACKDROPS, CROWD, glow, LIGHTS, type Backdrop, type Light } from './backdrops';
import { pick } from './canvas';
import { figure, lookFrom, type Face, type Look } from './figure';
import * as props from './props';

interface Staging {
  backdrops: Backdrop[];
  faces: Face[];
  props: ((colour: string) => string)[];
}

const STAGINGS: Record<ActCategory, Staging> = {
  dj: {
    backdrops: ['beams', 'levels', 'rings'],
    faces: ['smile', 'calm', 'cute'],
    props: [props.speakers, props.decks],
  },
  mc: {
    backdrops: ['confetti', 'rays', 'curtain'],
    faces: ['smile', 'explaining'],
    props: [props.microphone],
  },
  band: {
    backdrops: ['bulbs', 'beams', 'rays'],
    faces: ['calm', 'smile'],
    props: [props.guitar, props.drums],
  },
  singer: {
    backdrops: ['curtain', 'bulbs', 'rings'],
    faces: ['calm', 'explaining'],
    props: [props.notes, props.ribbonMicrophone],
  },
  dancer: {
    backdrops: ['rays', 'rings', 'beams'],
    faces: ['cute', 'smile'],
    props: [props.mirrorBall, props.sparkles],
  },
  comedian: {
    backdrops: ['bricks', 'bricks', 'curtain'],
    faces: ['smileLOL', 'smile', 'explaining'],
    props: [props.laughter, props.microphone],
  },
  other: {
    backdrops: ['curtain', 'rays', 'confetti'],
    faces: ['calm', 'smile'],
    props: [props.sparkles, props.topHat],
  },
};

async function performers(
  category: ActCategory,
  look: Look,
  face: Face,
  shirt: string,
): Promise<string> {
  if (category === 'dj') return figure(look, { face, shirt, y: 700, scale: 0.92 });
  if (category !== 'band') return figure(look, { face, shirt, scale: 1.06 });
  const players = await Promise.all([
    figure(lookFrom(`${look.head} guitar`), { face: 'calm', shirt: '#f4f5fa', x: 235, scale: 0.8 }),
    figure(lookFrom(`${look.head} drums`), {
      face: 'smile',
      shirt: '#f4f5fa',
      x: 965,
      y: 770,
      scale: 0.78,
      facesLeft: true,
    }),
    figure(look, { face, shirt, scale: 0.95 }),
  ]);
  return players.join('');
}

/** One act on stage, as SVG shapes. Each `take` changes the set and the lights. */
export async function actScene(
  category: ActCategory,
  look: Look,
  take: number,
  hasCrowd: boolean,
): Promise<string> {
  const staging = STAGINGS[category];
  const lights = Object.values(LIGHTS);
  const light = lights[take % lights.length] as Light;
  const backdrop = staging.backdrops[take % staging.backdrops.length] as Backdrop;
  return [
    glow(light),
    BACKDROPS[backdrop](light),
    await performers(category, look, pick(staging.faces, `take ${take}`), light[3]),
    ...staging.props.map((prop) => prop(light[3])),
    hasCrowd ? CROWD : '',
  ].join('');
}
