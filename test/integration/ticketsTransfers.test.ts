import { expect, test } from 'vitest';
import { finishPayment, startPayment } from '../../dev/world/payments';
import { buyTickets, holdTickets, passOn } from '../../dev/world/tickets';
import { departure } from '../../server/src/features/tickets/departure';
import { refundTickets } from '../../server/src/features/tickets/refundTickets';
import { openSale, refused } from '../support/tickets';

async function offered() {
  const sale = await openSale({ quantity: 1 });
  const { world, people } = sale;
  const [ticket] = (await buyTickets(world, people[0], sale.tier)).tickets;
  const { token } = await world.call(people[0], 'tickets', 'offerTicket', { ticketId: ticket.id });
  const act = (person, action, link = {}) =>
    world.call(people[person], 'tickets', action, { ticketId: ticket.id, token, ...link });
  return { ...sale, ticket, act };
}

test('claiming replaces the code, in a sold-out tier too, and the link works once', async () => {
  const { people, ticket, act, read, sold, told } = await offered();
  expect(await act(1, 'viewOffer')).toMatchObject({ tierName: 'General', isYours: false });
  expect(JSON.stringify(await act(1, 'viewOffer'))).not.toContain(ticket.code);
  await act(1, 'claimTicket');
  const claimed = await read('tickets', ticket.id);
  expect(claimed).toMatchObject({
    holderId: people[1],
    buyerId: people[0],
    formerCodes: [ticket.code, ticket.reference],
  });
  expect(claimed.formerCodes).not.toContain(claimed.code);
  expect(claimed.formerCodes).not.toContain(claimed.reference);

  await act(1, 'claimTicket');
  expect(await read('tickets', ticket.id)).toEqual(claimed);
  for (const person of [0, 2]) await refused(act(person, 'claimTicket'), 'notFound');
  expect(await act(2, 'viewOffer')).toBeNull();
  expect([await sold(), await told('ticketClaimed')]).toEqual([1, [people[0]]]);
});

test('only the holder sends or withdraws, and a wrong or withdrawn link is dead', async () => {
  const { act } = await offered();
  await refused(act(1, 'offerTicket'), 'notFound');
  await refused(act(1, 'withdrawOffer'), 'notFound');
  await refused(act(1, 'claimTicket', { token: 'cut-short' }), 'notFound');
  await act(0, 'withdrawOffer');
  await refused(act(1, 'claimTicket'), 'notFound');
});

test('a ticket is neither sent nor claimed after check-in', async () => {
  const { world, ticket, act } = await offered();
  await world.collection('tickets').doc(ticket.id).update({ checkedInAt: world.now() });
  await refused(act(0, 'offerTicket'), 'alreadyUsed');
  await refused(act(1, 'claimTicket'), 'alreadyUsed');
});

test('the refund of a ticket that was passed on goes to whoever paid', async () => {
  const { world, people, ticket, all, told } = await offered();
  await passOn(world, ticket, people[1]);
  await refundTickets(world, { orderId: ticket.orderId });
  expect(await all('refunds')).toMatchObject([{ payerId: people[0], amountCents: 2500 }]);
  expect([await told('refundSent'), await told('ticketsVoided')]).toEqual([
    [people[0]],
    [people[1]],
  ]);
});

test('deleting an account waits for its tickets, then ends its hold and removes its name', async () => {
  const { world, event, tier, people, all, sold } = await openSale();
  const { buyerName } = await buyTickets(world, people[0], tier);
  const { id } = await holdTickets(world, people[0], tier, 4);
  const paymentId = await startPayment(world, people[0], { kind: 'order', id });
  expect(await departure.waitsFor(world, people[0])).toEqual(['upcomingTickets']);
  expect(await departure.waitsFor(world.at(event.endAt), people[0])).toEqual([]);
  await departure.erase(world, people[0]);
  await departure.erase(world, people[0]);
  expect(JSON.stringify([await all('orders'), await all('tickets')])).not.toContain(buyerName);
  expect(await finishPayment(world, paymentId)).toMatchObject({ returnedBecause: 'tooLate' });
  expect(await sold()).toBe(1);
});
