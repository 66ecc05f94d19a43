import { after, HOUR } from '@footlight/domain';
import { describe, expect, test } from 'vitest';
import { AUSTIN } from '../../dev/world/cities';
import { addEvent } from '../../dev/world/events';
import { finishPayment, pay, startPayment } from '../../dev/world/payments';
import { MAX_UPCOMING_GIGS } from '../../server/src/features/bookings/acceptBooking';
import { between, bookingScene, june } from '../support/bookingScene';

const refused = (attempt, reason) => expect(attempt).rejects.toMatchObject({ reason });
const purchase = ({ id }) => ({ kind: 'booking', id });

const blockDate = (world, act, date) =>
  world
    .collection('blockedDates')
    .doc(`${act.id}_${date}`)
    .set({ entertainerId: act.id, date, reason: null });

describe.concurrent('a request', () => {
  test('freezes the price, masks the note, tells the act and is made once however often it is sent', async () => {
    const { world, act, request, reload, toldTo } = await bookingScene();
    const input = {
      requestKey: 'same-key-twice',
      note: 'Call 212-555-0142 or act@example.com',
      shownTotalCents: 38500,
    };
    const { bookingId } = await request(input);
    await world.collection('services').doc(act.serviceId).update({ rateCents: 12000 });
    expect(await request(input)).toEqual({ bookingId });
    expect(await reload({ id: bookingId })).toMatchObject({
      state: 'requested',
      totalCents: 38500,
      currency: 'USD',
      note: 'Call ••• or •••',
    });
    expect(await toldTo(act)).toEqual(['bookingRequested']);
    await expect(request({ shownTotalCents: 38500 })).rejects.toMatchObject({
      reason: 'priceChanged',
      details: { totalCents: 46200 },
    });
  });

  test("masks contact details in its copy of the service's title", async () => {
    const { book } = await bookingScene({ service: { title: 'Club set, call 212-555-0142' } });

    expect((await book('requested')).serviceTitle).toBe('Club set, call •••');
  });

  test('is refused with its own reason for each broken limit, and leaves nothing behind', async () => {
    const rules = [{ weekday: 5, startMin: 1320, endMin: 1680 }];
    const { world, act, book, request } = await bookingScene({ rules, service: { minHours: 2 } });
    await world
      .collection('schedules')
      .doc(act.id)
      .update({ blockedDates: ['2027-06-19'] });
    await refused(book('requested'), 'outsideAvailability');
    await refused(book('requested', between('18T23:00', '19T01:00')), 'outsideAvailability');
    await refused(book('requested', between('11T23:00', '12T00:50')), 'tooShort');
    await refused(book('requested', between('11T23:00', '13T01:00')), 'tooLong');
    await refused(request({}, act), 'ownAct');
    await refused(request({ serviceId: 'gone' }), 'serviceGone');
    await refused(request({ startAt: 'Saturday' }), 'malformed');
    await refused(request({ eventId: (await addEvent(world, {})).id }), 'notAllowed');
    await expect(request({ cityId: AUSTIN.id })).rejects.toMatchObject({
      reason: 'tooFarAway',
      details: { km: expect.closeTo(2433, -2), radiusKm: 80 },
    });
    expect((await world.collection('bookings').get()).size).toBe(0);

    await book('accepted', between('12T01:00', '12T03:00'));
    world.setNow(june('10T23:00:01'));
    await refused(book('requested', between('11T23:00', '12T01:00')), 'tooSoon');
  });

  test('is not doubled, and blocking from either side stops new ones but leaves a paid booking its actions', async () => {
    const { world, act, customer, rival, book, step, refunded } = await bookingScene();
    const paid = await book('paid', between('20T18:00', '20T21:30'));
    await book('requested');
    await refused(book('requested'), 'alreadyRequested');
    await world
      .collection('users')
      .doc(act.id)
      .update({ blockedUserIds: [customer.id] });
    await world
      .collection('users')
      .doc(rival.id)
      .update({ blockedUserIds: [act.id] });
    await refused(book('requested', between('13T18:00', '13T20:00')), 'blocked');
    await refused(book('requested', { customerId: rival.id }), 'blocked');
    await step(customer, 'cancel', paid, { shownRefundCents: 38500 });
    expect(await refunded()).toBe(38500);
  });

  test('needs a verified act when it is made, accepted and paid', async () => {
    const { world, act, customer, book, step, reload, refunded } = await bookingScene();
    const [asked, accepted] = [
      await book('requested'),
      await book('accepted', between('13T18:00', '13T21:30')),
    ];
    const paymentId = await startPayment(world, customer.id, purchase(accepted));
    await world.collection('users').doc(act.id).update({ verification: 'rejected' });
    await refused(book('requested', between('14T18:00', '14T20:00')), 'actUnavailable');
    await refused(step(act, 'accept', asked), 'notVerified');
    await refused(startPayment(world, customer.id, purchase(accepted)), 'actUnavailable');
    await finishPayment(world, paymentId);
    expect([(await reload(accepted)).state, await refunded()]).toEqual(['accepted', 38500]);
  });
});

