import { expect, test } from 'vitest';
import { calendarEntries, isOnCalendarDay } from './entries';

const timeZone = 'America/New_York';
const span = (start, end) => ({
  startAt: new Date(`2027-06-${start}:00-04:00`),
  endAt: new Date(`2027-06-${end}:00-04:00`),
  timeZone,
});
const city = { name: 'New York City' };
const booking = (details) => ({
  ...span('12T18:00', '12T21:30'),
  id: 'r',
  state: 'paid',
  entertainerId: 'nova',
  customerName: 'Sam',
  stageName: 'Nova',
  serviceTitle: 'Club set',
  venueCity: city,
  ...details,
});
const night = {
  ...span('18T22:00', '19T04:00'),
  id: 'glow',
  title: 'Afterglow',
  promoterId: 'juno',
  city,
};
const ticket = (state) => ({ state, eventId: night.id, event: night });
const entriesOf = (uid, sources, zone = timeZone) =>
  calendarEntries(
    uid,
    { bookings: [], tickets: [], events: [], blockedDates: [], ...sources },
    zone,
  );

test("a paid booking is the customer's booking and the entertainer's performance", () => {
  const bookings = [
    booking(),
    booking({ id: 'x', state: 'cancelled' }),
    booking({ id: 'y', state: 'accepted' }),
  ];
  expect(entriesOf('sam', { bookings })).toMatchObject([{ kind: 'booking', title: 'Nova' }]);
  expect(entriesOf('nova', { bookings })).toMatchObject([{ kind: 'performance', detail: 'Sam' }]);
});

test('the valid tickets of one event are one entry', () => {
  const tickets = ['valid', 'valid', 'refunded'].map(ticket);
  expect(entriesOf('sam', { tickets })).toMatchObject([{ kind: 'ticket', ticketCount: 2 }]);
  expect(entriesOf('sam', { tickets: [ticket('cancelled')] })).toEqual([]);
});

test('a place on a lineup is a performance, unless a booking already stands for it', () => {
  expect(entriesOf('nova', { events: [night] })).toMatchObject([{ kind: 'performance' }]);
  expect(
    entriesOf('nova', { events: [night], bookings: [booking({ eventId: 'glow' })] }),
  ).toHaveLength(1);
  expect(entriesOf('juno', { events: [night, night] })).toMatchObject([{ kind: 'hosting' }]);
});

test("entries merge in order, on the venue's day wherever the reader is", () => {
  const sources = {
    tickets: [ticket('valid')],
    bookings: [booking()],
    blockedDates: [{ date: '2027-06-15', reason: null }],
  };
  expect(entriesOf('nova', sources, 'Asia/Tokyo').map(({ day, kind }) => `${day} ${kind}`)).toEqual(
    ['2027-06-12 performance', '2027-06-15 blocked', '2027-06-18 ticket'],
  );
});

test('a night marks its evening, a festival each day, and a 25-hour blocked day only itself', () => {
  const marks = (sources, days) =>
    days.filter((day) => isOnCalendarDay(entriesOf('juno', sources)[0], `2027-${day}`));
  const june = ['06-17', '06-18', '06-19', '06-20', '06-21'];
  expect(marks({ events: [night] }, june)).toEqual(['06-18']);
  expect(marks({ events: [{ ...night, ...span('18T12:00', '21T00:00') }] }, june)).toEqual([
    '06-18',
    '06-19',
    '06-20',
  ]);
  expect(
    marks({ blockedDates: [{ date: '2027-11-07', reason: null }] }, ['11-06', '11-07', '11-08']),
  ).toEqual(['11-07']);
});

test('consecutive blocked dates with one reason are one entry', () => {
  const blockedDates = ['15', '16', '17'].map((day) => ({
    date: `2027-06-${day}`,
    reason: 'Tour',
  }));
  expect(entriesOf('nova', { blockedDates })).toMatchObject([
    { kind: 'blocked', title: 'Tour', ...span('15T00:00', '18T00:00') },
  ]);
});
