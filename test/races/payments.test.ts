import { expect, test, vi } from 'vitest';
import { addEvent } from '../../dev/world/events';
import { finishAtProvider, startPayment } from '../../dev/world/payments';
import { addPerson } from '../../dev/world/people';
import { holdTickets } from '../../dev/world/tickets';
import { list } from '../../server/src/core/read';
import { settlePayment } from '../../server/src/features/payments/settlePayment';
import { newWorld } from '../support/world';

test('twelve payments for one event, each reported twice, share three transactions', async () => {
  const world = newWorld();
  const { tiers } = await addEvent(world);
  await Promise.all(
    Array.from({ length: 12 }, async () => {
      const buyer = await addPerson(world);
      const { id } = await holdTickets(world, buyer.id, tiers[0]);
      await finishAtProvider(world, await startPayment(world, buyer.id, { kind: 'order', id }));
    }),
  );
  const payments = await list(world.collection('payments'));
  const transactions = vi.spyOn(world.db, 'runTransaction');
  await Promise.all([...payments, ...payments].map((payment) => settlePayment(world, payment)));
  expect(transactions).toHaveBeenCalledTimes(3);
  expect(await list(world.collection('tickets'))).toHaveLength(12);
  expect(await list(world.collection('refunds'))).toEqual([]);
});
