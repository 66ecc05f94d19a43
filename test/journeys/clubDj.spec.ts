import { gigSpan } from '@footlight/domain';
import { actScene } from '../../dev/seed/art/actPhotos';
import { paint } from '../../dev/seed/art/canvas';
import { addBooking } from '../../dev/world/bookings';
import { pay } from '../../dev/world/payments';
import { addPerson, addVerified } from '../../dev/world/people';
import { plainPhoto } from '../../dev/world/verifications';
import { list, load } from '../../server/src/core/read';
import { sendPayout } from '../../server/src/features/payments/sendPayout';
import { requireCity } from '../../server/src/features/places/cities';
import { expect, test } from '../support/browser';
import { backdateBooking, findDayNextMonth, startSignUp } from '../support/gigJourney';
import {
  addIdentityPhotos,
  chooseFiles,
  expectDrawn,
  jpeg,
  press,
  shown,
  typeIn,
} from '../support/studio';

const DETROIT = requireCity('4990729');
const FRIDAY = 5;

test('a new club DJ gets verified, plays past midnight and is paid', async ({ world, open }) => {
  const page = await open(null, '/', {
    permissions: ['geolocation'],
    geolocation: { latitude: DETROIT.lat, longitude: DETROIT.lng },
  });
  const bookingState = page.getByTestId('booking-state').filter({ visible: true });

  const actId = await test.step('sign up as an entertainer', async () => {
    const uid = await startSignUp(page, world, 'Dana Whitlock');
    await page.getByRole('checkbox', { name: 'Entertainer' }).click();
    await press(page, 'Continue');
    await press(page, 'Use my location');
    await press(page, 'Verify my identity');
    return uid;
  });

  await test.step('send the ID check', async () => {
    await press(page, 'Start verification');
    await typeIn(page, 'Legal name', 'Dana Whitlock');
    await press(page, 'Continue');
    await page.getByLabel('Date of birth').fill('1996-03-02');
    await press(page, 'Continue');
    await addIdentityPhotos(page, await plainPhoto(), await plainPhoto());
    await press(page, 'Send for review');
    await expect(page.getByRole('heading', { name: 'In review' })).toBeVisible();
  });

  await test.step('name the act', async () => {
    await press(page, 'Open the Studio');
    await press(page, 'Create your profile');
    await typeIn(page, 'Stage name', 'Third Shift');
    await press(page, 'DJ');
    await typeIn(page, 'Bio', 'Detroit techno from midnight until the lights come on.');
    await press(page, 'Save profile');
  });

  await test.step('offer a club set', async () => {
    await expect(shown(page, 'Not published')).toBeVisible();
    await press(page, /Offer a service/);
    await typeIn(page, 'Service name', 'Club set');
    await typeIn(page, 'Rate per hour', '120');
    await typeIn(page, 'Minimum hours', '2');
    await expect(page.getByRole('group', { name: 'You take home $108.00/h' })).toBeVisible();
    await press(page, 'Save service');
  });

  await test.step('open Friday and Saturday nights until 4 AM', async () => {
    await press(page, /Set your weekly hours/);
    await press(page, /^Friday/);
    await page.getByLabel('From', { exact: true }).fill('22:00');
    await page.getByLabel('Until').fill('04:00');
    await expect(shown(page, 'Ends the next day')).toBeVisible();
    await press(page, 'Sat');
    await press(page, 'Save hours');
    await expect(page.getByRole('button', { name: /10:00\sPM – 4:00\sAM/ })).toHaveCount(2);
    await press(page, 'Back');
  });

  await test.step('add a photo and publish', async () => {
    await press(page, /Add a cover photo/);
    const photo = await paint(await actScene('dj', { head: 'flatTop', skin: 4 }, 3, false));
    await chooseFiles(page, 'Add photos or videos', jpeg('booth.jpg', photo));
    await expectDrawn(page.getByRole('button', { name: 'Photo 1, Cover' }).locator('img'));
    await press(page, 'Back');
    await press(page, 'Publish profile');
    await expect(shown(page, 'Waiting for ID check')).toBeVisible();
  });

  await test.step('be listed once support approves', async () => {
    const agent = await addVerified(world, 'admin');
    const [submission] = await list(
      world.collection('verificationSubmissions').where('userId', '==', actId),
    );
    await world.call(agent.id, 'verification', 'approve', { submissionId: submission.id });
    await expect(shown(page, 'Live in Discover')).toBeVisible();
  });

  const bookingId = await test.step('accept a request from 11 PM to 3 AM', async () => {
    // The schedule follows the weekly hours by a trigger.
    await expect
      .poll(async () => (await load(world.collection('schedules').doc(actId))).rules)
      .toHaveLength(2);
    const customer = await addPerson(world, {
      displayName: 'Theo Grant',
      city: DETROIT,
      verification: 'verified',
    });
    const { id } = await addBooking(world, {
      ...gigSpan(findDayNextMonth(FRIDAY, DETROIT.timeZone), 23 * 60, 3 * 60, DETROIT.timeZone),
      customerId: customer.id,
      act: { id: actId, serviceId: `${actId}_0` },
      street: 'The Foundry, 88 Gratiot Avenue',
      eventType: 'clubNight',
    });
    await press(page, /Theo Grant.*\$432\.00/);
    await expect(shown(page, /^Fri.*11:00\sPM – 3:00\sAM$/)).toBeVisible();
    await press(page, 'Accept · earn $432.00');
    await expect(bookingState).toHaveText('Accepted');

    await pay(world, customer.id, { kind: 'booking', id });
    await expect(bookingState).toHaveText('Paid');
    return id;
  });

  await test.step('see it as the next gig', async () => {
    await press(page, 'Back');
    await expect(page.getByRole('heading', { name: 'Next gig' })).toBeVisible();
    await press(page, /Club set.*The Foundry/);
  });

  await test.step('mark the gig complete', async () => {
    await backdateBooking(world, bookingId);
    await press(page, 'Mark complete');
    await expect(bookingState).toHaveText('Completed');
    await expect(shown(page, 'Waiting for a payout account')).toBeVisible();
  });

  await test.step('link an account and receive the payout', async () => {
    await press(page, 'Link a payout account');
    await press(page, 'Link this account');
    await expect(page.getByRole('button', { name: /\$432\.00.*Goes out/ })).toBeVisible();

    const payout = await load(world.collection('payouts').doc(`booking_${bookingId}`));
    await sendPayout(world.at(payout.scheduledAt), payout.id);
    await expect(page.getByRole('button', { name: /\$432\.00.*Sent/ })).toBeVisible();
    expect(await world.standIns.payouts.receivedBy(actId)).toBe(43200);
  });
});
