import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { bookingOperations } from '../../bench/simulation/bookingOperations';
import { faultOperations } from '../../bench/simulation/faultOperations';
import { raceOperations } from '../../bench/simulation/raceOperations';
import { simulate } from '../../bench/simulation/simulate';
import { ticketOperations } from '../../bench/simulation/ticketOperations';
import { newWorld } from '../support/world';

const { publishEvent, buyTickets, refundTicket } = ticketOperations;
const { advanceClock } = faultOperations;

// Random document ids and races make runs differ, so no fixed length would cover every operation.
const hasEachSucceeded = (operations, results) =>
  Object.keys(operations).every((name) =>
    results.some((result) => result.name === name && result.outcome === 'succeeded'),
  );

test.concurrent.each([
  ['faults', 400, { ...bookingOperations, ...ticketOperations, ...faultOperations }],
  ['races', 0, { publishEvent, buyTickets, advanceClock, ...raceOperations }],
])(
  'a marketplace under %s loses no money and no seat',
  { timeout: 300_000 },
  async (_description, minOperationCount, operations) => {
    const { violations } = await simulate(newWorld(), {
      seed: 7,
      operations,
      isFinished: (results) =>
        results.at(-1).outcome === 'failed' ||
        (results.length >= minOperationCount && hasEachSucceeded(operations, results)),
    });
    expect(violations).toEqual([]);
  },
);

test('it reports refunds that lose their idempotency key', async () => {
  const world = newWorld();
  const { payments } = world.standIns;
  const refund = payments.refund.bind(payments);
  let refundCount = 0;
  payments.refund = (request) => {
    refundCount++;
    return refund({ ...request, idempotencyKey: randomUUID() });
  };
  await payments.disturb({ method: 'refund', mode: 'timeOut' });
  const { violations } = await simulate(world, {
    seed: 7,
    operations: { publishEvent, buyTickets, refundTicket },
    isFinished: () => refundCount > 0,
  });
  expect(violations).toContainEqual(expect.stringContaining('What we kept of payment'));
});
