import { describe, expect, test } from 'vitest';
import { finishPayment, linkPayoutAccount, startPayment } from '../../dev/world/payments';
import { sendPayouts } from '../../server/src/features/payments/jobs';
import { between, bookingScene, june } from '../support/bookingScene';

const outcomes = async (attempts) =>
  (await Promise.allSettled(attempts)).map(({ status, reason }) =>
    status === 'fulfilled' ? 'done' : (reason.reason ?? reason),
  );

describe.concurrent('at the same moment', () => {
  test('two accepts for one time book it once', async () => {
    const { act, rival, book, step, reload, busy } = await bookingScene();
    const requests = [
      await book('requested'),
      await book('requested', { customerId: rival.id, ...between('12T20:00', '12T23:00') }),
    ];
    const results = await outcomes(requests.map((request) => step(act, 'accept', request)));
    expect(results.sort()).toEqual(['done', 'isDeclined']);
    expect((await Promise.all(requests.map(reload))).map(({ state }) => state).sort()).toEqual([
      'accepted',
      'declined',
    ]);
    expect(await busy()).toHaveLength(1);
  });

  test('a request sent twice makes one booking', async () => {
    const { act, request, toldTo } = await bookingScene();
    const [first, second] = await Promise.all(
      [1, 2].map(() => request({ requestKey: 'double-tap' })),
    );
    expect(second).toEqual(first);
    expect(await toldTo(act)).toEqual(['bookingRequested']);
  });

  test('calling off against paying ends paid, or cancelled with all the money back', async () => {
    const { world, act, customer, book, step, reload, refunded, busy } = await bookingScene();
    const booking = await book('accepted');
    const paymentId = await startPayment(world, customer.id, { kind: 'booking', id: booking.id });
    const results = await outcomes([
      step(act, 'withdraw', booking),
      finishPayment(world, paymentId),
    ]);
    expect([
      ['isPaid', 'done', 'paid', 0, 1],
      ['done', 'done', 'cancelled', 38500, 0],
    ]).toContainEqual([
      ...results,
      (await reload(booking)).state,
      await refunded(),
      (await busy()).length,
    ]);
  });

  test('both sides cancelling makes one refund', async () => {
    const { world, act, customer, book, step, refunded, payoutOf } = await bookingScene();
    const booking = await book('paid');
    world.setNow(june('09T18:00'));
    const results = await outcomes([
      step(customer, 'cancel', booking, { shownRefundCents: 19250 }),
      step(act, 'cancel', booking, { shownRefundCents: 38500 }),
    ]);
    expect([
      ['done', 'isCancelled', 19250, 15750],
      ['isCancelled', 'done', 38500, undefined],
    ]).toContainEqual([...results, await refunded(), (await payoutOf(booking))?.amountCents]);
  });

  test.each(['together', 'payout first'])(
    'a last-second dispute and the payout never both happen: %s',
    async (order) => {
      const { world, act, customer, book, step, reload, paidOut } = await bookingScene();
      const booking = await book('paid');
      await linkPayoutAccount(world, act.id);
      world.setNow(june('14T21:29:59'));
      await step(act, 'complete', booking);
      const payingOut = sendPayouts(world.at(june('14T21:30')));
      if (order === 'payout first') await payingOut;
      const [result] = await outcomes([
        step(customer, 'dispute', booking, { reason: 'Left an hour early.' }),
        payingOut,
      ]);
      expect([
        ['done', 'disputed', 0],
        ['disputesClosed', 'completed', 31500],
      ]).toContainEqual([result, (await reload(booking)).state, await paidOut()]);
    },
  );

  test('two decisions on one dispute make one refund', async () => {
    const { world, customer, agent, book, step, reload, refunded } = await bookingScene();
    const booking = await book('paid');
    world.setNow(june('13T12:00'));
    await step(customer, 'dispute', booking, { reason: 'Left an hour early.' });
    const results = await outcomes(
      [40, 100].map((refundPercent) =>
        step(agent, 'decideDispute', booking, { refundPercent, note: 'Decided.' }),
      ),
    );
    expect(results.sort()).toEqual(['alreadyDecided', 'done']);
    expect(await refunded()).toBe(385 * (await reload(booking)).decision.refundPercent);
  });

  test('two reviews of one booking count once', async () => {
    const { world, act, customer, book, step, profile } = await bookingScene();
    const booking = await book('paid');
    world.setNow(june('13T12:00'));
    await step(act, 'complete', booking);
    const results = await outcomes(
      [3, 5].map((rating) =>
        world.call(customer.id, 'reviews', 'write', { bookingId: booking.id, rating, text: '' }),
      ),
    );
    expect(results.sort()).toEqual(['alreadyReviewed', 'done']);
    expect((await profile()).ratingCount).toBe(1);
  });
});
