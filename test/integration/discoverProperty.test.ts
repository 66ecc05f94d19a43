import { ACT_CATEGORIES, ACT_SORTS, distanceKm, freeSpansOn, HOUR } from '@footlight/domain';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addAct } from '../../dev/world/acts';
import { addVerified } from '../../dev/world/people';
import { find, list } from '../../server/src/core/read';
import { indexProfile, indexSchedule } from '../../server/src/features/discover/triggers';
import { newWorld } from '../support/world';

const ACTS = 30;
const DAYS = ['2027-06-11', '2027-06-12', '2027-06-13'];
const TRIGGERS = { entertainerProfiles: indexProfile, schedules: indexSchedule };
const PLACES = {
  'in New York': { lat: 40.7, lng: -74 },
  'across the date line': { lat: -16.8, lng: 179.95 },
  'in the far north': { lat: 69.6, lng: 0 },
};

const oneOf = fc.constantFrom;
const sometimes = (arbitrary) =>
  fc.oneof(fc.constant(undefined), fc.constant(undefined), arbitrary);
const offset = fc.integer({ min: -15, max: 15 }).map((steps) => steps / 50);
const pointNear = ({ lat, lng }) =>
  fc
    .tuple(offset, offset)
    .map(([north, east]) => ({ lat: lat + north, lng: ((lng + east + 540) % 360) - 180 }));

const profileNear = (centre) => ({
  stageName: oneOf('Nova Reyes', 'Low Tide', 'Nova Tide', 'Reyes'),
  categories: fc.subarray([...ACT_CATEGORIES], { minLength: 1, maxLength: 3 }),
  position: pointNear(centre),
  startingRate: fc.record(
    { rateType: oneOf('hourly', 'flat'), rateCents: oneOf(5000, 10000, 20000) },
    { noNullPrototype: true },
  ),
  ratingAvg: oneOf(0, 3.5, 4, 14 / 3, 5),
  ratingCount: fc.nat(3),
});
const hours = fc.record({
  rules: fc.array(
    fc
      .tuple(oneOf(4, 5, 6, 0), oneOf(1380, 1440, 1680))
      .map(([weekday, endMin]) => ({ weekday, startMin: 1080, endMin })),
    { maxLength: 3 },
  ),
  blockedDates: fc.subarray(DAYS, { maxLength: 1 }),
  busy: fc.subarray(
    DAYS.map((day) => ({
      startAt: new Date(`${day}T18:00-04:00`),
      endAt: new Date(`${day}T23:00-04:00`),
    })),
  ),
});
const editNear = (centre) =>
  fc.tuple(
    fc.nat(ACTS - 1),
    fc.oneof(
      fc.tuple(oneOf('entertainerProfiles'), fc.record(profileNear(centre), { requiredKeys: [] })),
      fc.tuple(oneOf('entertainerProfiles'), fc.record({ listed: fc.boolean() })),
      fc.tuple(oneOf('schedules'), hours),
    ),
  );
const searchNear = (centre) =>
  fc.record({
    near: pointNear(centre),
    radiusKm: fc.integer({ min: 1, max: 100 }),
    sort: oneOf(...ACT_SORTS),
    text: sometimes(oneOf('nova', 'tide', 'rey', 'dj')),
    category: sometimes(oneOf(...ACT_CATEGORIES)),
    day: sometimes(oneOf(...DAYS)),
    minCents: sometimes(oneOf(5000, 10000)),
    maxCents: sometimes(oneOf(10000, 15000)),
    minRating: sometimes(oneOf(3, 4, 4.5)),
  });

