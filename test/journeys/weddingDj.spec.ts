import { coverOf, gigSpan } from '@footlight/domain';
import { drawGallery } from '../../dev/seed/actMedia';
import { AUSTIN_ACTS } from '../../dev/seed/acts';
import { addAct } from '../../dev/world/acts';
import { say } from '../../dev/world/chats';
import { list } from '../../server/src/core/read';
import { pairConversationId } from '../../server/src/features/chat/conversations';
import { indexAct } from '../../server/src/features/discover/indexAct';
import { requireCity } from '../../server/src/features/places/cities';
import { expect, test } from '../support/browser';
import { payAtProvider } from '../support/checkout';
import { backdateBooking, findDayNextMonth, startSignUp } from '../support/gigJourney';
import { press, shown, typeIn } from '../support/studio';

const SAVANNAH = requireCity('4221552');
const SATURDAY = 6;

let weddingDj;
let fridayDj;

async function addListedDj(world, plan, rosterIndex) {
  // The suffix tells apart the acts of repeats that run in parallel.
  const stageName = `${plan.stageName} ${test.info().parallelIndex}`;
  const act = await addAct(world, { ...plan, city: SAVANNAH, stageName });
  const gallery = await drawGallery(
    world,
    { ...AUSTIN_ACTS[rosterIndex], id: act.id },
    rosterIndex,
  );
  for (const item of gallery) await world.collection('media').doc(item.id).set(item);
  await world.collection('entertainerProfiles').doc(act.id).update(coverOf(gallery));
  await indexAct(world, act.id);
  return act;
}

test.beforeEach(async ({ world }) => {
  weddingDj = await addListedDj(
    world,
    {
      stageName: 'Marsh Lights',
      service: {
        title: 'Wedding, full evening',
        rateType: 'flat',
        rateCents: 120000,
        minHours: 4,
        description: 'Sound and lights included',
      },
      rules: [{ weekday: SATURDAY, startMin: 14 * 60, endMin: 25 * 60 }],
    },
    0,
  );
  fridayDj = await addListedDj(
    world,
    {
      stageName: 'River Street',
      rules: [{ weekday: 5, startMin: 18 * 60, endMin: 23 * 60 }],
    },
    1,
  );
});

test.afterEach(async ({ world }) => {
  for (const { id } of [weddingDj, fridayDj]) await world.call(id, 'acts', 'pause', {});
});

test('a new member hires a DJ for a wedding and reviews the gig', async ({ world, open }) => {
  const weddingDay = findDayNextMonth(SATURDAY, SAVANNAH.timeZone);
  const page = await open(null);
  const bookingState = page.getByTestId('booking-state').filter({ visible: true });

  const memberId = await test.step('sign up and choose a city', async () => {
    const uid = await startSignUp(page, world, 'Maya Brooks');
    await expect(page.getByRole('heading', { name: 'What brings you here?' })).toBeVisible();
    await press(page, 'Continue');
    await page.getByRole('searchbox').fill('savannah');
    await press(page, /^Savannah Georgia/);
    await press(page, "I'll do it later");
    await expect(page.getByRole('heading', { name: 'DJs' })).toBeVisible();
    return uid;
  });

  await test.step('find the DJ who is free on the day', async () => {
    await press(page, 'Date');
    const dayCell = page.getByTestId(`day-${weddingDay}`);
    await page.getByTestId(/^day-/).first().waitFor();
    // The grid opens on tomorrow's month, which on a month's last day is already the next one.
    if (!(await dayCell.isVisible()))
      await page
        .getByRole('button', { name: /^\w+ 20\d\d$/ })
        .last()
        .click();
    await dayCell.click();
    const card = page.getByRole('link', { name: weddingDj.stageName });
    await expect(card).toHaveText(/free on.*\$1,200/);
    await expect(page.getByRole('link', { name: fridayDj.stageName })).toHaveCount(0);
    await card.click();
    await expect(shown(page, 'Wedding, full evening')).toBeVisible();
  });

  await test.step('ask a question first', async () => {
    await press(page, 'Message');
    await typeIn(page, 'Message', 'Can you play our first dance?');
    await press(page, 'Send');
    const conversationId = pairConversationId([memberId, weddingDj.id]);
    await expect
      .poll(() => list(world.collection('conversations/*/messages', conversationId)))
      .toHaveLength(1);
    await say(world, weddingDj.id, conversationId, 'Gladly. Send me the song.');
    await expect(shown(page, 'Gladly. Send me the song.').first()).toBeVisible();
    await press(page, 'Back');
  });

  const bookingId =
    await test.step('request the evening, with the day already chosen', async () => {
      await press(page, 'Request booking');
      await press(page, /^7:00\sPM/);
      await page.getByLabel('End time').fill('00:30');
      await press(page, 'Continue · $1,320.00');
      await typeIn(page, 'Venue or street address', 'Oak Hall, 12 Bull Street');
      await press(page, 'Wedding');
      await typeIn(page, 'Note (optional)', '120 guests. First dance at eight.');
      await press(page, 'Continue · $1,320.00');
      await press(page, 'Send request · $1,320.00');
      await expect(bookingState).toHaveText('Requested');

      const [booking] = await list(
        world.collection('bookings').where('customerId', '==', memberId),
      );
      expect(booking).toMatchObject(gigSpan(weddingDay, 19 * 60, 30, SAVANNAH.timeZone));
      return booking.id;
    });

  await test.step('come back from the calendar and pay', async () => {
    await press(page, 'Back');
    await expect(page.getByRole('button', { name: 'Request booking' })).toBeVisible();
    await press(page, 'Back');
    await page.getByRole('tab', { name: 'Calendar' }).click();
    await expect(shown(page, 'Not confirmed yet')).toBeVisible();
    await world.call(weddingDj.id, 'bookings', 'accept', { bookingId });
    await press(page, /^Pay to confirm your booking/);
    await press(page, 'Pay $1,320.00');
    await payAtProvider(page);
    await expect(bookingState).toHaveText('Paid');
  });

  await test.step('see it in the calendar', async () => {
    await press(page, 'Back');
    await page.getByRole('tab', { name: 'Calendar' }).click();
    await press(page, /Marsh Lights.*7:00\sPM – 12:30\sAM/);
    await expect(bookingState).toHaveText('Paid');
  });

  await test.step('complete the booking after the wedding, and review it', async () => {
    await backdateBooking(world, bookingId);
    await press(page, 'Mark complete');
    await expect(bookingState).toHaveText('Completed');
    await page.getByRole('radio', { name: '5 stars' }).click();
    await typeIn(page, 'Your review (optional)', 'Nobody sat down all night.');
    await press(page, 'Post review');
    await expect(page.getByRole('img', { name: '5 out of 5 stars' })).toBeVisible();
  });

  await test.step("find the review on the DJ's profile", async () => {
    await press(page, 'More actions');
    await press(page, 'View profile');
    await expect(page.getByRole('group', { name: '5.0 ★ 1 review' })).toBeVisible();
    await expect(page.getByRole('group', { name: '1 gig played' })).toBeVisible();
  });
});
