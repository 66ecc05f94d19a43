import {
  bucketOf,
  dayIn,
  MINUTE,
  QUARTER_HOUR,
  Refusal,
  salesTotalsOf,
  tierStanding,
  turnoutOf,
} from '@footlight/domain';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addGuest, scanAtDoor, undoAtDoor } from '../../dev/world/door';
import { finishPayment, startPayment } from '../../dev/world/payments';
import { addPerson } from '../../dev/world/people';
import { holdTickets, passOn } from '../../dev/world/tickets';
import { list } from '../../server/src/core/read';
import { expireHolds } from '../../server/src/features/tickets/releaseHolds';
import { addSoldNight, attendanceOf, refundAsPromoter, salesOf } from '../support/sales';
import { newWorld } from '../support/world';

const all = (world, ...collection) => list(world.collection(...collection).limit(500));
const sum = (records, valueOf) => records.reduce((total, record) => total + valueOf(record), 0);

function totalsBy(pairs) {
  const totals = {};
  for (const [key, value] of pairs) if (value) totals[key] = (totals[key] ?? 0) + value;
  return totals;
}

async function checkOut({ world, person, tier, qty, key }) {
  const { id, state } = await holdTickets(world, person.id, tier, qty, key);
  return state === 'pending' ? startPayment(world, person.id, { kind: 'order', id }) : null;
}

const paying = (outcome, delay) => async (move) => {
  const paymentId = await checkOut(move);
  move.world.advance(delay);
  // The provider tells us twice.
  for (let told = 0; paymentId && told < 2; told++)
    await finishPayment(move.world, paymentId, outcome);
};

const MOVES = {
  buy: paying('paid', 0),
  payLate: paying('paid', 11 * MINUTE),
  decline: paying('failed', 0),
  abandon: checkOut,
  expire: ({ world }) => {
    world.advance(7 * 60 * MINUTE);
    return expireHolds(world);
  },
  guest: ({ world, event, tier, qty, key }) => addGuest(world, event, tier, { qty, key }),
  refund: ({ world, event, ticket }) => refundAsPromoter(world, event, ticket),
  refundInside: ({ world, event, inside }) => inside && refundAsPromoter(world, event, inside),
  transfer: ({ world, ticket, person }) => passOn(world, ticket, person.id),
  scan: ({ world, event, ticket, key }) => scanAtDoor(world, event, ticket.code, { key }),
  undo: ({ world, event, inside }) => inside && undoAtDoor(world, event, inside),
};

function expectEverydayRefusal(error) {
  expect(error).toBeInstanceOf(Refusal);
  expect(error.reason).not.toBe('malformed');
}

const steps = fc.array(
  fc.record({
    name: fc.constantFrom('buy', 'scan', 'scan', ...Object.keys(MOVES)),
    pick: fc.nat(60),
    qty: fc.integer({ min: 1, max: 4 }),
    times: fc.integer({ min: 1, max: 2 }),
  }),
  { minLength: 18, maxLength: 26 },
);

async function expectFiguresToAddUp(world, event) {
  const [orders, tickets, tiers, rows, payments, days, sales, attendance] = await Promise.all([
    ...['orders', 'tickets', 'ticketTiers', 'salesRows', 'payments'].map((name) =>
      all(world, name),
    ),
    all(world, 'eventSales/*/salesDays', event.id),
    salesOf(world, event),
    attendanceOf(world, event),
  ]);
  const issued = orders.filter(({ paidAt }) => paidAt);
  const bought = issued.filter(({ isGuest }) => !isGuest);
  const valid = tickets.filter(({ state }) => state === 'valid');
  const inside = valid.filter(({ checkedInAt }) => checkedInAt);
  const counted = (counters, name) =>
    totalsBy(Object.entries(counters ?? {}).map(([key, each]) => [key, each[name]]));

  expect(salesTotalsOf(sales)).toMatchObject({
    grossCents: sum(bought, (order) => order.totalCents),
    refundedCents: sum(bought, (order) => order.refundedQty * order.priceCents),
    netCents: sum(
      payments.filter(({ state }) => state === 'paid'),
      (paid) => paid.amountCents - paid.refundedCents - paid.refundDueCents,
    ),
  });
  for (const tier of tiers) {
    const ofTier = (records) => records.filter(({ tierId }) => tierId === tier.id);
    expect(tierStanding(tier, sales)).toMatchObject({
      sold: ofTier(valid).filter(({ isGuest }) => !isGuest).length,
      guests: ofTier(valid).filter(({ isGuest }) => isGuest).length,
      held: sum(ofTier(orders), ({ state, qty }) => (state === 'pending' ? qty : 0)),
      netCents: sum(ofTier(valid), ({ priceCents }) => priceCents),
    });
    expect(turnoutOf(attendance, tier.id)).toMatchObject({
      expected: ofTier(valid).length,
      admitted: ofTier(inside).length,
    });
  }
  expect(rows).toMatchObject(
    issued.map(({ id, qty, refundedQty, totalCents }) => ({
      id,
      qty,
      refundedQty,
      cents: totalCents,
    })),
  );
  expect(counted(sales.days, 'cents')).toEqual(
    totalsBy(bought.map((order) => [dayIn(order.paidAt, event.timeZone), order.totalCents])),
  );
  expect(counted(Object.assign({}, ...days.map(({ minutes }) => minutes)), 'tickets')).toEqual(
    totalsBy(bought.map((order) => [bucketOf(order.paidAt, MINUTE), order.qty])),
  );
  expect(totalsBy(Object.entries(attendance.quarters ?? {}))).toEqual(
    totalsBy(inside.map((ticket) => [bucketOf(ticket.checkedInAt, QUARTER_HOUR), 1])),
  );
}

test(
  'the figures equal the sum of the orders and scans after any mix of moves',
  { timeout: 240_000 },
  async () => {
    const property = fc.asyncProperty(steps, async (plan) => {
      const tiers = [
        { name: 'General', priceCents: 2500, quantity: 30 },
        { name: 'Balcony', priceCents: 5999, quantity: 5 },
        { name: 'Free', priceCents: 0, quantity: 8 },
      ];
      const { world, event, buyer } = await addSoldNight(newWorld(), { qty: 3, tiers });
      const people = [buyer, await addPerson(world)];
      for (const [index, { name, pick, qty, times }] of plan.entries()) {
        const tickets = await all(world, 'tickets');
        const one = (choices) => choices[pick % choices.length];
        const inside = one(tickets.filter(({ checkedInAt }) => checkedInAt));
        const move = {
          world,
          event,
          qty,
          inside,
          key: `move-key-${index}`,
          person: one(people),
          tier: one(event.tiers),
          ticket: one(tickets),
        };
        for (let time = 0; time < times; time++) {
          world.advance(MINUTE);
          await MOVES[name](move)?.catch(expectEverydayRefusal);
        }
      }
      await expectFiguresToAddUp(world, event);
    });
    await fc.assert(property, { numRuns: 6, endOnFailure: true });
  },
);
