import { expect, test } from 'vitest';
import { after, HOUR } from '../core';
import { bookingAfter } from './bookingAfter';
import type { BookingActor, BookingState } from './records';
import {
  BOOKING_TRANSITIONS,
  bookingDeadline,
  canTakeBookingStep,
  type BookingProgress,
} from './transitions';

const startAt = new Date('2027-06-12T18:00:00-04:00');
const hour = (fromStart: number) => after(startAt, fromStart * HOUR);
const bookingIn = (state: BookingState, asked = -200, accepted = -190): BookingProgress => ({
  state,
  startAt,
  endAt: hour(3),
  createdAt: hour(asked),
  acceptedAt: hour(accepted),
  decision: null,
});
const STEPS = [...new Set(BOOKING_TRANSITIONS.map(({ step }) => step))];

test.each([
  ['requested', -199, 'withdraw', 'accept decline'],
  ['requested', -152, '', ''],
  ['accepted', -167, 'withdraw pay', 'withdraw'],
  ['accepted', -166, '', ''],
  ['paid', -1, 'cancel', 'cancel'],
  ['paid', 0, 'dispute', 'cancel dispute'],
  ['paid', 3, 'complete dispute', 'complete dispute'],
  ['paid', 51, '', ''],
  ['completed', 50.99, 'dispute', 'dispute'],
  ['completed', 51, '', ''],
  ['disputed', 4, '', ''],
  ['cancelled', -1, '', ''],
  ['declined', -199, '', ''],
  ['expired', -100, '', ''],
] as const)(
  '%s, %d h from the start: the customer may "%s", the act "%s"',
  (state, hours, customer, entertainer) => {
    const stepsOf = (by: BookingActor) =>
      STEPS.filter((step) => canTakeBookingStep(bookingIn(state), step, by, hour(hours))).join(' ');
    expect([stepsOf('customer'), stepsOf('entertainer')]).toEqual([customer, entertainer]);
  },
);

test('neither deadline runs past the start', () => {
  expect(bookingDeadline(bookingIn('requested', -30))?.at).toEqual(startAt);
  expect(bookingDeadline(bookingIn('accepted', -30, -5))?.at).toEqual(startAt);
});

test('no sequence of steps makes a history longer than five', () => {
  const instants = [-199, -1, 1, 4].map(hour);
  function getLongestHistory(booking) {
    const successors = BOOKING_TRANSITIONS.flatMap((transition) => {
      const [by] = transition.by;
      const now = instants.find((instant) =>
        canTakeBookingStep(booking, transition.step, by, instant),
      );
      const decision = by === 'admin' ? { refundPercent: 40 } : booking.decision;
      return now ? [bookingAfter(booking, { transition, by, decision }, now)] : [];
    });
    return Math.max(booking.history.length, ...successors.map(getLongestHistory));
  }

  expect(getLongestHistory({ ...bookingIn('requested'), history: [] })).toBe(5);
});
