import { after, DAY, HOUR } from '@footlight/domain';
import { describe, expect, test, vi } from 'vitest';
import { exhaustRetries, linkPayoutAccount } from '../../dev/world/payments';
import { addVerified } from '../../dev/world/people';
import { buyTickets, holdTickets, passOn } from '../../dev/world/tickets';
import {
  announceEventChange,
  resumeAnnouncements,
} from '../../server/src/features/tickets/announceEventChange';
import { refundTickets } from '../../server/src/features/tickets/refundTickets';
import { resumeCancellations, unwindEvent } from '../../server/src/features/tickets/unwindEvent';
import { openSale, refused } from '../support/tickets';

const giveBack = (world, uid, tickets) =>
  world.call(uid, 'tickets', 'returnTickets', { ticketIds: tickets.map(({ id }) => id) });

describe('a refund', () => {
  test('of one of 4 × 25.00 voids it, frees its seat and leaves 75.00 net', async () => {
    const { world, tier, people, read, sold, figures, told } = await openSale();
    const { id, tickets } = await buyTickets(world, people[0], tier, 4);
    await refused(refundTickets(world, { orderId: id, ticketIds: ['another'] }), 'notFound');
    await refundTickets(world, { orderId: id, ticketIds: [tickets[0].id] });
    expect(await figures()).toMatchObject({
      grossCents: 10_000,
      refundedCents: 2500,
      netCents: 7500,
    });
    expect(await read('tickets', tickets[0].id)).toMatchObject({ state: 'refunded' });
    expect([await sold(), await told('ticketsVoided')]).toEqual([3, [people[0]]]);

    expect(await refundTickets(world, { orderId: id })).toEqual({ qty: 3, refundCents: 7500 });
    expect(await read('orders', id)).toMatchObject({ state: 'refunded', refundedQty: 4 });
    expect(await world.standIns.payments.totals()).toMatchObject({ refundedCents: 10_000 });
  });

  test('lowers a waiting payout, and is refused once the payout is sent', async () => {
    const { world, event, tier, people, all } = await openSale();
    const { id, tickets } = await buyTickets(world, people[0], tier, 4);
    await linkPayoutAccount(world, event.promoterId);
    world.setNow(after(event.endAt, HOUR));
    await world.sweep();
    await refundTickets(world, { orderId: id, ticketIds: [tickets[0].id] });
    world.advance(2 * DAY);
    await world.sweep();
    expect(await all('payouts')).toMatchObject([{ state: 'sent', amountCents: 7500 }]);
    await refused(refundTickets(world, { orderId: id }), 'payoutSent');
  });

  test('is not needed to give a free ticket back', async () => {
    const { world, tier, people, sold, all } = await openSale({ priceCents: 0 });
    const { tickets } = await buyTickets(world, people[0], tier, 2);
    await giveBack(world, people[0], tickets.slice(1));
    expect([await sold(), await all('refunds')]).toEqual([1, []]);
  });
});

describe('a changed event', () => {
  test('with a later end reaches its tickets through the sweep after an interrupted save', async () => {
    const { world, event, tier, people, change, read } = await openSale();
    const { tickets } = await buyTickets(world, people[0], tier);
    const endAt = after(event.endAt, HOUR);
    await change({ endAt, hasStaleCopies: true });
    await resumeAnnouncements(world);
    expect((await read('tickets', tickets[0].id)).event.endAt).toEqual(endAt);
    expect((await read('events', event.id)).hasStaleCopies).toBe(false);
  });

  test('tells each holder once, and lets earlier buyers take a refund until the start', async () => {
    const { world, event, tier, people, change, read, told } = await openSale();
    const { tickets } = await buyTickets(world, people[0], tier, 3);
    await passOn(world, tickets[2], people[1]);
    await change({ title: 'Afterglow II' });
    await announceEventChange(world, event.id);
    expect(await told('ticketEventChanged')).toEqual([]);
    await refused(giveBack(world, people[0], [tickets[0]]), 'notReturnable');

    world.advance(HOUR);
    await change({ venueName: 'The Annex', changedAt: world.now(), hasStaleCopies: true });
    await resumeAnnouncements(world);
    expect(await told('ticketEventChanged')).toEqual(people.slice(0, 2));
    await announceEventChange(world, event.id);
    expect(await told('ticketEventChanged')).toHaveLength(2);
    expect((await read('tickets', tickets[0].id)).event).toMatchObject({
      title: 'Afterglow II',
      venueName: 'The Annex',
    });

    world.advance(HOUR);
    const later = await buyTickets(world, people[2], tier);
    await refused(giveBack(world, people[2], later.tickets), 'notReturnable');
    await refused(giveBack(world, people[0], tickets), 'notFound');
    await giveBack(world.at(after(event.startAt, -1)), people[0], [tickets[0]]);
    await refused(giveBack(world.at(event.startAt), people[0], [tickets[1]]), 'notReturnable');
    expect(await world.standIns.payments.totals()).toMatchObject({ refundedCents: 2500 });
  });
});

