import { after, DAY, EVENT_LIMITS, HOUR } from '@footlight/domain';
import { expect, test } from 'vitest';
import { addAct } from '../../dev/world/acts';
import { addBooking, loadBooking } from '../../dev/world/bookings';
import { pay } from '../../dev/world/payments';
import { departure } from '../../server/src/features/events/departure';
import { followAct, followBooking, refreshLineup } from '../../server/src/features/events/lineup';
import { requireBookingCapacity } from '../../server/src/features/events/requireBookingCapacity';
import { noticeKindsOf, promote } from '../support/events';
import { newWorld } from '../support/world';

async function setUp() {
  const world = newWorld();
  const [promotion, nova] = await Promise.all([promote(world), addAct(world)]);
  const { event, act, stored, edit } = promotion;
  const { id: eventId, promoterId: customerId, startAt, endAt } = event;
  return {
    ...promotion,
    world,
    nova,
    lineup: async () =>
      (await stored()).lineup.map(({ stageName, joinedBy }) => [stageName, joinedBy]),
    invite: () => act('invite', { actId: nova.id }),
    answer: (accepts) => act('answerInvitation', { accepts }, nova.id),
    postpone: () => edit({ startAt: after(startAt, DAY), endAt: after(endAt, DAY) }),
    book: (state) =>
      addBooking(world, {
        customerId,
        act: nova,
        eventId,
        state,
        startAt,
        endAt: after(startAt, 2 * HOUR),
      }),
  };
}

test('an invited act shows only while it has accepted', async () => {
  const { world, event, nova, act, invite, answer, lineup, stored } = await setUp();
  await expect(answer(true)).rejects.toMatchObject({ reason: 'notFound' });
  await invite();
  await invite();
  expect(await noticeKindsOf(world, nova.id)).toEqual(['lineupInvited']);
  expect(await lineup()).toEqual([]);

  await answer(true);
  expect(await lineup()).toEqual([['Nova Reyes', 'invitation']]);
  expect((await stored()).lineupIds).toEqual([nova.id]);
  await answer(false);
  expect(await lineup()).toEqual([]);
  expect(await noticeKindsOf(world, event.promoterId)).toEqual([
    'lineupAccepted',
    'lineupDeclined',
  ]);

  await answer(true);
  await act('withdrawInvitation', { actId: nova.id });
  expect(await lineup()).toEqual([]);
  expect(await noticeKindsOf(world, nova.id)).toContain('lineupWithdrawn');
});

test('a new date asks an invited act again, and cancelling tells it', async () => {
  const { world, nova, act, invite, answer, lineup, postpone } = await setUp();
  await invite();
  await answer(true);
  await postpone();
  expect(await lineup()).toEqual([]);
  await answer(true);
  await act('cancel');
  expect(await noticeKindsOf(world, nova.id)).toEqual([
    'lineupCalledOff',
    'lineupInvited',
    'lineupMoved',
  ]);
});

test('no invitation reaches an unlisted or blocking act, or comes from an unverified promoter', async () => {
  const { world, event, nova, act, invite } = await setUp();
  const hidden = await addAct(world, { listed: false });
  await expect(act('invite', { actId: hidden.id })).rejects.toMatchObject({
    reason: 'actUnavailable',
  });
  await world
    .collection('users')
    .doc(nova.id)
    .update({ blockedUserIds: [event.promoterId] });
  await expect(invite()).rejects.toMatchObject({ reason: 'actUnavailable' });
  await world.collection('users').doc(event.promoterId).update({ verification: 'none' });
  await expect(invite()).rejects.toMatchObject({ reason: 'notVerified' });
});

test('a booked act shows once paid and goes when cancelled, whatever order the triggers come in', async () => {
  const { world, event, act, book, lineup } = await setUp();
  const accepted = await book('accepted');
  await refreshLineup(world, event.id);
  expect(await lineup()).toEqual([]);
  await expect(act('remove')).rejects.toMatchObject({ reason: 'hasBookings' });

  await pay(world, event.promoterId, { kind: 'booking', id: accepted.id });
  const paid = await loadBooking(world, accepted.id);
  const payment = { id: paid.id, before: accepted, after: paid };
  await followBooking(world, payment);
  await followBooking(world, payment);
  expect(await lineup()).toEqual([['Nova Reyes', 'booking']]);

  await world.collection('bookings').doc(paid.id).update({ state: 'cancelled' });
  await followBooking(world, {
    id: paid.id,
    before: paid,
    after: await loadBooking(world, paid.id),
  });
  expect(await lineup()).toEqual([]);
  await followBooking(world, payment);
  expect(await lineup()).toEqual([]);
});

test('an act booked for the old date is off the lineup of the new one', async () => {
  const { world, event, book, lineup, postpone } = await setUp();
  await book('paid');
  await refreshLineup(world, event.id);
  expect(await lineup()).toHaveLength(1);
  await postpone();
  expect(await lineup()).toEqual([]);
});

test("deleting an act's account takes its name off lineups and invitations", async () => {
  const { world, nova, invite, answer, stored } = await setUp();
  await invite();
  await answer(true);
  await departure.erase(world, nova.id);
  expect(await stored()).toMatchObject({ lineup: [], lineupIds: [] });
  expect((await world.collection('lineupInvitations').limit(1).get()).size).toBe(0);
});

test("a coming lineup takes an act's new stage name", async () => {
  const { world, nova, invite, answer, lineup } = await setUp();
  await invite();
  await answer(true);
  await world.collection('entertainerProfiles').doc(nova.id).update({ stageName: 'Supernova' });
  await followAct(world, { id: nova.id, before: nova, after: { ...nova, stageName: 'Supernova' } });
  expect(await lineup()).toEqual([['Supernova', 'invitation']]);
});

test('an event at its booking limit refuses another', async () => {
  const { world, event, book } = await setUp();
  const booking = await book('requested');
  await requireBookingCapacity(world, event);
  const batch = world.db.batch();
  for (let count = 1; count < EVENT_LIMITS.bookings; count++)
    batch.set(world.collection('bookings').doc(), booking);
  await batch.commit();
  await expect(requireBookingCapacity(world, event)).rejects.toMatchObject({
    reason: 'tooManyBookings',
  });
});
