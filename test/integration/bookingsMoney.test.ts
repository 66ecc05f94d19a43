import { describe, expect, test } from 'vitest';
import { linkPayoutAccount } from '../../dev/world/payments';
import { list } from '../../server/src/core/read';
import { bookingScene, june } from '../support/bookingScene';

const refused = (attempt, reason) => expect(attempt).rejects.toMatchObject({ reason });
const complaint = { reason: 'Nobody turned up.' };
const note = 'We read the chat.';

describe.concurrent('cancelling a paid booking', () => {
  test.each([
    ['05T17:59:59', 'customer', 38500, 0],
    ['05T18:00:00', 'customer', 19250, 15750],
    ['10T18:00:00', 'customer', 19250, 15750],
    ['10T18:00:01', 'customer', 0, 31500],
    ['12T17:00:00', 'act', 38500, 0],
  ])(
    'on June %s by the %s refunds %i and pays out %i at once',
    async (time, who, refundCents, payoutCents) => {
      const scene = await bookingScene();
      const { world, act, customer, book, step, reload, refunded, paidOut, busy, toldTo } = scene;
      const booking = await book('paid');
      await linkPayoutAccount(world, act.id);
      world.setNow(june(time));
      await step(scene[who], 'cancel', booking, { shownRefundCents: refundCents });
      await step(scene[who], 'cancel', booking, { shownRefundCents: refundCents });
      await world.sweep();
      expect(await reload(booking)).toMatchObject({
        state: 'cancelled',
        cancelledBy: scene[who].id,
        refundedCents: refundCents,
      });
      expect([await refunded(), await paidOut(), await busy()]).toEqual([
        refundCents,
        payoutCents,
        [],
      ]);
      expect(await toldTo(who === 'act' ? customer : act)).toContain(
        who === 'act' ? 'bookingCancelledByAct' : 'bookingCancelledByCustomer',
      );
    },
  );

  test('is refused if the refund is no longer the one shown, and from the start', async () => {
    const { world, customer, book, step, reload } = await bookingScene();
    const booking = await book('paid');
    await refused(step(customer, 'withdraw', booking), 'isPaid');
    world.setNow(june('05T18:00'));
    await expect(
      step(customer, 'cancel', booking, { shownRefundCents: 38500 }),
    ).rejects.toMatchObject({ reason: 'refundChanged', details: { refundCents: 19250 } });
    world.setNow(june('12T18:00'));
    await refused(step(customer, 'cancel', booking, { shownRefundCents: 0 }), 'alreadyStarted');
    expect((await reload(booking)).state).toBe('paid');
  });
});

describe.concurrent('completing', () => {
  test('schedules the payout for 48 h after the end; without an account it waits, and goes once on linking', async () => {
    const { world, act, book, step, payoutOf, paidOut, profile } = await bookingScene();
    const booking = await book('paid');
    world.setNow(june('12T21:29'));
    await refused(step(act, 'complete', booking), 'notEnded');
    world.setNow(june('12T21:30'));
    await step(act, 'complete', booking);
    expect(await payoutOf(booking)).toMatchObject({
      state: 'scheduled',
      amountCents: 31500,
      commissionCents: 3500,
      scheduledAt: june('14T21:30'),
    });
    world.setNow(june('14T21:30'));
    await world.sweep();
    expect(await payoutOf(booking)).toMatchObject({ state: 'scheduled', waitsFor: 'account' });
    await linkPayoutAccount(world, act.id);
    await world.sweep();
    expect([await paidOut(), (await profile()).gigsPlayed]).toEqual([31500, 1]);
  });

  test('happens by itself after 48 h, following a reminder before the show and one after', async () => {
    const { world, act, customer, book, reload, paidOut, toldTo } = await bookingScene();
    const booking = await book('paid');
    await linkPayoutAccount(world, act.id);
    for (const time of ['11T18:00', '14T21:29']) await world.at(june(time)).sweep();
    expect((await reload(booking)).state).toBe('paid');
    await world.at(june('14T21:30')).sweep();
    expect([(await reload(booking)).state, await paidOut()]).toEqual(['completed', 31500]);
    expect(await toldTo(customer)).toEqual(
      expect.arrayContaining(['bookingShowSoon', 'bookingWrapUp', 'bookingReviewWanted']),
    );
  });
});

