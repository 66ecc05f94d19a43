import { detailsOfEvent } from '@footlight/domain';
import { randomUUID } from 'node:crypto';
import { load } from '../../server/src/core/read';
import { inviteToDoor } from '../world/door';
import { addEvent } from '../world/events';
import { buyTickets, holdTickets } from '../world/tickets';
import type { World } from '../world/world';
import type { Sample } from './sample';
import { row, SIGNED_IN, type SampleCall } from './SampleCall';

const PROMOTER = ['promoter'] as const;
const PROMOTER_OR_ADMIN = ['promoter', 'admin'] as const;
const DOOR = ['doorStaff', 'promoter'] as const;
// A link's secret is the permission.
const LINK_HOLDER = ['applicant', ...SIGNED_IN] as const;

export function eventCalls(
  world: World,
  { ids, event, draft, tier, order, tickets, offer, doorInvite }: Sample,
): SampleCall[] {
  const eventId = event.id;
  const ofDraft = { eventId: draft.id };
  const details = {
    ...detailsOfEvent(draft),
    startAt: draft.startAt.toISOString(),
    endAt: draft.endAt.toISOString(),
  };
  return [
    row('tickets', 'placeOrder', SIGNED_IN, {
      requestKey: randomUUID(),
      eventId,
      tierId: tier.id,
      qty: 2,
      priceCents: tier.priceCents,
    }),
    row('tickets', 'releaseOrder', ['customer'], async () => ({
      orderId: (await holdTickets(world, ids.customer, tier)).id,
    })),
    row('tickets', 'offerTicket', ['customer'], { ticketId: tickets.valid.id }),
    row('tickets', 'withdrawOffer', ['customer'], { ticketId: tickets.valid.id }),
    row('tickets', 'viewOffer', LINK_HOLDER, offer),
    row('tickets', 'claimTicket', LINK_HOLDER, offer),
    row('tickets', 'returnTickets', ['customer'], async () => {
      const { tiers } = await addEvent(world, {
        promoterId: ids.promoter,
        tiers: [{ name: 'Free', priceCents: 0, quantity: 5 }],
      });
      const orders = await Promise.all(tiers.map((free) => buyTickets(world, ids.customer, free)));
      return { ticketIds: orders.flatMap((each) => each.tickets.map(({ id }) => id)) };
    }),
    row('door', 'scan', DOOR, { eventId, key: randomUUID(), code: tickets.valid.code }),
    row('door', 'search', DOOR, { eventId, name: 'sam' }),
    row('door', 'admit', DOOR, { eventId, key: randomUUID(), ticketId: tickets.spare.id }),
    row('door', 'undo', DOOR, async () => {
      const { id, checkedInAt } = await load(world.collection('tickets').doc(tickets.spare.id));
      return { eventId, ticketId: id, checkedInAt: checkedInAt?.toISOString() ?? '' };
    }),
    row('door', 'shifts', ['doorStaff', ...SIGNED_IN], {}),
    row('door', 'addGuest', PROMOTER, {
      eventId,
      key: randomUUID(),
      tierId: tier.id,
      name: 'Rio Park',
      qty: 1,
    }),
    row('door', 'invite', PROMOTER, { eventId, label: 'Side door' }),
    row('door', 'withdrawInvite', PROMOTER, () => inviteToDoor(world, event)),
    row('door', 'previewInvite', LINK_HOLDER, doorInvite),
    row('door', 'join', LINK_HOLDER, doorInvite),
    row('sales', 'orderTickets', PROMOTER_OR_ADMIN, { orderId: order.id }),
    row('sales', 'refund', PROMOTER_OR_ADMIN, { orderId: order.id, ticketIds: [tickets.spare.id] }),
    row('sales', 'exportOrders', PROMOTER, { eventId, language: 'en' }),
    row('events', 'save', PROMOTER, { ...ofDraft, requestKey: randomUUID(), details }),
    row('events', 'saveTier', PROMOTER, {
      ...ofDraft,
      requestKey: randomUUID(),
      details: { name: 'Balcony', priceCents: 6000, quantity: 50 },
    }),
    row('events', 'removeTier', PROMOTER, { ...ofDraft, tierId: draft.tiers[0]?.id ?? '' }),
    row('events', 'invite', PROMOTER, { ...ofDraft, actId: ids.entertainer }),
    row('events', 'withdrawInvitation', PROMOTER, { ...ofDraft, actId: ids.entertainer }),
    row('events', 'answerInvitation', ['entertainer'], { eventId, accepts: true }),
    row('events', 'publish', PROMOTER, ofDraft),
    row('events', 'duplicate', PROMOTER, { eventId, requestKey: randomUUID() }),
    row('events', 'remove', PROMOTER, ofDraft),
    row('events', 'previewCancellation', PROMOTER, { eventId }),
    row('events', 'cancel', PROMOTER, { eventId }),
    row('door', 'removeStaff', PROMOTER, { eventId, userId: ids.applicant }),
  ];
}