describe.concurrent('answering', () => {
  test('accepting declines the clashing requests across services, and leaves one that only touches', async () => {
    const { world, act, rival, book, step, reload, toldTo, profile } = await bookingScene();
    const services = world.collection('services');
    await services
      .doc('flat')
      .set({ ...(await services.doc(act.serviceId).get()).data(), rateType: 'flat' });
    const other = { customerId: rival.id, act: { id: act.id, serviceId: 'flat' } };
    const wanted = await book('requested', between('12T20:00', '12T22:00'));
    const clashing = await book('requested', { ...other, ...between('12T19:00', '12T20:15') });
    const touching = await book('requested', { ...other, ...between('12T22:00', '12T23:00') });
    world.advance(2 * HOUR);
    await step(act, 'accept', wanted);
    await step(act, 'accept', wanted);
    expect((await reload(wanted)).history).toHaveLength(1);
    expect([(await reload(clashing)).state, (await reload(touching)).state]).toEqual([
      'declined',
      'requested',
    ]);
    expect(await toldTo(rival)).toEqual(['bookingDisplaced']);
    expect((await profile()).usualReplyMinutes).toBe(120);
    await refused(book('requested', { ...other, ...between('12T21:00', '12T22:00') }), 'slotTaken');
  });

  test('the gap between gigs counts at request, and at accept if it has grown', async () => {
    const { world, act, book, step } = await bookingScene({ gapMinutes: 60 });
    await book('accepted');
    await refused(book('requested', between('12T22:15', '12T23:30')), 'slotTaken');
    const next = await book('requested', between('12T22:30', '12T23:30'));
    await world.collection('schedules').doc(act.id).update({ gapMinutes: 90 });
    await refused(step(act, 'accept', next), 'slotTaken');
  });

  test.each(['2027-06-12', '2027-06-13'])(
    'an overnight request stays open but cannot be accepted once %s is blocked',
    async (date) => {
      const { world, act, book, step, reload } = await bookingScene();
      const booking = await book('requested', between('12T23:00', '13T02:00'));
      await blockDate(world, act, date);

      await refused(step(act, 'accept', booking), 'dateBlocked');
      expect((await reload(booking)).state).toBe('requested');
    },
  );

  test('a request that ends as a blocked date begins can be accepted', async () => {
    const { world, act, book, step, reload } = await bookingScene();
    const booking = await book('requested', between('12T21:00', '13T00:00'));
    await blockDate(world, act, '2027-06-13');

    await step(act, 'accept', booking);
    expect((await reload(booking)).state).toBe('accepted');
  });

  test("accepting is refused when the schedule's busy list is full", async () => {
    const { world, act, book, step } = await bookingScene();
    const booking = await book('requested');
    const busy = Array.from({ length: MAX_UPCOMING_GIGS }, (_, index) => ({
      startAt: after(june('20T00:00'), index * HOUR),
      endAt: after(june('20T01:00'), index * HOUR),
    }));
    await world.collection('schedules').doc(act.id).update({ busy });

    await refused(step(act, 'accept', booking), 'scheduleFull');
  });

  test('only the act answers, and a declined or withdrawn request says so', async () => {
    const { act, customer, rival, agent, book, step, reload, busy, toldTo } = await bookingScene();
    const first = await book('requested');
    for (const person of [customer, rival, agent])
      await refused(step(person, 'accept', first), 'notAllowed');
    await step(act, 'decline', first, { reason: 'Write to act@example.com' });
    expect(await reload(first)).toMatchObject({ state: 'declined', reason: 'Write to •••' });
    await refused(step(customer, 'withdraw', first), 'isDeclined');
    await refused(step(rival, 'withdraw', first), 'notAllowed');

    const second = await book('accepted');
    await step(customer, 'withdraw', second);
    expect(await reload(second)).toMatchObject({ state: 'cancelled', cancelledBy: customer.id });
    expect(await busy()).toEqual([]);
    expect(await toldTo(act)).toContain('bookingWithdrawn');
  });
});

