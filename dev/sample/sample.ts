import {
  after,
  DAY,
  dayIn,
  HOUR,
  mediaKey,
  type Booking,
  type MediaAudience,
  type Span,
  type Ticket,
  type TicketTier,
} from '@footlight/domain';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { fromRoot } from '../../scripts/root';
import { list } from '../../server/src/core/read';
import { indexAct } from '../../server/src/features/discover/indexAct';
import { addAct } from '../world/acts';
import { addBooking } from '../world/bookings';
import { askSupport, say } from '../world/chats';
import { inviteToDoor, putOnDoor, scanAtDoor } from '../world/door';
import { addEvent } from '../world/events';
import { linkPayoutAccount, markFailed } from '../world/payments';
import { addPerson, addVerified } from '../world/people';
import { buyTickets } from '../world/tickets';
import type { World } from '../world/world';

/* eslint-disable @typescript-eslint/explicit-function-return-type -- `Sample` is inferred from what is built. */

export const PEOPLE = [
  'customer',
  'entertainer',
  'promoter',
  'doorStaff',
  'admin',
  'applicant',
  'stranger',
] as const;
export type Person = (typeof PEOPLE)[number];
export type Sample = Awaited<ReturnType<typeof buildSample>>;
type Ids = Record<Person, string>;

export async function storePhoto(
  world: World,
  ownerId: string,
  audience: MediaAudience,
): Promise<string> {
  const key = mediaKey({ audience, ownerId, fileName: `${randomUUID()}.png` });
  await world.standIns.media.put(
    key,
    readFileSync(fromRoot('client/assets/favicon.png'), 'base64'),
  );
  return key;
}

export async function identityOf(world: World, uid: string) {
  const [idImageKey, selfieKey] = [
    await storePhoto(world, uid, 'identity'),
    await storePhoto(world, uid, 'identity'),
  ];
  return {
    requestKey: randomUUID(),
    legalName: 'Kit Moreno',
    dob: '1990-04-02',
    idImageKey,
    selfieKey,
  };
}

/** Two hours in New York's afternoon, clear of any change of the clocks. */
export function afternoonIn(world: World, days: number): Span {
  const startAt = new Date(after(world.now(), days * DAY).setUTCHours(18, 0, 0, 0));
  return { startAt, endAt: after(startAt, 2 * HOUR) };
}

async function addBookings(world: World, ids: Ids, act: { id: string; serviceId: string }) {
  const earlier = world.at(after(world.now(), -8 * DAY));
  const book = (days: number, state: 'requested' | 'accepted' | 'paid'): Promise<Booking> =>
    addBooking(days < 0 ? earlier : world, {
      customerId: ids.customer,
      act,
      state,
      ...afternoonIn(world, days),
    });
  const bookings = {
    reviewed: await book(-5, 'paid'),
    played: await book(-1, 'paid'),
    requested: await book(20, 'requested'),
    accepted: await book(21, 'accepted'),
    paid: await book(22, 'paid'),
  };
  const afterwards = world.at(after(bookings.reviewed.endAt, HOUR));
  await afterwards.call(ids.customer, 'bookings', 'complete', { bookingId: bookings.reviewed.id });
  await afterwards.call(ids.customer, 'reviews', 'write', {
    bookingId: bookings.reviewed.id,
    rating: 5,
    text: 'The floor never emptied.',
  });
  return bookings;
}

async function addNight(world: World, ids: Ids) {
  const event = await addEvent(world, {
    promoterId: ids.promoter,
    startAt: after(world.now(), HOUR),
  });
  const [tier] = event.tiers as [TicketTier];
  const order = await buyTickets(world, ids.customer, tier, 5);
  const [valid, spare, offered, used, refunded] = order.tickets as [
    Ticket,
    Ticket,
    Ticket,
    Ticket,
    Ticket,
  ];
  await putOnDoor(world, event, ids.doorStaff);
  await scanAtDoor(world, event, used.code);
  await world.call(ids.promoter, 'sales', 'refund', {
    orderId: order.id,
    ticketIds: [refunded.id],
  });
  const [refund] = await list(world.collection('refunds').where('payerId', '==', ids.customer));
  await markFailed(world, 'refunds', refund?.id ?? '');
  await world.call(ids.promoter, 'events', 'invite', { eventId: event.id, actId: ids.entertainer });
  return {
    event,
    tier,
    order,
    tickets: { valid, spare, used },
    refundId: refund?.id ?? '',
    offer: {
      ticketId: offered.id,
      ...(await world.call(ids.customer, 'tickets', 'offerTicket', { ticketId: offered.id })),
    },
    doorInvite: await inviteToDoor(world, event),
    draft: await addEvent(world, {
      promoterId: ids.promoter,
      title: 'Night Shift',
      status: 'draft',
    }),
  };
}

async function addTalk(world: World, ids: Ids) {
  const { conversationId } = await world.call(ids.customer, 'chat', 'open', {
    actId: ids.entertainer,
  });
  await say(world, ids.entertainer, conversationId, 'I bring my own speakers.');
  await askSupport(world, ids.customer, 'Where is my receipt?');
  const messageId =
    (await list(world.collection('conversations/*/messages', conversationId)))[0]?.id ?? '';
  await world.call(ids.customer, 'support', 'report', {
    targetType: 'message',
    targetId: messageId,
    conversationId,
    reason: 'other',
    note: '',
  });
  await world.call(ids.admin, 'support', 'lookUp', { text: ids.customer });
  const [report] = await list(world.collection('reports').where('targetId', '==', messageId));
  return { conversationId, messageId, reportId: report?.id ?? '' };
}

/** One person of each kind and one of every record between them, made through the real handlers. */
export async function buildSample(world: World) {
  const act = await addAct(world);
  const ids: Ids = {
    entertainer: act.id,
    customer: (await addPerson(world)).id,
    promoter: (await addVerified(world, 'promoter', { displayName: 'Juno Vale' })).id,
    doorStaff: (await addPerson(world, { displayName: 'Theo Brandt' })).id,
    admin: (await addVerified(world, 'admin', { displayName: 'Ada Lind' })).id,
    applicant: (
      await addPerson(world, { displayName: 'Kit Moreno', roles: ['member', 'entertainer'] })
    ).id,
    // Holds a trading role, so that a refusal is for not owning a thing rather than for lacking the role.
    stranger: (await addVerified(world, 'promoter', { displayName: 'Lee Ward' })).id,
  };
  const key = await storePhoto(world, act.id, 'public');
  const { mediaId } = await world.call(act.id, 'acts', 'addMedia', {
    requestKey: randomUUID(),
    key,
  });
  const date = dayIn(after(world.now(), 40 * DAY), 'UTC');
  await world
    .collection('blockedDates')
    .doc(`${act.id}_${date}`)
    .set({ id: '', entertainerId: act.id, date, reason: 'Holiday' });
  await indexAct(world, act.id);
  await linkPayoutAccount(world, act.id);
  const [bookings, night, talk, device, submission] = await Promise.all([
    addBookings(world, ids, act),
    addNight(world, ids),
    addTalk(world, ids),
    world.call(ids.customer, 'notifications', 'registerDevice', {
      token: randomUUID(),
      timeZone: 'UTC',
    }),
    world.call(ids.applicant, 'verification', 'submit', await identityOf(world, ids.applicant)),
  ]);
  return { ids, act, mediaId, bookings, ...night, ...talk, ...device, ...submission };
}
