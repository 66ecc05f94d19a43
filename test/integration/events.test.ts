import { after, DAY, HOUR } from '@footlight/domain';
import { describe, expect, test } from 'vitest';
import { inviteToDoor, putOnDoor } from '../../dev/world/door';
import { addPerson, addVerified } from '../../dev/world/people';
import { buyTickets, holdTickets } from '../../dev/world/tickets';
import { addFile } from '../../dev/world/verifications';
import { list } from '../../server/src/core/read';
import { departure } from '../../server/src/features/events/departure';
import { endEvents } from '../../server/src/features/events/endEvents';
import { setSalesStopped } from '../../server/src/features/events/setSalesStopped';
import { takeDownEvent } from '../../server/src/features/events/takeDownEvent';
import { noticeKindsOf, promote } from '../support/events';
import { refused } from '../support/tickets';
import { newWorld } from '../support/world';

async function setUp(plan) {
  const world = newWorld();
  const [promotion, buyer] = await Promise.all([promote(world, plan), addPerson(world)]);
  return { world, buyer, ...promotion };
}

describe('drafts', () => {
  test('a repeated first save makes one draft, which needs a venue and a tier to be published', async () => {
    const { edit, act, stored } = await setUp();
    const first = { eventId: undefined, requestKey: 'the-same-key' };
    const { eventId } = await edit({ title: 'Sundown', venueName: '' }, first);
    await refused(act('publish', { eventId }), 'needsVenue');
    expect(await edit({ title: ' <b>Sundown</b> ' }, first)).toEqual({ eventId });
    await refused(act('publish', { eventId }), 'needsTier');
    await act('saveTier', {
      eventId,
      details: { name: 'General', priceCents: 1800, quantity: 50 },
    });
    await act('publish', { eventId });
    expect(await stored(eventId)).toMatchObject({
      title: '<b>Sundown</b>',
      status: 'published',
      timeZone: 'America/New_York',
      fromPriceCents: 1800,
    });
  });

  test('an unverified promoter can save but not publish', async () => {
    const { world, event, act, edit, stored } = await setUp({ status: 'draft' });
    for (const verification of ['none', 'pending', 'rejected']) {
      await world.collection('users').doc(event.promoterId).update({ verification });
      await edit({ title: verification });
      await refused(act('publish'), 'notVerified');
      expect(await stored()).toMatchObject({ status: 'draft', title: verification });
    }
  });

  test('bad details are refused and leave the draft as it was', async () => {
    const { world, event, edit, stored } = await setUp({ status: 'draft' });
    const before = await stored();
    await refused(edit({ endAt: after(event.startAt, -HOUR) }), 'endBeforeStart');
    await refused(
      edit({ startAt: after(world.now(), -HOUR), endAt: after(world.now(), HOUR) }),
      'startInPast',
    );
    await refused(edit({ title: '  ' }), 'malformed');
    await refused(edit({ cityId: '0' }), 'unknownCity');
    await refused(edit({ lat: 10 }), 'pinTooFar');
    await refused(edit({ posterKey: 'public/someone-else/poster.jpg' }), 'notAllowed');
    await refused(edit({ posterKey: `public/${event.promoterId}/poster.jpg` }), 'fileMissing');
    await refused(edit({}, { eventId: 'missing' }), 'notFound');
    expect(await stored()).toEqual(before);
  });

  test('a duplicate is one new draft a week later, with nothing sold', async () => {
    const { world, buyer, event, tier, act, stored, storedTiers } = await setUp();
    await buyTickets(world, buyer.id, tier, 2);
    const { eventId } = await act('duplicate', { requestKey: 'the-same-key' });
    expect(await act('duplicate', { requestKey: 'the-same-key' })).toEqual({ eventId });
    expect(await stored(eventId)).toMatchObject({
      status: 'draft',
      title: event.title,
      startAt: after(event.startAt, 7 * DAY),
    });
    expect(await storedTiers(eventId)).toMatchObject([
      { quantity: 100, sold: 0, salesEndAt: after(event.endAt, 7 * DAY) },
    ]);
  });
});

