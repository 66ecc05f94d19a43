import { after, HOUR, MINUTE } from '@footlight/domain';
import { describe, expect, test } from 'vitest';
import { exhaustRetries, linkPayoutAccount } from '../../dev/world/payments';
import { addPerson, addVerified } from '../../dev/world/people';
import { list } from '../../server/src/core/read';
import { departure } from '../../server/src/features/payments/departure';
import { sendPayouts, sendRefunds } from '../../server/src/features/payments/jobs';
import { sendWaitingPayouts } from '../../server/src/features/payments/sendPayout';
import { addGig, addPlayedGig, noticeKindsOf } from '../support/money';
import { newWorld } from '../support/world';

async function cancelledWith(fault, world = newWorld(), plan = {}) {
  const { customer, booking } = await addGig(world, { ...plan, state: 'paid' });
  await world.standIns.payments.disturb({ method: 'refund', ...fault });
  await world.call(customer.id, 'bookings', 'cancel', {
    bookingId: booking.id,
    shownRefundCents: 38500,
  });
  await sendRefunds(world);
  return { world, customer, refund: async () => (await list(world.collection('refunds')))[0] };
}

async function played({ isLinked = true } = {}) {
  const world = newWorld();
  const gig = await addPlayedGig(world);
  if (isLinked) await linkPayoutAccount(world, gig.act.id);
  return { ...gig, world, received: () => world.standIns.payouts.receivedBy(gig.act.id) };
}

const countOf = async (world, uid, kind) =>
  (await noticeKindsOf(world, uid)).filter((each) => each === kind).length;

describe.concurrent('refunds', () => {
  test('one that timed out after succeeding is not paid twice', async () => {
    const { world, customer, refund } = await cancelledWith({ mode: 'timeOut', times: 1 });
    expect(await refund()).toMatchObject({ state: 'sending', failures: 1 });
    world.advance(MINUTE);
    await sendRefunds(world);
    expect((await world.standIns.payments.totals()).refundedCents).toBe(38500);
    expect(await list(world.collection('payments'))).toMatchObject([
      { refundedCents: 38500, refundDueCents: 0 },
    ]);
    expect(await countOf(world, customer.id, 'refundSent')).toBe(1);
  });

  test('five failures hand it to support, whose retry is logged', async () => {
    const { world, customer, refund } = await cancelledWith({ mode: 'fail' });
    const agent = await addVerified(world, 'admin');
    await exhaustRetries(world);
    const { id, ...stuck } = await refund();
    expect(stuck).toMatchObject({ state: 'failed', failures: 5, dueAt: null });
    expect(await departure.waitsFor(world, customer.id)).toEqual(['unsentMoney']);

    const retry = (uid) => world.call(uid, 'payments', 'retrySending', { kind: 'refund', id });
    await expect(retry(customer.id)).rejects.toMatchObject({ reason: 'notAllowed' });
    expect(await retry(agent.id)).toEqual({ state: 'failed' });
    await world.standIns.payments.calm();
    expect(await retry(agent.id)).toEqual({ state: 'sent' });
    await expect(retry(agent.id)).rejects.toMatchObject({ reason: 'alreadyRetried' });
    expect(await list(world.collection('auditLog'))).toHaveLength(2);
    expect(await countOf(world, customer.id, 'refundDelayed')).toBe(1);
    expect(await departure.waitsFor(world, customer.id)).toEqual([]);
  });

  test('an agent cannot retry their own', async () => {
    const world = newWorld();
    const customer = await addVerified(world, 'admin');
    const { refund } = await cancelledWith({ mode: 'fail' }, world, { customer });
    await expect(
      world.call(customer.id, 'payments', 'retrySending', {
        kind: 'refund',
        id: (await refund()).id,
      }),
    ).rejects.toMatchObject({ reason: 'ownMoney' });
  });
});