/** Looks at every record, and shares no filtering or sorting with the search. */
function bruteForce({ profiles, schedules, services }, search, now) {
  const {
    near,
    radiusKm,
    sort,
    text,
    category,
    day,
    minCents = 0,
    maxCents = Infinity,
    minRating = 0,
  } = search;
  const far = (act) => distanceKm(near, act.position);
  const price = (act) => act.startingRate.rateCents;
  const stars = (act) => -act.ratingAvg;
  const order = {
    distance: [far, stars, price],
    rating: [stars, (act) => -act.ratingCount, far],
    price: [price, far, stars],
  }[sort];
  const isFree = ({ id }) => {
    const { minHours } = services.find(({ entertainerId }) => entertainerId === id);
    return freeSpansOn(
      schedules.find((each) => each.id === id),
      day,
      now,
    ).some(({ startAt, endAt }) => endAt - startAt >= minHours * HOUR);
  };
  return profiles
    .filter((act) => act.listed && far(act) <= radiusKm && act.ratingAvg >= minRating)
    .filter((act) => price(act) >= minCents && price(act) <= maxCents)
    .filter((act) => !category || act.categories.includes(category))
    .filter(
      (act) => !text || act.stageName.toLowerCase().includes(text) || act.categories.includes(text),
    )
    .filter((act) => !day || isFree(act))
    .sort((a, b) => order.map((key) => key(a) - key(b)).find(Boolean) ?? (a.id < b.id ? -1 : 1))
    .map(({ id }) => id);
}

async function everyPage(world, search, after) {
  const { acts, next } = await world.call('act0', 'discover', 'search', { ...search, after });
  return [...acts.map(({ id }) => id), ...(next ? await everyPage(world, search, next) : [])];
}

async function expectAgreement(world, searches) {
  const [profiles, schedules, services] = await Promise.all(
    ['entertainerProfiles', 'schedules', 'services'].map((name) => list(world.collection(name))),
  );
  expect(await Promise.all(searches.map((search) => everyPage(world, search)))).toEqual(
    searches.map((search) => bruteForce({ profiles, schedules, services }, search, world.now())),
  );
}

/** Makes a change, then delivers the trigger that it would fire. */
async function withTrigger(world, collection, id, change) {
  const ref = world.collection(collection).doc(id);
  const before = await find(ref);
  await change(ref);
  await TRIGGERS[collection].run(world, { id, before, after: await find(ref) });
}

test.each(Object.entries(PLACES))(
  'search equals a brute-force filter %s, also after edits, pausing and revoking',
  async (_name, centre) => {
    const everyone = { near: centre, radiusKm: 100, sort: 'rating' };
    const property = fc.asyncProperty(
      fc.array(fc.tuple(fc.record(profileNear(centre)), hours, oneOf(null, 2)), {
        minLength: ACTS,
        maxLength: ACTS,
      }),
      fc.array(editNear(centre), { minLength: 20, maxLength: 20 }),
      fc.array(searchNear(centre), { minLength: 25, maxLength: 25 }),
      async (acts, edits, searches) => {
        const world = newWorld();
        for (const [number, [profile, { rules }, minHours]] of acts.entries()) {
          const id = `act${number}`;
          await withTrigger(world, 'entertainerProfiles', id, () =>
            addAct(world, {
              ...profile,
              id,
              rules,
              service: { ...profile.startingRate, minHours },
            }),
          );
        }
        expect(await everyPage(world, everyone)).toHaveLength(ACTS);
        await expectAgreement(world, [everyone, ...searches]);

        const admin = await addVerified(world, 'admin');
        await withTrigger(world, 'entertainerProfiles', 'act1', () =>
          world.call('act1', 'acts', 'pause', {}),
        );
        await withTrigger(world, 'entertainerProfiles', 'act2', () =>
          world.call(admin.id, 'verification', 'revoke', {
            userId: 'act2',
            reason: 'The ID was reported stolen.',
          }),
        );
        expect(await list(world.collection('searchPlacements'))).toHaveLength(ACTS - 2);
        for (const [number, [collection, fields]] of edits)
          await withTrigger(world, collection, `act${number}`, (ref) =>
            ref.set({ ...fields }, { merge: true }),
          );
        await expectAgreement(world, [everyone, ...searches]);
      },
    );
    await fc.assert(property, { numRuns: 1, unbiased: true, endOnFailure: true });
  },
);
