import { dayIn, shiftDay } from '@footlight/domain';
import { LOGINS } from '../../dev/logins';
import { list } from '../../server/src/core/read';
import { expect, test } from '../support/browser';
import { capture } from './capture';

const { member, entertainer, admin } = LOGINS;
const IN_AUSTIN = { timezoneId: 'America/Chicago' };
const SMALL_GERMAN = { ...IN_AUSTIN, locale: 'de-DE', viewport: { width: 320, height: 640 } };
const requestPath = `/acts/${entertainer.id}/request?day=${shiftDay(dayIn(new Date(), 'America/Chicago'), 70)}`;
const press = (page, name) => page.getByRole('button', { name }).first().click();

async function captureWith(page, text, name) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await capture(page, name);
}

test('requesting a booking', async ({ open }) => {
  const page = await open(member.id, requestPath, IN_AUSTIN);
  await captureWith(page, 'Club set', 'booking-request-date');
  await press(page, /^2:00\sPM/);
  await page.getByText('Total', { exact: true }).scrollIntoViewIfNeeded();
  await capture(page, 'booking-request-time');
  await press(page, /^Continue/);
  await page.getByLabel('Venue or street address').fill('410 Alder Street');
  await press(page, 'Birthday');
  await capture(page, 'booking-request-event');
  await press(page, /^Continue/);
  await captureWith(page, 'You pay nothing yet', 'booking-request-check');
});

test("a member's bookings", async ({ open }) => {
  const page = await open(member.id, '/bookings', IN_AUSTIN);
  await captureWith(page, 'Pay within', 'bookings');
  await press(page, /Nova Reyes/);
  await captureWith(page, 'Pay to confirm', 'booking-accepted');
  await press(page, 'Back');
  await press(page, /June Calloway/);
  await press(page, 'More actions');
  await captureWith(page, 'Contact support', 'booking-menu');
  await press(page, 'Cancel booking');
  await captureWith(page, 'Your refund', 'booking-cancel');
  await press(page, 'Keep it');
  await press(page, 'Back');
  await press(page, 'Called off');
  await press(page, /Kilowatt/);
  await captureWith(page, 'Kilowatt cancelled', 'booking-cancelled-by-act');
  await press(page, 'Back');
  await press(page, 'Completed');
  await press(page, /Marty Okoye/);
  await captureWith(page, 'How was', 'booking-completed');
  await page.getByRole('radio', { name: '5 stars' }).click();
  await captureWith(page, 'Brought the house down', 'review-write');
});

test("an entertainer's gigs", async ({ open }) => {
  const page = await open(entertainer.id, '/bookings?side=entertainer', IN_AUSTIN);
  await captureWith(page, 'Answer within', 'bookings-gigs');
  await press(page, /Elena Marsh/);
  await captureWith(page, 'Accept or decline', 'booking-to-answer');
  await press(page, 'Back');
  await press(page, 'Completed');
  await press(page, /Grace Lindgren/);
  await captureWith(page, 'Marked complete', 'booking-played');
});

test('a dispute in the console', async ({ open }) => {
  const page = await open(admin.id, '/admin?section=disputes', {
    ...IN_AUSTIN,
    viewport: { width: 1360, height: 900 },
  });
  await press(page, /Low Tide/);
  await page.getByLabel('Refund in percent').fill('40');
  await captureWith(page, 'Footlight keeps', 'admin-disputes');
});

test('bookings in German on a small phone', async ({ world, open }) => {
  const page = await open(entertainer.id, '/bookings?side=entertainer', SMALL_GERMAN);
  await captureWith(page, 'Antworte binnen', 'bookings-gigs-de');
  await press(page, /Elena Marsh/);
  await captureWith(page, 'Zusagen oder ablehnen', 'booking-to-answer-de');

  const [accepted] = await list(
    world
      .collection('bookings')
      .where('customerId', '==', member.id)
      .where('state', '==', 'accepted')
      .limit(1),
  );
  const hers = await open(member.id, `/bookings/${accepted.id}`, SMALL_GERMAN);
  await captureWith(hers, 'Zahlen und bestätigen', 'booking-accepted-de');
  await hers.goto(requestPath);
  await hers.getByLabel('Beginn').fill('10:00');
  await hers.getByLabel('Ende', { exact: true }).fill('13:00');
  await captureWith(hers, 'Außerhalb der Verfügbarkeit', 'booking-request-de');
});