test('another promoter can do nothing to an event', async () => {
  const { world, event, tier, act } = await setUp();
  const rival = await addVerified(world, 'promoter');
  const input = {
    tierId: tier.id,
    actId: 'nova',
    details: { ...event, ...tier, cityId: event.city.id },
  };
  const actions =
    'save saveTier removeTier publish duplicate previewCancellation cancel remove invite withdrawInvitation';
  for (const action of actions.split(' '))
    await refused(act(action, input, rival.id), 'notAllowed');
});

describe('tiers', () => {
  test('the quantity stays at or above the paid and held seats', async () => {
    const { world, buyer, tier, editTier, storedTiers } = await setUp();
    await buyTickets(world, buyer.id, tier, 4);
    await holdTickets(world, buyer.id, tier, 2);
    await expect(editTier({ quantity: 5 })).rejects.toMatchObject({
      reason: 'belowSold',
      details: { sold: 6 },
    });
    await editTier({ quantity: 6 });
    expect(await storedTiers()).toMatchObject([{ quantity: 6, sold: 6 }]);
  });

  test('bad tiers are refused', async () => {
    const { world, event, tier, act, editTier, storedTiers } = await setUp();
    for (const change of [{ priceCents: -1 }, { priceCents: 0.5 }, { quantity: 0 }, { name: '' }])
      await refused(editTier(change), 'malformed');
    await refused(editTier({ priceCents: 100_000_001 }), 'priceTooHigh');
    await refused(editTier({ salesEndAt: after(event.endAt, 1) }), 'salesEndAfterEvent');
    await refused(act('saveTier', { details: { ...tier, name: 'general' } }), 'tierNameTaken');
    const other = await promote(world);
    await refused(act('saveTier', { tierId: other.tier.id, details: tier }), 'notFound');
    expect(await storedTiers()).toEqual([tier]);
  });

  test('an event has eight tiers at most', async () => {
    const tiers = [...'ABCDEFGH'].map((name) => ({ name, priceCents: 100, quantity: 1 }));
    const { act } = await setUp({ tiers });
    await refused(act('saveTier', { details: { ...tiers[0], name: 'I' } }), 'tooManyTiers');
  });

  test('a tier can go unless it has orders or is the last one on sale', async () => {
    const { world, buyer, tier, act, stored } = await setUp();
    const { tierId } = await act('saveTier', {
      details: { ...tier, name: 'Early', priceCents: 900 },
    });
    expect((await stored()).fromPriceCents).toBe(900);
    await act('removeTier', { tierId });
    expect((await stored()).fromPriceCents).toBe(2500);
    await refused(act('removeTier', { tierId: tier.id }), 'needsTier');
    await holdTickets(world, buyer.id, tier);
    await refused(act('removeTier', { tierId: tier.id }), 'tierHasOrders');
  });
});