describe('a cancelled event', () => {
  test('stops sales, ends holds, refunds what is left and tells every holder', async () => {
    const { world, tier, people, change, read, all, told, sold, figures } = await openSale();
    const { id, tickets } = await buyTickets(world, people[0], tier, 3);
    await refundTickets(world, { orderId: id, ticketIds: [tickets[0].id] });
    await passOn(world, tickets[1], people[1]);
    const held = await holdTickets(world, people[2], tier);
    await change({ status: 'cancelled' });
    await world.sweep();
    await refused(holdTickets(world, people[2], tier), 'eventCancelled');
    expect(await read('orders', held.id)).toMatchObject({ ending: 'eventCancelled' });
    const states = (await all('tickets')).map(({ state }) => state);
    expect(states).toEqual(['refunded', 'cancelled', 'cancelled']);
    expect(await told('ticketEventCancelled')).toEqual(people.slice(0, 2));
    expect([await sold(), (await figures()).netCents]).toEqual([0, 0]);
    expect(await world.standIns.payments.totals()).toMatchObject({ refundedCents: 7500 });
  });

  test('voids a payout that is waiting', async () => {
    const { world, event, tier, people, change, all } = await openSale();
    await buyTickets(world, people[0], tier);
    await world.at(event.endAt).sweep();
    await change({ status: 'cancelled' });
    await unwindEvent(world, event.id);
    expect(await all('payouts')).toMatchObject([{ state: 'void', amountCents: 0 }]);
  });

  test('with 600 orders survives a crash, and three failed refunds wait for support', async () => {
    const sale = await openSale({ priceCents: 5000, quantity: 600 }, { buyers: 600 });
    const { world, event, tier, people, all } = sale;
    const gateway = world.standIns.payments;
    for (let start = 0; start < 600; start += 100) {
      await Promise.all(
        people.slice(start, start + 100).map((uid) => buyTickets(world, uid, tier)),
      );
    }
    const unlucky = (await all('orders')).filter((_, index) => index % 200 === 7);
    for (const { id } of unlucky)
      await gateway.disturb({ method: 'refund', mode: 'fail', about: id });
    await sale.change({ status: 'cancelled' });

    // The process dies after the payout and two pages: its next transaction never starts.
    const runTransaction = world.db.runTransaction.bind(world.db);
    const dying = vi.spyOn(world.db, 'runTransaction');
    await new Promise((died) => {
      dying.mockImplementation((work) =>
        dying.mock.calls.length > 3 ? new Promise(() => died(null)) : runTransaction(work),
      );
      void unwindEvent(world, event.id);
    });
    dying.mockRestore();
    expect(await all('refunds')).toHaveLength(200);

    await resumeCancellations(world);
    await exhaustRetries(world);
    expect(await gateway.totals()).toEqual({ chargedCents: 3_000_000, refundedCents: 2_985_000 });
    expect(await sale.told('ticketEventCancelled')).toHaveLength(600);
    const waiting = (await all('refunds')).filter(({ state }) => state === 'failed');
    expect(waiting).toHaveLength(3);

    await gateway.calm();
    const refund = vi.spyOn(gateway, 'refund');
    const admin = await addVerified(world, 'admin');
    await unwindEvent(world, event.id);
    for (const { id } of waiting) {
      await world.call(admin.id, 'payments', 'retrySending', { kind: 'refund', id });
    }
    await world.sweep();
    expect(refund).toHaveBeenCalledTimes(3);
    expect(await gateway.totals()).toMatchObject({ refundedCents: 3_000_000 });
  }, 300_000);
});
