import { after, HOLD_TIME, MINUTE } from '@footlight/domain';
import { describe, expect, test } from 'vitest';
import { addEvent } from '../../dev/world/events';
import { finishAtProvider, finishPayment, pay, startPayment } from '../../dev/world/payments';
import { buyTickets, holdTickets } from '../../dev/world/tickets';
import { issueGuestTickets } from '../../server/src/features/tickets/issueGuestTickets';
import { expireHolds } from '../../server/src/features/tickets/releaseHolds';
import { openSale, refused } from '../support/tickets';

async function goToProvider({ world, tier, people }, qty = 1) {
  const { id } = await holdTickets(world, people[0], tier, qty);
  return { id, paymentId: await startPayment(world, people[0], { kind: 'order', id }) };
}

describe('ordering', () => {
  test('40 paid and 10 held of 100 leave 50, with revenue that a new price leaves alone', async () => {
    const { world, tier, people, sold, figures, all } = await openSale({}, { buyers: 5 });
    await Promise.all(people.slice(1).map((uid) => buyTickets(world, uid, tier, 10)));
    await holdTickets(world, people[0], tier, 10);
    await world.collection('ticketTiers').doc(tier.id).update({ priceCents: 4000 });
    expect(await sold()).toBe(50);
    expect(await figures()).toMatchObject({ sold: 40, netCents: 100_000 });
    expect(await world.standIns.payments.totals()).toMatchObject({ chargedCents: 100_000 });
    const codes = (await all('tickets')).map(({ code }) => code);
    expect(new Set(codes.filter((code) => /^[0-9a-f]{32}$/.test(code))).size).toBe(40);
  });

  test('a free ticket is issued at once, without the gateway', async () => {
    const { world, tier, people, all, figures } = await openSale({ priceCents: 0 });
    expect(await holdTickets(world, people[0], tier, 2)).toMatchObject({ state: 'paid' });
    expect(await all('tickets')).toHaveLength(2);
    expect(world.standIns.payments.state.charges).toEqual({});
    expect(await figures()).toMatchObject({ sold: 2, netCents: 0 });
  });

  test.each([2500, 0])(
    'a repeated key makes one order at %i, even once sold out',
    async (priceCents) => {
      const { world, tier, people, all, sold } = await openSale({ quantity: 3, priceCents });
      const tap = () => holdTickets(world, people[0], tier, 2, 'the-same-key');
      const [first, second] = await Promise.all([
        tap(),
        tap(),
        holdTickets(world, people[1], tier),
      ]);
      expect([second, await tap()]).toEqual([first, first]);
      expect(await all('orders')).toHaveLength(2);
      expect(await sold()).toBe(3);
    },
  );

  test('bad input is refused in its own words and holds nothing', async () => {
    const { world, event, tier, people, all, sold } = await openSale();
    const hold = (changes, qty = 1) => holdTickets(world, people[0], { ...tier, ...changes }, qty);
    for (const qty of [0, 11, -1, 1.5]) await refused(hold({}, qty), 'badQuantity');
    await refused(hold({ priceCents: -1 }), 'malformed');
    await refused(hold({ eventId: 'missing' }), 'notFound');
    await refused(hold({ id: 'missing' }), 'notFound');
    const draft = await addEvent(world, { status: 'draft' });
    await refused(hold(draft.tiers[0]), 'notFound');
    await refused(hold({ ...draft.tiers[0], eventId: event.id }), 'notFound');
    await refused(holdTickets(world, 'nobody', tier), 'notAllowed');
    await expect(hold({ priceCents: 0 })).rejects.toMatchObject({
      reason: 'priceChanged',
      details: { priceCents: 2500 },
    });
    expect([await all('orders'), await sold()]).toEqual([[], 0]);
  });

  test('nothing sells from the end of sales or of the event, or while sales are stopped', async () => {
    const salesEndAt = new Date('2027-05-10T00:00:00Z');
    const { world, event, tier, people, change } = await openSale({ salesEndAt });
    const balcony = event.tiers[1];
    await holdTickets(world.at(after(salesEndAt, -1)), people[0], tier);
    await refused(holdTickets(world.at(salesEndAt), people[1], tier), 'salesClosed');
    await holdTickets(world.at(after(event.endAt, -1)), people[1], balcony);
    await refused(holdTickets(world.at(event.endAt), people[2], balcony), 'salesClosed');
    await change({ salesStopped: true });
    await refused(holdTickets(world, people[2], tier), 'salesPaused');
  });

  test('guest tickets are free, stay within capacity and are issued once a key', async () => {
    const { world, event, tier, sold, figures, all } = await openSale({ quantity: 3 });
    const guest = {
      eventId: event.id,
      tierId: tier.id,
      qty: 2,
      name: 'Zoë Li',
      requestKey: 'first',
    };
    expect(await issueGuestTickets(world, guest)).toEqual(await issueGuestTickets(world, guest));
    await refused(issueGuestTickets(world, { ...guest, requestKey: 'second' }), 'fewerLeft');
    expect(await sold()).toBe(2);
    expect(await figures()).toMatchObject({ guests: 2, netCents: 0 });
    expect((await all('tickets')).map(({ holderName }) => holderName)).toEqual([
      'Zoë Li',
      'Zoë Li',
    ]);
  });
});

