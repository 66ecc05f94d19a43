import { after, DAY, MINUTE } from '@footlight/domain';
import { randomUUID } from 'node:crypto';
import { drawPortrait } from '../../dev/seed/art/portrait';
import { drawIdCard } from '../../dev/seed/idCard';
import { addAct } from '../../dev/world/acts';
import { say, sendPhoto } from '../../dev/world/chats';
import { addEvent } from '../../dev/world/events';
import { linkPayoutAccount, markFailed } from '../../dev/world/payments';
import { addPerson } from '../../dev/world/people';
import { buyTickets } from '../../dev/world/tickets';
import { addSubmission } from '../../dev/world/verifications';
import { list } from '../../server/src/core/read';
import { setAdminRole } from '../../server/src/features/admin/setAdminRole';
import { expect, test } from '../support/browser';
import { startSignUp } from '../support/gigJourney';
import { addGig, addPlayedGig } from '../support/money';
import { expectDrawn, press, shown, typeIn } from '../support/studio';

const PHONE = { width: 390, height: 844 };
const DESKTOP = { width: 1280, height: 800 };

async function addQuestions(world) {
  const [guest, host] = await Promise.all([
    addPerson(world, { displayName: 'Priya Nair' }),
    addPerson(world, { displayName: 'Tomas Weber' }),
  ]);
  const event = await addEvent(world, { title: 'Cellar Sessions' });
  const order = await buyTickets(world, guest.id, event.tiers[0], 2);
  await world.call(guest.id, 'support', 'ask', {
    key: randomUUID(),
    orderId: order.id,
    body: 'I bought these for the wrong night. Can I get my money back?',
  });
  const { booking } = await addGig(world, {
    customer: host,
    stageName: 'Brass Tacks',
    state: 'paid',
  });
  await world.call(host.id, 'support', 'ask', {
    key: randomUUID(),
    bookingId: booking.id,
    body: 'Did my payment go through?',
  });
  return guest;
}

async function addIdCheck(world) {
  const [legalName, dob] = ['Mara Lindgren', '1994-09-17'];
  const applicant = await addPerson(world, {
    displayName: legalName,
    roles: ['member', 'entertainer'],
  });
  const selfie = await drawPortrait(legalName);
  const idImage = await drawIdCard(selfie, legalName, dob);
  await addSubmission(world, applicant.id, { legalName, dob, selfie, idImage });
}

async function addReport(world) {
  const [member, act] = await Promise.all([
    addPerson(world, { displayName: 'Elif Demir' }),
    addAct(world, { stageName: 'Cash Only' }),
  ]);
  const { conversationId } = await world.call(member.id, 'chat', 'open', { actId: act.id });
  await say(
    world.at(after(world.now(), -MINUTE)),
    member.id,
    conversationId,
    'Are you free in May?',
  );
  await sendPhoto(
    world,
    act.id,
    conversationId,
    'Hand the cash to my cousin.',
    await drawPortrait('cousin'),
  );
  const messages = world.collection('conversations/*/messages', conversationId);
  const [message] = await list(messages.where('authorId', '==', act.id));
  await world.call(member.id, 'support', 'report', {
    targetType: 'message',
    targetId: message.id,
    conversationId,
    reason: 'offPlatform',
    note: 'He refuses to use the app.',
  });
}

async function addDispute(world) {
  const customer = await addPerson(world, { displayName: 'Hana Sato' });
  const { booking } = await addGig(world.at(after(world.now(), -6 * DAY)), {
    customer,
    stageName: 'Half Set',
    state: 'paid',
    inDays: 5,
  });
  await world.call(customer.id, 'bookings', 'dispute', {
    bookingId: booking.id,
    reason: 'They packed up halfway through the party.',
  });
}

async function addFailedPayout(world) {
  const { act, payoutId } = await addPlayedGig(world, {
    stageName: 'Late Cheque',
    service: { title: 'Rooftop set' },
  });
  await markFailed(world, 'payouts', payoutId);
  await linkPayoutAccount(world, act.id);
  return act;
}

/** Other tests' cases share the queues, so the row may be past the first page. */
async function openCase(page, name) {
  const row = page.getByRole('button', { name }).first();
  const showMore = page.getByRole('button', { name: 'Show more' });
  await expect(async () => {
    if (await showMore.isVisible()) await showMore.click({ timeout: 1000 });
    await expect(row).toBeVisible({ timeout: 1000 });
  }).toPass({ timeout: 60_000 });
  await row.click();
}

