import {
  centsPerUnit,
  type City,
  type EntertainerProfile,
  type Service,
  type WeeklyWindow,
} from '@footlight/domain';
import { NEW_YORK } from './cities';
import { addVerified } from './people';
import type { World } from './world';

export interface ActPlan extends Partial<EntertainerProfile> {
  city?: City;
  service?: Partial<Service>;
  rules?: WeeklyWindow[];
}

const ALWAYS = [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({ weekday, startMin: 0, endMin: 1440 }));

/** A listed act: by default a DJ in New York who is always free, at 100.00 an hour. */
export async function addAct(
  world: World,
  { city = NEW_YORK, service: offer, rules = ALWAYS, ...details }: ActPlan = {},
): Promise<EntertainerProfile & { serviceId: string }> {
  const stageName = details.stageName ?? 'Nova Reyes';
  const { id } = await addVerified(world, 'entertainer', {
    displayName: stageName,
    city,
    ...(details.id && { id: details.id }),
  });
  const service: Service = {
    id: `${id}_0`,
    entertainerId: id,
    title: 'Club set',
    description: '',
    rateType: 'hourly',
    rateCents: 10000,
    minHours: null,
    active: true,
    ...offer,
  };
  const profile: EntertainerProfile = {
    id,
    stageName,
    categories: ['dj'],
    bio: 'House, disco and whatever keeps the floor full.',
    travelRadiusKm: 80,
    gapMinutes: 0,
    baseCity: city,
    position: { lat: city.lat, lng: city.lng },
    published: true,
    listed: true,
    verifiedAt: world.now(),
    coverKey: null,
    thumbKey: null,
    startingRate: { rateType: service.rateType, rateCents: service.rateCents },
    ratingAvg: 0,
    ratingCount: 0,
    starCounts: [0, 0, 0, 0, 0],
    gigsPlayed: 0,
    usualReplyMinutes: null,
    centsPerUnit: centsPerUnit(world.settings.currency),
    queuedName: details.published === false ? null : stageName,
    editedAt: world.now(),
    createdAt: world.now(),
    ...details,
  };
  const batch = world.db.batch();
  batch.set(world.collection('entertainerProfiles').doc(id), profile);
  batch.set(world.collection('services').doc(service.id), service);
  batch.set(world.collection('schedules').doc(id), {
    id,
    timeZone: city.timeZone,
    gapMinutes: profile.gapMinutes,
    rules,
    blockedDates: [],
    busy: [],
  });
  rules.forEach((rule, index) =>
    batch.set(world.collection('availabilityRules').doc(`${id}_${index}`), {
      ...rule,
      id: `${id}_${index}`,
      entertainerId: id,
    }),
  );
  await batch.commit();
  return { ...profile, serviceId: service.id };
}
