import { DAY, HOUR } from '@footlight/domain';
import { describe, expect, test } from 'vitest';
import { chargeIdOf, webhookAbout } from '../../dev/standIns/money/LocalPayments';
import { finishAtProvider, finishPayment, pay, startPayment } from '../../dev/world/payments';
import { list } from '../../server/src/core/read';
import { checkPayments } from '../../server/src/features/payments/jobs';
import { receiveWebhook } from '../../server/src/features/payments/receiveWebhook';
import { addGig, noticeKindsOf } from '../support/money';
import { newWorld } from '../support/world';

async function atProvider(options, plan) {
  const world = newWorld(options);
  const gig = await addGig(world, plan);
  const paymentId = await startPayment(world, gig.customer.id, gig.purchase);
  const ways = {
    polling: () => world.call(gig.customer.id, 'payments', 'getStatus', gig.purchase),
    webhook: () => receiveWebhook(world, webhookAbout(chargeIdOf(paymentId))),
    sweep: () => checkPayments(world),
  };
  return { ...gig, world, paymentId, ways, gateway: world.standIns.payments };
}

describe.concurrent('paying', () => {
  test.each(['polling', 'webhook', 'sweep'])(
    '%s settles only what the provider confirms',
    async (way) => {
      const { world, paymentId, ways, stateNow } = await atProvider();
      await ways[way]();
      expect(await stateNow()).toBe('accepted');
      await finishAtProvider(world, paymentId);
      await ways[way]();
      expect(await stateNow()).toBe('paid');
    },
  );

  test('a webhook cannot credit one paid charge to another payment', async () => {
    const { world, paymentId, gateway, stateNow } = await atProvider();
    const other = await gateway.createPayment({
      ...(await gateway.charge(chargeIdOf(paymentId))),
      reference: 'other',
    });
    await gateway.finish(other.gatewayId, 'paid');
    await receiveWebhook(world, webhookAbout(other.gatewayId));
    expect(await stateNow()).toBe('accepted');
  });

  test('all three at once, and again, take the money once', async () => {
    const { world, paymentId, ways, gateway, stateNow } = await atProvider();
    await finishAtProvider(world, paymentId);
    await Promise.all(Object.values(ways).map((settle) => settle()));
    await ways.webhook();
    expect(await stateNow()).toBe('paid');
    expect(await list(world.collection('refunds'))).toEqual([]);
    expect(await gateway.totals()).toEqual({ chargedCents: 38500, refundedCents: 0 });
  });

  test('a flat ¥10,000 reaches the gateway as 11000 JPY', async () => {
    const { gateway, paymentId } = await atProvider(
      { currency: 'JPY' },
      { service: { rateType: 'flat', rateCents: 10000 } },
    );
    expect(await gateway.charge(chargeIdOf(paymentId))).toMatchObject({
      amountCents: 11000,
      currency: 'JPY',
    });
  });

  test('a timed-out start and then a double tap make one payment', async () => {
    const world = newWorld();
    const { customer, purchase } = await addGig(world);
    const start = () => startPayment(world, customer.id, purchase);
    await world.standIns.payments.disturb({ method: 'createPayment', mode: 'timeOut', times: 1 });
    await expect(start()).rejects.toMatchObject({ reason: 'providerUnavailable' });
    await Promise.all([start(), start()]);
    await start();
    expect(await list(world.collection('payments'))).toHaveLength(1);
    expect(Object.keys(world.standIns.payments.state.charges)).toHaveLength(1);
  });

  test('starting again finds the payment that nobody reported', async () => {
    const { world, paymentId, customer, purchase, stateNow } = await atProvider();
    await finishAtProvider(world, paymentId);
    expect(await startPayment(world, customer.id, purchase)).toBe(paymentId);
    expect(await stateNow()).toBe('paid');
  });

  test('a decline allows a retry, and is refunded if it goes through after all', async () => {
    const { world, paymentId, customer, purchase, ways, gateway, stateNow } = await atProvider();
    await finishPayment(world, paymentId, 'failed');
    expect(await stateNow()).toBe('accepted');
    await pay(world, customer.id, purchase);
    await finishAtProvider(world, paymentId);
    await ways.sweep();
    expect(await stateNow()).toBe('paid');
    expect(await gateway.totals()).toEqual({ chargedCents: 77000, refundedCents: 38500 });
    expect(await noticeKindsOf(world, customer.id)).toContain('paymentRepeated');
  });

  test.each([
    ['an expired', ({ world }) => world.advance(25 * HOUR)],
    [
      'a withdrawn',
      ({ world, customer, booking }) =>
        world.call(customer.id, 'bookings', 'withdraw', { bookingId: booking.id }),
    ],
  ])('money for %s booking goes back unasked', async (_name, end) => {
    const gig = await atProvider();
    await end(gig);
    expect(await finishPayment(gig.world, gig.paymentId)).toMatchObject({
      returnedBecause: 'tooLate',
    });
    expect(await gig.stateNow()).not.toBe('paid');
    expect(await gig.gateway.totals()).toEqual({ chargedCents: 38500, refundedCents: 38500 });
    expect(await noticeKindsOf(gig.world, gig.customer.id)).toContain('paymentTooLate');
  });

  test('another amount buys nothing, and exactly that goes back', async () => {
    const { world, paymentId, gateway, stateNow } = await atProvider();
    gateway.state.charges[chargeIdOf(paymentId)].amountCents = 100;
    await finishPayment(world, paymentId);
    expect(await stateNow()).toBe('accepted');
    expect(await gateway.totals()).toEqual({ chargedCents: 100, refundedCents: 100 });
  });

  test('the sweep asks about an abandoned payment ever more rarely, and then stops', async () => {
    const { world, ways } = await atProvider();
    const nextCheckAfter = async (delay) => {
      world.advance(delay);
      await ways.sweep();
      const [{ checkAt }] = await list(world.collection('payments'));
      return checkAt && checkAt - world.now();
    };
    expect(await nextCheckAfter(4 * HOUR)).toBe(HOUR);
    expect(await nextCheckAfter(14 * DAY)).toBeNull();
  });

  test('only the customer pays or polls, and returns only to the app', async () => {
    const world = newWorld();
    const { customer, act, purchase } = await addGig(world);
    await expect(startPayment(world, act.id, purchase)).rejects.toMatchObject({
      reason: 'notAllowed',
    });
    await expect(
      world.call(customer.id, 'payments', 'createPayment', {
        ...purchase,
        returnUrl: 'otherapp://done',
      }),
    ).rejects.toMatchObject({ reason: 'malformed' });
    await startPayment(world, customer.id, purchase);
    await expect(startPayment(world, act.id, purchase)).rejects.toMatchObject({
      reason: 'notFound',
    });
    await expect(world.call(act.id, 'payments', 'getStatus', purchase)).rejects.toMatchObject({
      reason: 'notFound',
    });
  });
});