describe.concurrent('a dispute', () => {
  test('opens from the start until before 48 h after the end, and stops automatic completion', async () => {
    const { world, act, customer, book, step, reload, payoutOf, toldTo } = await bookingScene();
    const [booking, missed] = [
      await book('paid'),
      await book('paid', { startAt: june('10T16:00'), endAt: june('10T18:00') }),
    ];
    world.setNow(june('12T17:59:59'));
    await refused(step(customer, 'dispute', booking, complaint), 'notStarted');
    world.setNow(june('12T18:00'));
    await refused(step(customer, 'dispute', missed, complaint), 'disputesClosed');
    await refused(step(customer, 'dispute', booking, { reason: ' ' }), 'malformed');
    await step(customer, 'dispute', booking, complaint);
    await world.at(june('30T12:00')).sweep();
    expect([(await reload(booking)).state, await payoutOf(booking)]).toEqual(['disputed', null]);
    expect(await toldTo(act)).toContain('bookingDisputed');
  });

  test.each([
    [0, 'completed', 0, 31500],
    [40, 'completed', 15400, 18900],
    [100, 'cancelled', 38500, 0],
  ])(
    'holds the payout until support decides, once: %i%% gives %s',
    async (refundPercent, state, refundCents, payoutCents) => {
      const {
        world,
        act,
        customer,
        agent,
        book,
        step,
        reload,
        refunded,
        paidOut,
        payoutOf,
        profile,
      } = await bookingScene();
      const booking = await book('paid');
      await linkPayoutAccount(world, act.id);
      world.setNow(june('13T10:00'));
      await step(act, 'complete', booking);
      await step(customer, 'dispute', booking, complaint);
      world.setNow(june('20T10:00'));
      await world.sweep();
      expect([(await payoutOf(booking)).state, await paidOut()]).toEqual(['held', 0]);

      await step(agent, 'decideDispute', booking, { refundPercent, note });
      await expect(
        step(agent, 'decideDispute', booking, { refundPercent: 10, note }),
      ).rejects.toMatchObject({ reason: 'alreadyDecided', details: { refundPercent } });
      await world.sweep();
      expect([(await reload(booking)).state, await refunded(), await paidOut()]).toEqual([
        state,
        refundCents,
        payoutCents,
      ]);
      expect((await profile()).gigsPlayed).toBe(state === 'completed' ? 1 : 0);
      expect(await list(world.collection('auditLog'))).toMatchObject([
        { adminId: agent.id, deed: 'decideDispute', targetId: booking.id },
      ]);
    },
  );

  test('is decided only by an agent who is no party to it, and is not opened again', async () => {
    const { world, customer, agent, book, step, payoutOf } = await bookingScene();
    const booking = await book('paid');
    world.setNow(june('12T19:00'));
    await refused(step(agent, 'decideDispute', booking, { refundPercent: 100, note }), 'isPaid');
    await step(customer, 'dispute', booking, complaint);
    await refused(
      step(customer, 'decideDispute', booking, { refundPercent: 100, note }),
      'notAllowed',
    );
    await world
      .collection('users')
      .doc(customer.id)
      .update({ roles: ['member', 'admin'] });
    await refused(
      step(customer, 'decideDispute', booking, { refundPercent: 100, note }),
      'ownCase',
    );
    await step(agent, 'decideDispute', booking, { refundPercent: 40, note });
    await refused(step(customer, 'dispute', booking, complaint), 'decisionIsFinal');
    expect(await payoutOf(booking)).toMatchObject({
      amountCents: 18900,
      scheduledAt: june('14T21:30'),
    });
  });
});
