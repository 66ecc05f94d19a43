import { after, DAY, HOUR, MINUTE } from '@footlight/domain';
import { randomUUID } from 'node:crypto';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { drawPortrait } from '../../dev/seed/art/portrait';
import { addAct } from '../../dev/world/acts';
import { addBooking } from '../../dev/world/bookings';
import { addEvent } from '../../dev/world/events';
import { linkPayoutAccount } from '../../dev/world/payments';
import { addPerson, addVerified } from '../../dev/world/people';
import { buyTickets } from '../../dev/world/tickets';
import { find } from '../../server/src/core/read';
import { DEPARTURES } from '../../server/src/features/account/departures';
import { departure as bookings } from '../../server/src/features/bookings/departure';
import { indexAct } from '../../server/src/features/discover/indexAct';
import { tracesOf } from '../support/traces';
import { newWorld } from '../support/world';

let world;
beforeEach(() => void (world = newWorld()));
afterEach(() => vi.restoreAllMocks());

const leave = (uid) => world.call(uid, 'account', 'delete', {});
const waitsFor = (uid) => world.call(uid, 'account', 'obligations', {});
const userOf = (uid) => find(world.collection('users').doc(uid));

function book(customerId, act, plan = {}) {
  const startAt = after(world.now(), 3 * DAY);
  return addBooking(world, {
    customerId,
    act,
    startAt,
    endAt: after(startAt, 2 * HOUR),
    state: 'paid',
    ...plan,
  });
}

async function upload(key) {
  await world.standIns.media.put(key, (await drawPortrait('leaver')).toString('base64'));
  return key;
}

test("deletion includes every feature's part", () => {
  const parts = import.meta.glob('../../server/src/features/*/departure.ts', {
    eager: true,
    import: 'departure',
  });
  expect(Object.keys(parts).filter((file) => !DEPARTURES.includes(parts[file]))).toEqual([]);
});

test('deletion names what it waits for, until the last of it is settled', async () => {
  const [customer, act] = await Promise.all([addPerson(world), addAct(world)]);
  const { id: bookingId, endAt } = await book(customer.id, act);
  await expect(leave(customer.id)).rejects.toMatchObject({ reason: 'openBookings' });
  expect(await userOf(customer.id)).toEqual(customer);

  world.setNow(after(endAt, HOUR));
  await world.call(act.id, 'bookings', 'complete', { bookingId });
  expect(await waitsFor(act.id)).toEqual(['disputeWindow', 'unsentMoney']);

  world.advance(2 * DAY);
  await world.sweep();
  await expect(leave(act.id)).rejects.toMatchObject({ reason: 'unsentMoney' });

  await linkPayoutAccount(world, act.id);
  await leave(act.id);
  expect(await userOf(act.id)).toBeNull();
});

test('a live event with orders holds back its promoter and its guests', async () => {
  const [guest, event] = await Promise.all([addPerson(world), addEvent(world)]);
  await buyTickets(world, guest.id, event.tiers[0]);
  await expect(leave(event.promoterId)).rejects.toMatchObject({ reason: 'liveEvents' });
  await expect(leave(guest.id)).rejects.toMatchObject({ reason: 'upcomingTickets' });
});

test('a request that slips in after the first check gives the account back', async () => {
  const [customer, act] = await Promise.all([addPerson(world), addAct(world)]);
  const before = await userOf(act.id);
  vi.spyOn(bookings, 'waitsFor').mockImplementationOnce(() =>
    book(customer.id, act, { state: 'requested' }).then(() => []),
  );
  await expect(leave(act.id)).rejects.toMatchObject({ reason: 'openBookings' });
  expect(await userOf(act.id)).toEqual(before);
  expect(await find(world.collection('accountClosures').doc(act.id))).toBeNull();
});

test('the sweep finishes a deletion that was cut off, and the account can do nothing meanwhile', async () => {
  const { id } = await addPerson(world);
  vi.spyOn(world.standIns.media, 'deleteAllOf').mockRejectedValueOnce(new Error('Store is down'));
  await expect(leave(id)).rejects.toThrow('Store is down');
  await expect(world.call(id, 'account', 'addRole', { role: 'promoter' })).rejects.toMatchObject({
    reason: 'notAllowed',
  });

  world.advance(3 * MINUTE);
  await world.sweep();
  expect(await tracesOf(world, [id])).toEqual([]);
});

const LEAVER = {
  displayName: 'Quilla Zandvoort',
  email: 'qz.private@example.com',
  phone: '+12125550199',
};

