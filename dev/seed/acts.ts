import { after, blurPosition, DAY, type Point, type WeeklyWindow } from '@footlight/domain';
import { LOGINS } from '../logins';
import { addAct } from '../world/acts';
import type { World } from '../world/world';
import { drawAvatar, drawGallery } from './actMedia';
import { AUSTIN_ACTS } from './roster/austin';
import { BERLIN_ACTS } from './roster/berlin';
import { NEW_YORK_ACTS } from './roster/newYork';
import { OFFERS } from './roster/offers';
import type { SeededAct } from './roster/seededAct';

export { AUSTIN_ACTS, BERLIN_ACTS, NEW_YORK_ACTS, type SeededAct };

/**
 * Each works at least Thursday to Saturday, from 16:00 to 02:00. The first, the entertainer's
 * login, works every day from noon to 04:00.
 */
export const SEEDED_ACTS = [...AUSTIN_ACTS, ...NEW_YORK_ACTS, ...BERLIN_ACTS];

function weeklyHours(turn: number): WeeklyWindow[] {
  const otherDays = [[0, 1, 2, 3], [0, 3], [0], []][turn % 4] ?? [];
  return [...otherDays, 4, 5, 6].map((weekday) => ({
    weekday,
    startMin: (12 + (turn % 3) * 2) * 60,
    endMin: (turn % 4 < 2 ? 28 : 26) * 60,
  }));
}

/** Scattered within 15 km of the centre. */
function homeOf({ city }: SeededAct, turn: number): Point {
  const reach = 0.025 + ((turn * 5) % 11) * 0.009;
  return blurPosition({
    lat: city.lat + reach * Math.cos(turn * 2.4),
    lng: city.lng + reach * Math.sin(turn * 2.4),
  });
}

async function seedAct(world: World, act: SeededAct, turn: number): Promise<void> {
  const { id, stageName, categories, city, bio, rateCents } = act;
  const { hourly, flat } = OFFERS[categories[0]];
  const gallery = await drawGallery(world, act, turn);
  const thumbKey = gallery[0]?.thumbKey ?? null;
  const batch = world.db.batch();
  for (const item of gallery) batch.set(world.collection('media').doc(item.id), item);
  flat.forEach(([title, description, hours], index) => {
    const ref = world.collection('services').doc(`${id}_${index + 1}`);
    batch.set(ref, {
      id: ref.id,
      entertainerId: id,
      title,
      description,
      rateType: 'flat',
      rateCents: rateCents * hours,
      minHours: null,
      active: true,
    });
  });
  await batch.commit();
  // The profile comes last, since its trigger derives the cover and the rate from the records above.
  await addAct(world.at(after(world.now(), -(300 + turn * 9) * DAY)), {
    id,
    stageName,
    categories,
    city,
    bio,
    thumbKey,
    coverKey: gallery[0]?.key ?? null,
    position: homeOf(act, turn),
    travelRadiusKm: [80, 50, 120, 40][turn % 4] ?? 80,
    service: { ...hourly, rateCents },
    rules: weeklyHours(turn),
  });
  await world
    .collection('users')
    .doc(id)
    .update({ avatarKey: await drawAvatar(world, act, turn) });
}

export async function seedActs(world: World): Promise<void> {
  await Promise.all(SEEDED_ACTS.map((act, turn) => seedAct(world, act, turn)));
  await world
    .collection('users')
    .doc(LOGINS.member.id)
    .update({ savedActIds: ['june-calloway', 'velvet-armadillo', 'marigold'] });
}