describe.concurrent('deadlines and paying', () => {
  test('an unanswered request brings one reminder, and expires after 48 h without waiting for the sweep', async () => {
    const { world, act, customer, book, step, reload, toldTo } = await bookingScene();
    const booking = await book('requested');
    world.advance(36 * HOUR);
    await world.sweep();
    await world.sweep();
    expect((await toldTo(act)).sort()).toEqual(['bookingReplyDue', 'bookingRequested']);
    world.advance(12 * HOUR);
    await refused(step(act, 'accept', booking), 'isExpired');
    expect((await reload(booking)).state).toBe('expired');
    expect(await toldTo(customer)).toEqual(['bookingUnanswered']);
  });

  test('an unpaid booking frees its time after 24 h, and money that comes later goes back', async () => {
    const { world, customer, rival, book, reload, refunded, busy, toldTo } = await bookingScene();
    const booking = await book('accepted');
    const paymentId = await startPayment(world, customer.id, purchase(booking));
    world.advance(18 * HOUR);
    await world.sweep();
    world.advance(6 * HOUR);
    await book('accepted', { customerId: rival.id });
    await finishPayment(world, paymentId);
    expect([(await reload(booking)).state, await refunded(), (await busy()).length]).toEqual([
      'expired',
      38500,
      1,
    ]);
    expect(await toldTo(customer)).toEqual(
      expect.arrayContaining(['bookingPaymentDue', 'bookingUnpaid']),
    );
  });

  test('a failed payment keeps it accepted, a retry pays, and a second payment goes back', async () => {
    const { world, act, customer, book, reload, refunded, toldTo } = await bookingScene();
    const booking = await book('accepted');
    const failed = await pay(world, customer.id, purchase(booking), 'failed');
    expect((await reload(booking)).state).toBe('accepted');
    const { id: paymentId } = await pay(world, customer.id, purchase(booking));
    await finishPayment(world, failed.id);
    expect(await reload(booking)).toMatchObject({ state: 'paid', paymentId, refundedCents: 0 });
    expect(await refunded()).toBe(38500);
    expect(await toldTo(act)).toContain('bookingPaid');
  });

  test('a flat ¥10,000 reaches the gateway as 11000 JPY', async () => {
    const { world, book } = await bookingScene(
      { service: { rateType: 'flat', rateCents: 10000 } },
      { currency: 'JPY' },
    );
    await book('paid');
    expect(Object.values(world.standIns.payments.state.charges)).toMatchObject([
      { amountCents: 11000, currency: 'JPY' },
    ]);
  });
});