test('a new agent works a support shift', async ({ world, open }, testInfo) => {
  const [guest, payee] = await Promise.all([
    addQuestions(world),
    addFailedPayout(world),
    addIdCheck(world),
    addReport(world),
    addDispute(world),
  ]);
  const page = await open(null, '/', { viewport: PHONE });

  const getTab = (name) => page.getByRole('tab', { name });
  const expectScreen = async (text) => {
    await expect(shown(page, text).first()).toBeVisible();
    await expect(page.getByTestId('skeleton').filter({ visible: true })).toHaveCount(0);
    const path = testInfo.outputPath(`${String(testInfo.attachments.length).padStart(2, '0')}.png`);
    await page.screenshot({ path });
    await testInfo.attach(String(text), { path });
  };
  const sendReply = async (text) => {
    await typeIn(page, 'Message', text);
    await press(page, 'Send');
    await expect(page.getByRole('button', { name: text })).toBeVisible();
  };

  const agentId = await test.step('sign up by email code', async () => {
    const uid = await startSignUp(page, world, 'Greta Holm');
    await expectScreen('What brings you here?');
    await press(page, 'Continue');
    await press(page, 'Skip for now');
    await press(page, "I'll do it later");
    await getTab('Profile').click();
    return uid;
  });

  await test.step('the operator grants the admin role', async () => {
    const { email } = await world.auth.getUser(agentId);
    expect(await setAdminRole(world, { email, isAdmin: true })).toBe('changed');
    await expectScreen(/\d+ waiting/);
  });

  await test.step("answer a question in the phone's Support inbox", async () => {
    await press(page, /^Support inbox/);
    await expectScreen('Answered');
    await openCase(page, /^Tomas Weber/);
    await expectScreen('Did my payment go through?');
    await press(page, /^Open the booking/);
    await expectScreen('Brass Tacks');
    await press(page, 'Back');
    await press(page, 'View account');
    await expectScreen('Joined');
    await press(page, 'Back');
    await sendReply('It did. Your booking is confirmed.');
    await expectScreen('Answered');
    await press(page, 'Close chat');
    await expect(page).toHaveURL('/support-inbox');
    await expect(page.getByRole('button', { name: /^Tomas Weber/ })).toBeHidden();
  });

  await test.step('open the console at 1280 px', async () => {
    await press(page, 'Back');
    await page.setViewportSize(DESKTOP);
    await press(page, 'Admin console');
    await expectScreen('Waiting for you');
  });

  await test.step('refund an order from its support chat', async () => {
    await press(page, /^Support inbox/);
    await openCase(page, /^Priya Nair/);
    await press(page, 'Take chat');
    await expectScreen('With Greta');
    await press(page, /^Open the order/);
    await expectScreen('Ticket 1 of 2');
    await press(page, /^Refund.*\$50\.00/);
    await page
      .getByRole('dialog')
      .getByRole('button', { name: /^Refund/ })
      .click();
    await expect(page.getByRole('button', { name: /^Refund/ })).toHaveCount(0);
    await expectScreen('Refunded');
    await press(page, 'Back');
    await sendReply('Both tickets are refunded.');
    await press(page, 'Close chat');
    await expect(page.getByRole('button', { name: 'Close chat' })).toBeHidden();
    await expectScreen('Both tickets are refunded.');
  });

  await test.step('approve an ID check', async () => {
    await getTab('ID checks').click();
    await openCase(page, /^Mara Lindgren/);
    await expectDrawn(page.getByAltText('ID photo'));
    await expectScreen('September 17, 1994');
    const recount = page.waitForRequest((request) => request.postData()?.includes('countQueues'), {
      timeout: 20_000,
    });
    await press(page, 'Approve');
    await recount;
    await expectScreen('Approved by Greta Holm');
  });

  await test.step('remove a reported message', async () => {
    await getTab('Reports').click();
    await openCase(page, /Hand the cash to my cousin/);
    await expectScreen('This message has a photo.');
    await press(page, 'Read their chat (this is logged)');
    await expectDrawn(page.getByRole('img', { name: 'Photo' }));
    await expectScreen('Reported · Cash Only');
    await press(page, 'Remove the message');
    await press(page.getByRole('dialog'), 'Remove the message');
    await expectScreen('Closed: taken down');
  });

  await test.step('decide a dispute', async () => {
    await getTab('Disputes').click();
    await openCase(page, /^Hana Sato and Half Set/);
    await getTab('50%').click();
    await page.getByLabel('Explanation for both sides').fill('Half of the set was played.');
    await expectScreen('$192.50');
    await press(page, 'Decide');
    await press(page, 'Confirm decision');
    await expectScreen('Support decided on a 50% refund');
  });

  await test.step('retry a failed payout', async () => {
    await getTab('Unsent money').click();
    await openCase(page, /Rooftop set/);
    await expectScreen('Retrying is safe.');
    await press(page, 'Retry $315.00');
    await expectScreen('Payout sent');
    expect(await world.standIns.payouts.receivedBy(payee.id)).toBe(31500);
  });

  await test.step('look a person up by email', async () => {
    await getTab('Look-up').click();
    await expectScreen('Find a person, booking or order');
    await page.getByRole('searchbox').fill(guest.email.toUpperCase());
    await press(page, 'Look up');
    await expect(page.getByRole('button', { name: /^Cellar Sessions.*Refunded/ })).toBeVisible();
    await expectScreen('Priya Nair');
  });

  await test.step('find the shift in the audit log', async () => {
    await getTab('Audit log').click();
    await openCase(page, /^Approved an ID check.*Greta Holm · Mara Lindgren/);
    await expectScreen('Reference');
  });
});
