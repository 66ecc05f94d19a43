import { after, DAY, dayIn, firstOfMonth, mapDeep, shiftDay, weekdayOf } from '@footlight/domain';
import { loadBooking } from '../../dev/world/bookings';
import { mailedCode } from './signInCode';
import { press, typeIn } from './studio';

/** The first day with `weekday` from the 15th of next month: always more than a week ahead. */
export function findDayNextMonth(weekday, timeZone) {
  const nextMonth = firstOfMonth(shiftDay(firstOfMonth(dayIn(new Date(), timeZone)), 31));
  const fifteenth = shiftDay(nextMonth, 14);
  return shiftDay(fifteenth, (weekday - weekdayOf(fifteenth) + 7) % 7);
}

/** Goes from the Welcome screen to the choice of roles, and returns the new account's id. */
export async function startSignUp(page, world, name) {
  const email = `${crypto.randomUUID()}@footlight.test`;
  await press(page, 'Continue with email');
  await typeIn(page, 'Email', email);
  await press(page, 'Send me a code');
  await page.getByRole('textbox', { name: 'Six-digit code' }).waitFor();
  await typeIn(page, 'Six-digit code', await mailedCode(world, email));
  await typeIn(page, 'Your name', name);
  await page.getByRole('checkbox').click();
  await press(page, 'Continue');
  return (await world.auth.getUserByEmail(email)).uid;
}

/**
 * Shifts every instant of a booking back by whole days, so that it ended in the last 24 hours.
 * The Functions emulator runs on the real clock, so time can't be advanced instead.
 */
export async function backdateBooking(world, bookingId) {
  const booking = await loadBooking(world, bookingId);
  const offsetMs = -Math.ceil((booking.endAt - world.now()) / DAY) * DAY;
  const backdated = mapDeep(booking, (value) =>
    value instanceof Date ? after(value, offsetMs) : value,
  );
  await world.collection('bookings').doc(bookingId).set(backdated);
  await world
    .collection('schedules')
    .doc(booking.entertainerId)
    .update({ busy: [{ startAt: backdated.startAt, endAt: backdated.endAt }] });
}