describe('a published event', () => {
  test.each([
    ['date', ({ startAt, endAt }) => ({ startAt: after(startAt, DAY), endAt: after(endAt, DAY) })],
    ['venue', () => ({ venueName: 'Pecan Yard' })],
  ])('with a new %s tells holders, who can take a refund until the start', async (_what, move) => {
    const { world, buyer, event, tier, edit, stored, storedTiers } = await setUp();
    const { tickets } = await buyTickets(world, buyer.id, tier, 2);
    const handBack = ({ id }) =>
      world.call(buyer.id, 'tickets', 'returnTickets', { ticketIds: [id] });
    world.advance(HOUR);
    await edit({ title: 'Afterglow II' });
    expect(await noticeKindsOf(world, buyer.id)).not.toContain('ticketEventChanged');
    await refused(handBack(tickets[0]), 'notReturnable');

    await edit(move(event));
    const moved = await stored();
    expect(await noticeKindsOf(world, buyer.id)).toContain('ticketEventChanged');
    await handBack(tickets[0]);
    expect(await storedTiers()).toMatchObject([{ sold: 1, salesEndAt: moved.endAt }]);
    world.setNow(moved.startAt);
    await refused(handBack(tickets[1]), 'notReturnable');
  });

  test('with a new poster updates the copy on every order and ticket', async () => {
    const { world, buyer, event, tier, edit } = await setUp();
    await buyTickets(world, buyer.id, tier);
    await holdTickets(world, buyer.id, tier);
    const posterKey = await addFile(world, event.promoterId, 'public');
    await edit({ posterKey });
    const expected = { event: { posterKey } };
    expect(await list(world.collection('orders').limit(5))).toMatchObject([expected, expected]);
    expect(await list(world.collection('tickets').limit(5))).toMatchObject([expected]);
  });

  test('with orders is cancelled, not deleted, and refunds the total that was shown', async () => {
    const { world, buyer, tier, act, edit, editTier } = await setUp();
    await buyTickets(world, buyer.id, tier, 4);
    await holdTickets(world, buyer.id, tier, 3);
    await editTier({ priceCents: 4000 });
    await refused(act('remove'), 'hasOrders');
    expect(await act('previewCancellation')).toMatchObject({
      refundCents: 10000,
      tickets: 4,
      canDelete: false,
    });

    await act('cancel');
    await act('cancel');
    await world.sweep();
    expect(await list(world.collection('refunds').limit(5))).toMatchObject([
      { amountCents: 10000, state: 'sent' },
    ]);
    expect(await noticeKindsOf(world, buyer.id)).toContain('ticketEventCancelled');
    await refused(holdTickets(world, buyer.id, { ...tier, priceCents: 4000 }), 'eventCancelled');
    await refused(edit({ title: 'Back on' }), 'closed');
    await refused(act('publish'), 'closed');
  });

  test('without orders is deleted with its tiers', async () => {
    const { act, stored, storedTiers } = await setUp();
    await act('remove');
    expect([await stored(), await storedTiers()]).toEqual([null, []]);
  });

  test("is deleted with its door shifts and invitations, and no other event's", async () => {
    const { world, buyer, event, act } = await setUp();
    const { event: otherEvent } = await promote(world, { promoterId: event.promoterId });
    for (const each of [event, otherEvent]) {
      await putOnDoor(world, each, buyer.id);
      await inviteToDoor(world, each);
    }
    await act('remove');
    for (const name of ['doorShifts', 'doorInvites'])
      expect(await list(world.collection(name).limit(5))).toMatchObject([
        { eventId: otherEvent.id },
      ]);
  });

  test('ends by itself, once, with its payout two days later', async () => {
    const { world, buyer, event, tier, act, stored } = await setUp();
    await buyTickets(world, buyer.id, tier, 2);
    await endEvents(world.at(after(event.endAt, -1)));
    expect((await stored()).status).toBe('published');

    world.setNow(event.endAt);
    await refused(act('cancel'), 'closed');
    await refused(holdTickets(world, buyer.id, tier), 'salesClosed');
    await Promise.all([world.sweep(), endEvents(world)]);
    expect(await takeDownEvent(world, event.id)).toBe('ended');
    expect(await list(world.collection('payouts').limit(5))).toMatchObject([
      { amountCents: 5000, scheduledAt: after(event.endAt, 2 * DAY) },
    ]);
  });

  test("sells nothing from a tier's deadline, or while its promoter's sales are stopped", async () => {
    const { world, buyer, event, tier, editTier } = await setUp();
    await setSalesStopped(world, event.promoterId, true);
    await refused(holdTickets(world, buyer.id, tier), 'salesPaused');
    await setSalesStopped(world, event.promoterId, false);
    expect(await holdTickets(world, buyer.id, tier)).toMatchObject({ state: 'pending' });
    await editTier({ salesEndAt: world.now() });
    await refused(holdTickets(world, buyer.id, tier), 'salesClosed');
  });
});

test("deleting a promoter's account waits for live orders, then leaves no name", async () => {
  const { world, buyer, event, tier, stored } = await setUp();
  const { promoterId } = event;
  const unsold = await promote(world, { promoterId, startAt: after(event.endAt, 9 * DAY) });
  expect(await departure.waitsFor(world, promoterId)).toEqual([]);
  await buyTickets(world, buyer.id, tier);
  expect(await departure.waitsFor(world, promoterId)).toEqual(['liveEvents']);

  await endEvents(world.at(event.endAt));
  expect(await departure.waitsFor(world, promoterId)).toEqual([]);
  await departure.erase(world, promoterId);
  await departure.erase(world, promoterId);
  expect(await stored()).toMatchObject({ promoterName: '', status: 'ended' });
  expect(await unsold.stored()).toBeNull();
});
