import { after, DAY, dayIn, promoterPayoutAt, showReference } from '@footlight/domain';
import { addAct } from '../../dev/world/acts';
import { addPerson, addVerified } from '../../dev/world/people';
import { buyTickets } from '../../dev/world/tickets';
import { plainPhoto } from '../../dev/world/verifications';
import { list, load } from '../../server/src/core/read';
import { indexAct } from '../../server/src/features/discover/indexAct';
import { endEvent } from '../../server/src/features/events/endEvents';
import { tiersOf } from '../../server/src/features/events/ownEvent';
import { payoutRef } from '../../server/src/features/payments/payouts';
import { sendPayout } from '../../server/src/features/payments/sendPayout';
import { nearestCity } from '../../server/src/features/places/cities';
import { expect, test } from '../support/browser';
import { copySharedUrl } from '../support/clipboard';
import { startSignUp } from '../support/gigJourney';
import { addIdentityPhotos, chooseFiles, press, shown, typeIn } from '../support/studio';

const MEMPHIS = nearestCity({ lat: 35.15, lng: -90.05 });

test('a new promoter runs an event from draft to payout', async ({ world, open }) => {
  const page = await open(null, '/', {
    timezoneId: MEMPHIS.timeZone,
    permissions: ['geolocation', 'clipboard-read', 'clipboard-write'],
    geolocation: { latitude: MEMPHIS.lat, longitude: MEMPHIS.lng },
  });

  const promoterId = await test.step('sign up as a promoter and submit an ID', async () => {
    const uid = await startSignUp(page, world, 'Odessa Grant');
    await page.getByRole('checkbox', { name: 'Promoter' }).click();
    await press(page, 'Continue');
    await press(page, 'Use my location');
    await press(page, 'Verify my identity');
    await press(page, 'Start verification');
    await typeIn(page, 'Legal name', 'Odessa Grant');
    await press(page, 'Continue');
    await page.getByLabel('Date of birth').fill('1988-09-21');
    await press(page, 'Continue');
    await addIdentityPhotos(page, await plainPhoto(), await plainPhoto());
    await press(page, 'Send for review');
    await press(page, 'Open the dashboard');
    return uid;
  });

  await test.step('write the draft while the ID is in review', async () => {
    await press(page, 'Create event');
    await typeIn(page, 'Event name', 'Delta After Dark');
    await page.getByLabel('Start date').fill(dayIn(after(world.now(), 10 * DAY), MEMPHIS.timeZone));
    await chooseFiles(page, 'Add a poster', 'client/assets/icon.png');
    await expect(page.getByRole('button', { name: 'Change poster' })).toBeVisible();
    await press(page, 'Continue');

    await typeIn(page, 'Venue name', 'The Cotton Shed');
    await typeIn(page, 'Street address', '77 Front Street');
    await press(page, 'Continue');
    await expect(shown(page, 'Step 3 of 5')).toBeVisible();
    await press(page, 'Continue');

    await expect(shown(page, 'No tickets yet')).toBeVisible();
    await press(page, 'Add a tier');
    await typeIn(page, 'Tier name', 'General');
    await typeIn(page, 'Price in USD', '20');
    await typeIn(page, 'Number of tickets', '150');
    await press(page, 'Save tier');
    await expect(shown(page, '150 of 150 left')).toBeVisible();
    await press(page, 'Continue');
    await press(page, 'Publish');
    await expect(shown(page, 'Your ID is being checked')).toBeVisible();
    await press(page, 'Not now');
  });

  const event = await test.step('publish once the ID is approved', async () => {
    const admin = await addVerified(world, 'admin');
    const submissions = world
      .collection('verificationSubmissions')
      .where('userId', '==', promoterId);
    const [{ id: submissionId }] = await list(submissions.limit(1));
    await world.call(admin.id, 'verification', 'approve', { submissionId });
    await press(page, 'Back');
    await expect(page.getByRole('button', { name: /Delta After Dark/ })).toBeVisible();
    await expect(shown(page, "We're checking your ID")).toBeHidden();
    await press(page, /Delta After Dark/);
    await press(page, 'Preview and publish');
    await press(page, 'Publish');
    const eventUrl = await copySharedUrl(page.getByRole('button', { name: 'Share event' }));
    return load(world.collection('events').doc(eventUrl.split('/').at(-1)));
  });

  await test.step('invite an act, who accepts', async () => {
    const act = await addAct(world, { city: MEMPHIS, stageName: 'Beale Street Bee' });
    await indexAct(world, act.id);
    await press(page, /^Lineup/);
    await press(page, /^Invite an act/);
    await press(page, /Beale Street Bee/);
    await expect(shown(page, 'Waiting for an answer')).toBeVisible();
    await world.call(act.id, 'events', 'answerInvitation', { eventId: event.id, accepts: true });
    await press(page, 'Done');
    await expect(page.getByRole('button', { name: 'Lineup 1 confirmed' })).toBeVisible();
  });

  await test.step('add a guest', async () => {
    await press(page, 'Guest list');
    await press(page, 'Add a guest');
    await typeIn(page, "Guest's name", 'Rio Park');
    await press(page, 'Issue 1 free ticket');
    await expect(shown(page, '1 guest ticket')).toBeVisible();
    await press(page, /^Rio Park 1 × General/);
    await press(page, /^Send the QR codes/);
    await expect(shown(page, 'Guest list: Rio Park')).toBeVisible();
    for (const title of ['Guest', 'Guest list · Delta After Dark', 'Your event']) {
      await press(page, 'Back');
      await expect(page.getByRole('heading', { name: title, exact: true })).toBeVisible();
    }
  });

  const tickets = await test.step('watch a sale arrive, and refund one ticket', async () => {
    await press(page, /^Sales and attendance/);
    const [tier] = await tiersOf(world, event.id);
    const buyer = await addPerson(world, { displayName: 'Lena Fox' });
    const order = await buyTickets(world, buyer.id, tier, 4);
    await expect(page.getByRole('group', { name: 'Net revenue' })).toContainText('$80.00');
    await press(page, /^Lena Fox/);
    await page.getByRole('button', { name: 'Refund', exact: true }).last().click();
    await press(page, 'Refund $20.00');
    await expect(page.getByRole('group', { name: 'Net $60.00' })).toBeVisible();
    await press(page, 'Back');
    return order.tickets;
  });

  await test.step('admit a buyer by reference and the guest by name', async () => {
    await press(page, 'Scan tickets');
    await typeIn(page, 'Door reference', showReference(tickets[0].reference));
    await press(page, 'Check ticket');
    await expect(page.getByRole('heading', { name: 'Admitted' })).toBeVisible();
    await press(page, 'Find by name');
    await page.getByRole('searchbox').fill('rio');
    await press(page, 'Admit');
    await expect(shown(page, '2 checked in')).toBeVisible();
    await press(page, 'Close');
    await press(page, 'Back');
    await page.getByRole('tab', { name: 'Attendance' }).click();
    await expect(shown(page, '50% of 4')).toBeVisible();
    await press(page, 'Back');
  });

  await test.step('link a payout account after the event, and get paid', async () => {
    await endEvent(world.at(event.endAt), event.id);
    await expect(page.getByRole('group', { name: 'Payout $60.00' })).toBeVisible();
    await expect(page.getByRole('button', { name: 'Delete event' })).toBeHidden();
    await press(page, 'Link a payout account');
    await press(page, 'Link this account');
    await expect(page.getByRole('button', { name: /4321.*Payout account/ })).toBeVisible();
    const payoutId = payoutRef(world, { kind: 'event', id: event.id }).id;
    await sendPayout(world.at(promoterPayoutAt(event)), payoutId);
    await expect(page.getByRole('heading', { name: 'Sent', exact: true })).toBeVisible();
    await expect(page.getByRole('button', { name: /^Delta After Dark.*\$60\.00/ })).toBeVisible();
  });
});
