import { expect, test } from 'vitest';
import { recentMonths } from '../calendar';
import { pendingEarnings, sentByMonth } from './earnings';
import { payoutStatus } from './payouts';

const READY = { hasAccount: true, isVerified: true };
const gig = (id, state = 'paid') => ({
  id,
  state,
  endAt: new Date('2027-06-12T21:30:00-04:00'),
  subtotalCents: 35000,
  payoutCents: 31500,
});

test('a paid gig is expected 48 hours after it ends, less the commission', () => {
  expect(pendingEarnings([gig('r')], [], READY)).toMatchObject([
    {
      status: 'upcoming',
      amountCents: 31500,
      commissionCents: 3500,
      payoutAt: new Date('2027-06-14T21:30:00-04:00'),
    },
  ]);
});

test('a disputed gig counts once, with or without a payout', () => {
  const held = { id: 'booking_a', state: 'held', sentAt: null, scheduledAt: new Date(0) };
  const earnings = pendingEarnings([gig('a', 'disputed'), gig('b', 'disputed')], [held], READY);
  expect(earnings.map(({ id, status }) => `${id} ${status}`)).toEqual([
    'booking_a held',
    'booking_b held',
  ]);
});

test.each([
  ['scheduled', READY, 'scheduled'],
  ['scheduled', { ...READY, hasAccount: false }, 'account'],
  ['scheduled', { hasAccount: false, isVerified: false }, 'verification'],
  ['sent', { hasAccount: false, isVerified: false }, 'sent'],
  ['held', { ...READY, hasAccount: false }, 'held'],
])('a %s payout of %o shows as %s', (state, standing, status) => {
  expect(payoutStatus({ state }, standing)).toBe(status);
});

test("months are the reader's, and run across New Year", () => {
  const payouts = [{ sentAt: new Date('2027-01-01T03:00:00Z'), amountCents: 100 }];
  expect(sentByMonth(payouts, recentMonths('2027-01-31', 3), 'America/New_York')).toEqual([
    { month: '2026-11-01', amountCents: 0 },
    { month: '2026-12-01', amountCents: 100 },
    { month: '2027-01-01', amountCents: 0 },
  ]);
});
