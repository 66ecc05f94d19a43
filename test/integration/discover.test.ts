import { describe, expect, test } from 'vitest';
import { addAct } from '../../dev/world/acts';
import { addBooking } from '../../dev/world/bookings';
import { NEW_YORK } from '../../dev/world/cities';
import { addPerson } from '../../dev/world/people';
import { indexAct } from '../../server/src/features/discover/indexAct';
import { newWorld } from '../support/world';

const near = { lat: NEW_YORK.lat, lng: NEW_YORK.lng };
const kmNorth = (km) => ({ ...near, lat: near.lat + km / 111.2 });
const SATURDAY = '2027-06-12';
const EVENING = {
  startAt: new Date('2027-06-12T18:00-04:00'),
  endAt: new Date('2027-06-12T21:30-04:00'),
};
const idsOf = (acts) => acts.map(({ id }) => id);

async function market(plans, person = {}) {
  const world = newWorld();
  const member = await addPerson(world, person);
  const acts = {};
  await Promise.all(
    Object.entries(plans).map(async ([id, plan]) => {
      acts[id] = await addAct(world, { id, stageName: id, ...plan });
      await indexAct(world, id);
    }),
  );
  const ask = (action, input = {}) => world.call(member.id, 'discover', action, { near, ...input });
  const found = async (filters) => idsOf((await ask('search', filters)).acts);
  return { world, member, acts, ask, found };
}

describe('search', () => {
  test('a card has the rate and the distance', async () => {
    const { ask } = await market({
      nova: { position: kmNorth(3) },
      trio: { categories: ['band'] },
    });
    expect(await ask('search', { text: 'DJs' })).toMatchObject({
      acts: [{ id: 'nova', startingRate: { rateCents: 10000 }, distanceKm: expect.closeTo(3, 1) }],
      next: null,
    });
  });

  test('an unlisted act is never shown, even while the index still holds it', async () => {
    const { world, ask, found } = await market({
      nova: {},
      revoked: {},
      unverified: { listed: false },
    });
    await world.collection('entertainerProfiles').doc('revoked').update({ listed: false });
    expect(await found()).toEqual(['nova']);
    expect(idsOf((await ask('browse'))[0].acts)).toEqual(['nova']);
  });

  test('acts that the person has blocked are left out', async () => {
    const { found } = await market({ nova: {}, pest: {} }, { blockedUserIds: ['pest'] });
    expect(await found()).toEqual(['nova']);
  });

  test('an accepted booking takes the day when too little of it is left', async () => {
    const rules = [{ weekday: 6, startMin: 1080, endMin: 1380 }];
    const { world, member, acts, found } = await market({
      long: { rules, service: { minHours: 2 } },
      short: { rules, service: { minHours: 1 } },
    });
    expect(await found({ day: SATURDAY })).toEqual(['long', 'short']);
    for (const act of Object.values(acts))
      await addBooking(world, { ...EVENING, act, customerId: member.id, state: 'accepted' });
    expect(await found({ day: SATURDAY })).toEqual(['short']);
  });

  test('nobody is free inside the 24 hours of notice', async () => {
    const { found } = await market({ nova: {} });
    expect(await found({ day: '2027-05-01' })).toEqual([]);
    expect(await found({ day: '2027-05-02' })).toEqual(['nova']);
  });

  test('an empty result names exactly the filters that are in the way', async () => {
    const rules = [{ weekday: 3, startMin: 600, endMin: 900 }];
    const { ask } = await market({ nova: { rules, position: kmNorth(10) } });
    const loosen = async (filters) => (await ask('search', { category: 'dj', ...filters })).loosen;
    expect(await loosen({ day: SATURDAY })).toEqual(['day']);
    expect(await loosen({ maxCents: 5000 })).toEqual(['price']);
    expect(await loosen({ minRating: 4 })).toEqual(['rating']);
    expect(await loosen({ radiusKm: 5 })).toEqual(['radius']);
    expect(await loosen({ category: 'band' })).toEqual(['category']);
    expect(await loosen({ text: 'zither' })).toEqual(['text']);
    expect(await loosen({ text: 'zither', minRating: 4 })).toEqual([]);
  });

  test('bad input and people who have not signed up are refused', async () => {
    const { world, ask } = await market({});
    await expect(ask('search', { minCents: 2, maxCents: 1 })).rejects.toMatchObject({
      reason: 'priceRangeReversed',
    });
    for (const input of [
      { radiusKm: 101 },
      { day: '2027-02-30' },
      { after: [1] },
      { text: 'x'.repeat(81) },
    ])
      await expect(ask('search', input)).rejects.toMatchObject({ reason: 'malformed' });
    await expect(world.call('nobody', 'discover', 'search', { near })).rejects.toMatchObject({
      reason: 'notAllowed',
    });
    expect((await ask('search', { near: { lat: 90, lng: 180 } })).acts).toEqual([]);
  });
});

test('carousels hold the best rated of each category that has anyone nearby', async () => {
  const { ask } = await market({
    good: { ratingAvg: 4.2 },
    best: { ratingAvg: 4.9, categories: ['dj', 'mc'] },
    far: { categories: ['band'], position: kmNorth(30) },
  });
  expect(await ask('browse')).toMatchObject([
    { category: 'dj', total: 2, acts: [{ id: 'best' }, { id: 'good' }] },
    { category: 'mc', total: 1, acts: [{ id: 'best' }] },
  ]);
});

test('similar acts share a category, are free that day and travel to the venue', async () => {
  const { world, member, acts, ask } = await market({
    booked: {},
    fits: { position: kmNorth(40) },
    band: { categories: ['band'] },
    homebody: { position: kmNorth(40), travelRadiusKm: 20 },
    weekdays: { rules: [{ weekday: 2, startMin: 0, endMin: 1440 }] },
  });
  const { id: bookingId } = await addBooking(world, {
    ...EVENING,
    act: acts.booked,
    customerId: member.id,
  });
  expect(idsOf(await ask('similar', { bookingId }))).toEqual(['fits']);
  await expect(world.call('fits', 'discover', 'similar', { bookingId })).rejects.toMatchObject({
    reason: 'notAllowed',
  });
});

test('saved acts come latest first, and a hidden one gives nothing away', async () => {
  const savedActIds = ['first', 'paused', 'gone', 7, 'second'];
  const { ask } = await market(
    { first: {}, second: {}, paused: { listed: false } },
    { savedActIds },
  );
  expect(await ask('saved')).toMatchObject({
    acts: [{ id: 'second' }, { id: 'first' }],
    unlistedIds: ['gone', 'paused'],
  });
});