describe.concurrent('payouts', () => {
  test('one goes 48 hours after the gig, once, however the sweeps overlap', async () => {
    const { world, act, booking, received } = await played();
    const due = after(booking.endAt, 48 * HOUR);
    await sendPayouts(world.at(after(due, -1)));
    expect(await received()).toBe(0);
    await Promise.all([sendPayouts(world.at(due)), sendPayouts(world.at(due))]);
    expect(await received()).toBe(31500);
    expect(await countOf(world, act.id, 'payoutSent')).toBe(1);
  });

  test('without an account it waits, says so once, and goes on linking', async () => {
    const { world, act, payout, received } = await played({ isLinked: false });
    await exhaustRetries(world);
    expect(await payout()).toMatchObject({ state: 'scheduled', waitsFor: 'account', failures: 0 });
    expect(await countOf(world, act.id, 'payoutNeedsAccount')).toBe(1);
    expect(await world.call(act.id, 'payments', 'confirmPayoutLink', {})).toEqual({
      isLinked: false,
    });
    await linkPayoutAccount(world, act.id);
    await linkPayoutAccount(world, act.id);
    expect(await payout()).toMatchObject({ state: 'sent', waitsFor: null });
    expect(await received()).toBe(31500);
  });

  test('an account is found although the payee never came back to the app', async () => {
    const { world, act, received } = await played({ isLinked: false });
    await sendPayouts(world);
    await world.standIns.payouts.link(act.id);
    world.advance(HOUR);
    await sendPayouts(world);
    expect(await received()).toBe(31500);
  });

  test('it is held while the verification is revoked', async () => {
    const { world, act, payout, received } = await played();
    const user = world.collection('users').doc(act.id);
    await user.update({ verification: 'rejected' });
    await sendPayouts(world);
    await linkPayoutAccount(world, act.id);
    expect(await payout()).toMatchObject({ state: 'scheduled', waitsFor: 'verification' });
    expect(await received()).toBe(0);
    await user.update({ verification: 'verified' });
    await sendWaitingPayouts(world, act.id);
    expect(await received()).toBe(31500);
  });

  test('a dispute holds it, and the decided share goes', async () => {
    const { world, customer, booking, received } = await played();
    const [bookingId, agent] = [booking.id, await addVerified(world, 'admin')];
    await world
      .at(after(booking.endAt, 2 * HOUR))
      .call(customer.id, 'bookings', 'dispute', { bookingId, reason: 'Left an hour early.' });
    await sendPayouts(world);
    expect(await received()).toBe(0);
    await world.call(agent.id, 'bookings', 'decideDispute', {
      bookingId,
      refundPercent: 40,
      note: 'Confirmed.',
    });
    await sendPayouts(world);
    expect(await received()).toBe(18900);
  });

  test('one that always timed out is retried by support and arrives once', async () => {
    const { world, payoutId: id, payout, received } = await played();
    const agent = await addVerified(world, 'admin');
    await world.standIns.payouts.disturb({ method: 'send', mode: 'timeOut', times: 5 });
    await exhaustRetries(world);
    expect((await payout()).state).toBe('failed');
    expect(await world.call(agent.id, 'payments', 'retrySending', { kind: 'payout', id })).toEqual({
      state: 'sent',
    });
    expect(await received()).toBe(31500);
  });

  test('a Member who is owed nothing links no account', async () => {
    const world = newWorld();
    const { id } = await addPerson(world);
    await expect(
      world.call(id, 'payments', 'startPayoutLink', { returnUrl: 'footlight://earnings' }),
    ).rejects.toMatchObject({
      reason: 'notAllowed',
    });
  });

  test('leaving waits for it, and then keeps the amounts without the name or the account', async () => {
    const { world, act } = await played();
    expect(await departure.waitsFor(world, act.id)).toEqual(['unsentMoney']);
    await sendPayouts(world);
    expect(await departure.waitsFor(world, act.id)).toEqual([]);
    await departure.erase(world, act.id);
    const kept = await Promise.all(
      ['payments', 'payouts', 'payoutAccounts'].map((name) => list(world.collection(name))),
    );
    expect(kept).toMatchObject([[{ amountCents: 38500 }], [{ amountCents: 31500 }], []]);
    expect(JSON.stringify(kept)).not.toContain(act.stageName);
  });
});