describe('holds', () => {
  test('holding the last 5 and changing to 3 leaves 2, and asking for 3 says so', async () => {
    const { world, tier, people, read, sold } = await openSale({ quantity: 5 });
    const first = await holdTickets(world, people[0], tier, 5);
    const second = await holdTickets(world, people[0], tier, 3);
    expect(await sold()).toBe(3);
    expect(await read('orders', first.id)).toMatchObject({ state: 'failed', ending: 'released' });
    await expect(holdTickets(world, people[1], tier, 3)).rejects.toMatchObject({
      reason: 'fewerLeft',
      details: { count: 2 },
    });
    await refused(holdTickets(world, people[0], tier, 6), 'fewerLeft');
    expect(await read('orders', second.id)).toMatchObject({ state: 'pending' });
  });

  test('a buyer has one live hold an event, across tiers', async () => {
    const { world, event, tier, people, sold } = await openSale();
    await holdTickets(world, people[0], tier, 4);
    await holdTickets(world, people[0], event.tiers[1], 2);
    expect([await sold(0), await sold(1)]).toEqual([0, 2]);
  });

  test('an expired hold is released before anyone is told "Sold out"', async () => {
    const { world, tier, people, read, sold } = await openSale({ quantity: 2 });
    const { id } = await holdTickets(world, people[0], tier, 2);
    world.advance(HOLD_TIME - 1);
    await refused(holdTickets(world, people[1], tier), 'soldOut');
    world.advance(1);
    await refused(startPayment(world, people[0], { kind: 'order', id }), 'holdOver');
    await holdTickets(world, people[1], tier);
    expect(await sold()).toBe(1);
    expect(await read('orders', id)).toMatchObject({ state: 'failed', ending: 'expired' });
  });

  test('a declined payment, leaving and the sweep each release the seats once', async () => {
    const { world, tier, people, sold } = await openSale();
    const [declined, left] = await Promise.all(
      people.map((uid) => holdTickets(world, uid, tier, 2)),
    );
    await pay(world, people[0], { kind: 'order', id: declined.id }, 'failed');
    expect(await sold()).toBe(4);
    const leave = (uid) => world.call(uid, 'tickets', 'releaseOrder', { orderId: left.id });
    await refused(leave(people[0]), 'notFound');
    await refused(startPayment(world, people[0], { kind: 'order', id: left.id }), 'notFound');
    await leave(people[1]);
    await leave(people[1]);
    expect(await sold()).toBe(2);
    world.advance(HOLD_TIME);
    await expireHolds(world);
    await expireHolds(world);
    expect(await sold()).toBe(0);
  });
});

describe('money that arrives', () => {
  test('after the app was closed becomes tickets, and the buyer is told', async () => {
    const sale = await openSale();
    const { paymentId } = await goToProvider(sale, 2);
    await finishAtProvider(sale.world, paymentId);
    await sale.world.sweep();
    expect(await sale.all('tickets')).toHaveLength(2);
    expect(await sale.told('ticketsReady')).toEqual([sale.people[0]]);
  });

  test.each([true, false])(
    'late takes seats that are still on sale (swept: %s)',
    async (isSwept) => {
      const sale = await openSale({ quantity: 2 });
      const { id, paymentId } = await goToProvider(sale, 2);
      sale.world.advance(HOLD_TIME + MINUTE);
      if (isSwept) await expireHolds(sale.world);
      await finishPayment(sale.world, paymentId);
      expect(await sale.read('orders', id)).toMatchObject({ state: 'paid', ending: null });
      expect(await sale.sold()).toBe(2);
    },
  );

  test('late takes the seats of someone whose hold has run out too', async () => {
    const sale = await openSale({ quantity: 1 });
    const { id, paymentId } = await goToProvider(sale);
    sale.world.advance(HOLD_TIME);
    await holdTickets(sale.world, sale.people[1], sale.tier);
    sale.world.advance(HOLD_TIME);
    await finishPayment(sale.world, paymentId);
    expect([(await sale.read('orders', id)).state, await sale.sold()]).toEqual(['paid', 1]);
  });

  test('within the hold counts, though the tier has closed meanwhile', async () => {
    const sale = await openSale({ salesEndAt: new Date('2027-05-01T16:01:00Z') });
    const { id, paymentId } = await goToProvider(sale);
    sale.world.advance(HOLD_TIME - 1);
    await finishPayment(sale.world, paymentId);
    expect(await sale.read('orders', id)).toMatchObject({ state: 'paid' });
  });

  const salesEndAt = new Date('2027-05-02T00:00:00Z');
  test.each([
    ['soldOut', 1, ({ world, people, tier }) => holdTickets(world, people[1], tier)],
    ['salesClosed', 0, ({ world }) => world.setNow(salesEndAt)],
    ['eventCancelled', 0, ({ change }) => change({ status: 'cancelled' })],
  ])('late is refunded and explained: %s', async (ending, seats, meanwhile) => {
    const sale = await openSale({ quantity: 1, salesEndAt });
    const { id, paymentId } = await goToProvider(sale);
    sale.world.advance(HOLD_TIME);
    await meanwhile(sale);
    await finishPayment(sale.world, paymentId);
    expect(await sale.read('orders', id)).toMatchObject({ state: 'failed', ending, paymentId });
    expect(await sale.world.standIns.payments.totals()).toMatchObject({ refundedCents: 2500 });
    expect([await sale.all('tickets'), await sale.sold()]).toEqual([[], seats]);
    const kind = ending === 'soldOut' ? 'paymentAfterSellOut' : 'paymentTooLate';
    expect(await sale.told(kind)).toEqual([sale.people[0]]);
  });
});
