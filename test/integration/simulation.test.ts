import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { simulate } from '../../bench/simulation/simulate';
import { newWorld } from '../support/world';

test('a marketplace under faults loses no money and no seat', { timeout: 300_000 }, async () => {
  const { violations, tally } = await simulate(newWorld(), 400, 7);
  expect(violations).toEqual([]);
  for (const move of ['payBooking', 'buy', 'refundTicket', 'scan', 'cutOff', 'payLate'])
    expect(tally[move].done, move).toBeGreaterThan(0);
});

test('it notices when refunds lose their idempotency key', { timeout: 300_000 }, async () => {
  const world = newWorld();
  const { payments } = world.standIns;
  const refund = payments.refund.bind(payments);
  payments.refund = (request) => refund({ ...request, idempotencyKey: randomUUID() });
  await payments.disturb({ method: 'refund', mode: 'timeOut' });
  expect((await simulate(world, 150, 7)).violations).toContainEqual(
    expect.stringContaining('What we kept of payment'),
  );
});
