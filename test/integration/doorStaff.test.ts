import { after, DAY, DOOR_LIMITS } from '@footlight/domain';
import { expect, test } from 'vitest';
import { addGuest, inviteToDoor, putOnDoor, scanAtDoor } from '../../dev/world/door';
import { addEvent } from '../../dev/world/events';
import { addPerson } from '../../dev/world/people';
import { departure } from '../../server/src/features/door/departure';
import { addSoldNight, headCount, totalsOf } from '../support/sales';
import { newWorld } from '../support/world';

const refusal = (reason) => ({ reason });

async function staffedNight(plan) {
  const night = await addSoldNight(newWorld(), plan);
  const { id: staffId } = await addPerson(night.world, { displayName: 'Theo Brandt' });
  await putOnDoor(night.world, night.event, staffId);
  const search = (name) =>
    night.world.call(staffId, 'door', 'search', { eventId: night.event.id, name });
  return { ...night, staffId, search };
}

test('door staff scan at their own event until they are removed', async () => {
  const { world, event, ticket, staffId, search } = await staffedNight();
  const sibling = await addEvent(world, { promoterId: event.promoterId });
  expect(await world.call(staffId, 'door', 'shifts', {})).toMatchObject([{ id: event.id }]);
  expect(await world.at(after(event.endAt, DAY)).call(staffId, 'door', 'shifts', {})).toEqual([]);
  await expect(scanAtDoor(world, sibling, ticket.code, { by: staffId })).rejects.toMatchObject(
    refusal('notAllowed'),
  );
  expect((await scanAtDoor(world, event, ticket.code, { by: staffId })).outcome).toBe('admitted');

  await world.call(event.promoterId, 'door', 'removeStaff', { eventId: event.id, userId: staffId });
  await expect(scanAtDoor(world, event, ticket.code, { by: staffId })).rejects.toMatchObject(
    refusal('notAllowed'),
  );
  await expect(search('maya')).rejects.toMatchObject(refusal('notAllowed'));
});

test('a search shows names and tiers only, and an empty one shows nobody', async () => {
  const { ticket, search } = await staffedNight();
  expect(await search(' OKA ma')).toEqual([
    {
      id: ticket.id,
      holderName: 'Maya Okafor',
      tierName: 'General',
      position: 1,
      orderQty: 1,
      isGuest: false,
      state: 'valid',
      checkedInAt: null,
    },
  ]);
  for (const name of ['', '   ', '*', 'maya smith']) expect(await search(name)).toEqual([]);
});

test('door staff reach neither money nor the promoter’s tools', async () => {
  const { world, event, order, ticket, tier, staffId } = await staffedNight();
  const eventId = event.id;
  const calls = [
    ['sales', 'exportOrders', { eventId, language: 'en' }],
    ['sales', 'orderTickets', { orderId: order.id }],
    ['sales', 'refund', { orderId: order.id, ticketIds: [ticket.id] }],
    ['door', 'invite', { eventId, label: 'A friend' }],
    ['door', 'withdrawInvite', await inviteToDoor(world, event)],
    ['door', 'removeStaff', { eventId, userId: staffId }],
    ['door', 'addGuest', { eventId, tierId: tier.id, name: 'A friend', qty: 1, key: 'guest-key' }],
  ];
  for (const call of calls)
    await expect(world.call(staffId, ...call)).rejects.toMatchObject(refusal('notAllowed'));
});

test('an invitation admits one person to one event, unless it is withdrawn', async () => {
  const world = newWorld();
  const [event, other, first, second] = await Promise.all([
    addEvent(world),
    addEvent(world),
    addPerson(world),
    addPerson(world),
  ]);
  const join = (person, link) => world.call(person.id, 'door', 'join', link);
  const link = await inviteToDoor(world, event);
  expect(await world.call(first.id, 'door', 'previewInvite', link)).toMatchObject({
    title: 'Afterglow',
  });
  await expect(join(first, { ...link, eventId: other.id })).rejects.toMatchObject(
    refusal('inviteGone'),
  );
  await join(first, link);
  await join(first, link);
  await expect(join(second, link)).rejects.toMatchObject(refusal('inviteGone'));

  const withdrawn = await inviteToDoor(world, event);
  await world.call(event.promoterId, 'door', 'withdrawInvite', withdrawn);
  await expect(join(second, withdrawn)).rejects.toMatchObject(refusal('inviteGone'));
});

test('a draft has no door, and an event’s staff is limited', async () => {
  const world = newWorld();
  await expect(
    inviteToDoor(world, await addEvent(world, { status: 'draft' })),
  ).rejects.toMatchObject(refusal('notOpen'));
  const event = await addEvent(world);
  for (let sent = 0; sent < DOOR_LIMITS.staff; sent++) await inviteToDoor(world, event);
  await expect(inviteToDoor(world, event)).rejects.toMatchObject(refusal('tooManyStaff'));
});

test('guests take seats within capacity, bring no revenue and get in by name', async () => {
  const { world, event, tier, staffId, search } = await staffedNight({
    tiers: [{ name: 'General', priceCents: 2500, quantity: 4 }],
  });
  const guest = { name: 'Rio Park', qty: 2, key: 'guest-key' };
  expect(await addGuest(world, event, tier, guest)).toEqual(
    await addGuest(world, event, tier, guest),
  );
  await expect(addGuest(world, event, tier, { qty: 2 })).rejects.toMatchObject(
    refusal('fewerLeft'),
  );
  expect(await totalsOf(world, event)).toMatchObject({ sold: 1, guests: 2, netCents: 2500 });

  const [{ id: ticketId }] = await search('rio');
  const admitted = await world.call(staffId, 'door', 'admit', {
    eventId: event.id,
    ticketId,
    key: 'by-name-key',
  });
  expect(admitted).toMatchObject({ outcome: 'admitted', ticket: { isGuest: true } });
  expect(await headCount(world, event)).toMatchObject({ admitted: 1, expected: 3 });
});

test('a deleted account leaves the door', async () => {
  const { world, staffId } = await staffedNight();
  await departure.erase(world, staffId);
  expect((await world.collection('doorShifts').limit(1).get()).empty).toBe(true);
});