/** Signs up in all three roles, is verified, and has a photo and a device. */
async function addLeaver(admin) {
  const act = await addAct(world, { stageName: 'Velvet Xylophone', bio: 'Raised in Ouagadougou.' });
  const { id } = act;
  await world.auth.updateUser(id, { email: LEAVER.email });
  await world
    .collection('users')
    .doc(id)
    .update({ ...LEAVER, verification: 'none' });
  await world.call(null, 'account', 'issueEmailCode', LEAVER);
  await world.call(id, 'account', 'addRole', { role: 'promoter' });
  await world.call(id, 'account', 'setAvatar', { key: await upload(`public/${id}/avatar.jpg`) });
  await world.call(id, 'notifications', 'registerDevice', {
    token: 'quillas-phone',
    timeZone: 'UTC',
  });
  const submission = await world.call(id, 'verification', 'submit', {
    requestKey: randomUUID(),
    legalName: 'Wilhelmina Zandvoort',
    dob: '1988-02-29',
    idImageKey: await upload(`identity/${id}/id.jpg`),
    selfieKey: await upload(`identity/${id}/selfie.jpg`),
  });
  await world.call(admin.id, 'verification', 'approve', submission);
  await Promise.all([linkPayoutAccount(world, id), indexAct(world, id)]);
  return act;
}

async function chat(uid, { id: bookingId }, body) {
  const { conversationId } = await world.call(uid, 'chat', 'open', { bookingId });
  const imageKey = await upload(`chat/${uid}/${conversationId}/photo.jpg`);
  await world.call(uid, 'chat', 'send', { conversationId, key: randomUUID(), body, imageKey });
}

async function passOn({ id: ticketId, holderId }, uid) {
  const { token } = await world.call(holderId, 'tickets', 'offerTicket', { ticketId });
  await world.call(uid, 'tickets', 'claimTicket', { ticketId, token });
}

/** Promotes one event, and plays at, buys for and swaps tickets to another. */
async function goOut(leaver, friend) {
  const own = await addEvent(world, { promoterId: leaver.id, promoterName: LEAVER.displayName });
  await buyTickets(world, friend.id, own.tiers[0]);
  const { id: eventId, promoterId, tiers } = await addEvent(world);
  await world.call(promoterId, 'events', 'invite', { eventId, actId: leaver.id });
  await world.call(leaver.id, 'events', 'answerInvitation', { eventId, accepts: true });
  await passOn((await buyTickets(world, leaver.id, tiers[0], 2)).tickets[0], friend.id);
  await passOn((await buyTickets(world, friend.id, tiers[0])).tickets[0], leaver.id);
  return own;
}

/** Works at one door, and is let in there. */
async function workTheDoor({ id: uid }) {
  const { id: eventId, promoterId, tiers } = await addEvent(world, { startAt: world.now() });
  const { token } = await world.call(promoterId, 'door', 'invite', { eventId, label: 'Quilla' });
  await world.call(uid, 'door', 'join', { eventId, token });
  const [{ code }] = (await buyTickets(world, uid, tiers[0])).tickets;
  await world.call(uid, 'door', 'scan', { eventId, code, key: randomUUID() });
}

async function meetSupport(leaver, admin, otherAct) {
  await world.call(leaver.id, 'support', 'ask', {
    key: randomUUID(),
    body: `Call ${LEAVER.phone}`,
  });
  await world.call(admin.id, 'support', 'lookUp', { text: LEAVER.email });
  for (const [reporter, subject] of [
    [leaver, otherAct],
    [otherAct, leaver],
  ]) {
    await world.call(reporter.id, 'support', 'report', {
      targetType: 'profile',
      targetId: subject.id,
      reason: 'other',
      note: 'Concerns Quilla',
    });
  }
}

test("afterwards no document, sign-in or file holds the person's details", async () => {
  const [admin, friend, otherAct] = await Promise.all([
    addVerified(world, 'admin'),
    addPerson(world),
    addAct(world),
  ]);
  const leaver = await addLeaver(admin);
  const hired = await book(leaver.id, otherAct, {
    street: '7 Nightjar Mews',
    note: 'Ask for Quilla',
  });
  const played = await book(friend.id, leaver);
  await chat(leaver.id, hired, 'Quilla here');
  await chat(friend.id, played, 'Hello Velvet Xylophone');
  const own = await goOut(leaver, friend);
  await world.call(leaver.id, 'events', 'invite', { eventId: own.id, actId: otherAct.id });
  await workTheDoor(leaver);
  await meetSupport(leaver, admin, otherAct);

  world.advance(20 * DAY);
  await world.sweep();
  await world.call(leaver.id, 'reviews', 'write', {
    bookingId: hired.id,
    rating: 4,
    text: 'A fine night',
  });
  await world.call(friend.id, 'reviews', 'write', {
    bookingId: played.id,
    rating: 5,
    text: 'Xylophone rules',
  });

  const details = [
    'Quilla',
    'Zandvoort',
    'Wilhelmina',
    'Xylophone',
    'Ouagadougou',
    'Nightjar',
    '1988-02-29',
    LEAVER.email,
    LEAVER.phone,
    `/${leaver.id}/`,
  ];
  const before = await tracesOf(world, details);
  expect(details.filter((detail) => !before.some((trace) => trace.endsWith(detail)))).toEqual([]);

  await leave(leaver.id);
  expect(await tracesOf(world, details)).toEqual([]);
  expect(await find(world.collection('reviews').doc(hired.id))).toMatchObject({
    authorName: null,
    rating: 4,
    text: 'A fine night',
  });
  expect(await find(world.collection('payments').doc(hired.paymentId))).toMatchObject({
    amountCents: 22000,
  });
});
