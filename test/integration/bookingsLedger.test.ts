import {
  after,
  canTakeBookingStep,
  HOUR,
  MINUTE,
  Refusal,
  splitCancellation,
} from '@footlight/domain';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { finishPayment, linkPayoutAccount, pay } from '../../dev/world/payments';
import { list } from '../../server/src/core/read';
import { bookingScene } from '../support/bookingScene';

const sum = (records) => records.reduce((total, { amountCents }) => total + amountCents, 0);

/** Worked out from the published terms, and not by the code under test. */
function platformShare({ paymentId, totalCents, payoutCents, startAt, history, decision }) {
  if (!paymentId) return 0;
  const cancel = history.find(({ step }) => step === 'cancel');
  const notice = cancel && (cancel.by === 'entertainer' ? Infinity : (startAt - cancel.at) / HOUR);
  const percent = decision?.refundPercent ?? (notice > 168 ? 100 : notice >= 48 ? 50 : 0);
  return (
    totalCents -
    Math.floor((totalCents * percent + 50) / 100) -
    Math.floor((payoutCents * (100 - percent)) / 100)
  );
}

async function expectBalanced({ world, reload, payoutOf, paidOut }, { id }) {
  const [booking, payout, refunds] = await Promise.all([
    reload({ id }),
    payoutOf({ id }),
    list(world.collection('refunds')),
  ]);
  const { chargedCents, refundedCents } = await world.standIns.payments.totals();
  const unsent = sum([...refunds, payout].filter((record) => record && record.state !== 'sent'));
  const notYetEarned =
    !payout && ['paid', 'disputed'].includes(booking.state) ? booking.payoutCents : 0;
  expect(refundedCents + (await paidOut()) + unsent + notYetEarned + platformShare(booking)).toBe(
    chargedCents,
  );
  return booking;
}

function movesFor({ world, act, customer, agent, step }, booking, { side, percent }) {
  const [person, now] = [side === 'customer' ? customer : act, world.now()];
  const { refundCents } = splitCancellation({
    quote: booking,
    startAt: booking.startAt,
    now,
    by: side,
  });
  return {
    pay: () => pay(world, customer.id, { kind: 'booking', id: booking.id }),
    payFirstAttemptLate: () => finishPayment(world, `booking_${booking.id}_1`),
    withdraw: () => step(person, 'withdraw', booking),
    cancel: () => step(person, 'cancel', booking, { shownRefundCents: refundCents }),
    complete: () => step(person, 'complete', booking),
    dispute: () => step(person, 'dispute', booking, { reason: 'It was cut short.' }),
    settle: () =>
      step(agent, 'decideDispute', booking, { refundPercent: percent, note: 'Decided.' }),
    link: () => linkPayoutAccount(world, act.id),
    sweep: () => world.sweep(),
  };
}

const turn = fc.record({
  hours: fc.constantFrom(0, 0, 1, 12, 24, 48, 'toShowEnd', 'toShowEnd'),
  side: fc.constantFrom('customer', 'entertainer'),
  percent: fc.oneof(fc.constant(100), fc.nat(100), fc.nat(100)),
  choice: fc.nat(1000),
  // Moves drawn blindly are mostly refused, and would seldom reach the later states.
  isBlind: fc.constantFrom(false, false, true),
});

const story = fc.record({
  rateCents: fc.integer({ min: 100, max: 99_999 }),
  minutes: fc.integer({ min: 20, max: 600 }),
  hoursAhead: fc.constantFrom(25, 60, 170, 240),
  startsPaid: fc.constantFrom(true, true, true, false),
  turns: fc.array(turn, { minLength: 5, maxLength: 8 }),
});

test('charged = refunded + paid out or owed + platform share, after any actions and clock moves', async () => {
  const property = fc.asyncProperty(
    story,
    async ({ rateCents, minutes, hoursAhead, startsPaid, turns }) => {
      const scene = await bookingScene({ service: { rateCents } });
      const { world, customer, book } = scene;
      const startAt = after(world.now(), hoursAhead * HOUR);
      const { id, endAt } = await book('accepted', {
        startAt,
        endAt: after(startAt, minutes * MINUTE),
      });
      await pay(world, customer.id, { kind: 'booking', id }, 'failed');
      if (startsPaid) await pay(world, customer.id, { kind: 'booking', id });

      let booking = await expectBalanced(scene, { id });
      for (const { hours, choice, isBlind, ...who } of turns) {
        world.advance(hours === 'toShowEnd' ? Math.max(0, endAt - world.now()) : hours * HOUR);
        const moves = movesFor(scene, booking, who);
        const allowed = Object.keys(moves).filter((name) =>
          [who.side, 'admin'].some((by) => canTakeBookingStep(booking, name, by, world.now())),
        );
        const names = isBlind || allowed.length === 0 ? Object.keys(moves) : allowed;
        await moves[names[choice % names.length]]().catch((error) =>
          expect(error).toBeInstanceOf(Refusal),
        );
        booking = await expectBalanced(scene, booking);
      }
    },
  );
  await fc.assert(property, {
    numRuns: Number(process.env.FOOTLIGHT_LEDGER_RUNS ?? 20),
    endOnFailure: true,
  });
}, 600_000);
