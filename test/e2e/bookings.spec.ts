import { after, DAY, dayIn, HOUR, shiftDay, weekdayOf } from '@footlight/domain';
import { addAct } from '../../dev/world/acts';
import { addBooking } from '../../dev/world/bookings';
import { addPerson, addVerified } from '../../dev/world/people';
import { load } from '../../server/src/core/read';
import { indexAct } from '../../server/src/features/discover/indexAct';
import { expect, test } from '../support/browser';
import { payAtProvider } from '../support/checkout';

const button = (page, name) => page.getByRole('button', { name, exact: typeof name === 'string' });
const amount = (page, name) => page.getByRole('group', { name, exact: true });
const shown = (page, text) => page.getByText(text).filter({ visible: true }).first();
const state = (page) => page.getByTestId('booking-state').filter({ visible: true });

function fridayAfterNext() {
  const today = dayIn(new Date(), 'America/New_York');
  return shiftDay(today, 12 - weekdayOf(today));
}

async function enterTimes(page, start, end) {
  await page.getByLabel('Start time').fill(start);
  await page.getByLabel('End time').fill(end);
}

/** 3.5 h at 100.00 an hour, starting so many days from now. */
async function arrange(world, stageName, days, bookingState = 'paid') {
  const [act, member] = await Promise.all([addAct(world, { stageName }), addPerson(world)]);
  const startAt = after(new Date(), days * DAY);
  const then = days > 1 ? world : world.at(after(startAt, -5 * DAY));
  const booking = await addBooking(then, {
    customerId: member.id,
    act,
    state: bookingState,
    startAt,
    endAt: after(startAt, 3.5 * HOUR),
  });
  return { act, member, booking, path: `/bookings/${booking.id}` };
}

async function refundsAtGateway(world, { paymentId }) {
  const { gatewayId } = await load(world.collection('payments').doc(paymentId));
  return Object.values((await world.standIns.payments.charge(gatewayId)).refunds);
}

test('a request outside availability is blocked @check-02', async ({ world, open }) => {
  const act = await addAct(world, {
    stageName: 'Friday Only',
    rules: [{ weekday: 5, startMin: 18 * 60, endMin: 23 * 60 }],
  });
  const page = await open(
    (await addPerson(world)).id,
    `/acts/${act.id}/request?day=${fridayAfterNext()}`,
  );
  await expect(shown(page, /6:00\sPM – 11:00\sPM/)).toBeVisible();
  await enterTimes(page, '22:00', '01:00');
  await button(page, 'Continue').click();
  await expect(page.getByRole('alert')).toContainText('Outside availability');
  await expect(page.getByLabel('End time')).toHaveValue('01:00');

  await button(page, /^9:00\sPM/).click();
  await expect(button(page, 'Continue · $220.00')).toBeVisible();
});

test('the price is broken down, and a request keeps its entries until it is sent @check-03', async ({
  world,
  open,
}) => {
  const act = await addAct(world, { stageName: 'Price Tag' });
  const page = await open((await addPerson(world)).id, `/acts/${act.id}`);
  await button(page, 'Request booking').click();
  await button(page, /^[A-Z][a-z]+ 20\d\d$/)
    .last()
    .click();
  await button(page, / 20, 20\d\d, has free time/).click();
  await enterTimes(page, '18:00', '21:30');
  for (const line of ['3.5 h × $100.00 $350.00', 'Service fee $35.00', 'Total $385.00']) {
    await expect(amount(page, line)).toBeVisible();
  }

  await button(page, /^Continue/).click();
  await page.getByLabel('Note (optional)').fill('<b>Disco</b>, call 212-555-0142');
  await button(page, /^Continue/).click();
  await expect(shown(page, 'Enter the venue or its street address.')).toBeVisible();
  await page.getByLabel('Venue or street address').fill('410 Alder Street');
  await button(page, 'Birthday').click();
  await button(page, /^Continue/).click();
  await button(page, 'Send request · $385.00').click();
  await expect(state(page)).toHaveText('Requested');
  await expect(shown(page, '<b>Disco</b>, call •••')).toBeVisible();
  await expect(amount(page, 'Total $385.00')).toBeVisible();
});

test('the act accepts, the member pays, and both calendars show it @check-04', async ({
  world,
  open,
}) => {
  const { act, member, path } = await arrange(world, 'Diary Date', 10, 'requested');
  const [theirs, mine] = await Promise.all([
    open(act.id, '/bookings?side=entertainer'),
    open(member.id, path),
  ]);
  await button(theirs, /Sam Carter/).click();
  await button(theirs, 'Accept · earn $315.00').click();
  await button(mine, 'Pay $385.00').click();
  await payAtProvider(mine);
  for (const [page, otherParty] of [
    [mine, /Diary Date/],
    [theirs, /Sam Carter/],
  ]) {
    await expect(state(page)).toHaveText('Paid');
    await page.goto('/calendar');
    await page.getByRole('tab', { name: 'Agenda' }).click();
    await expect(button(page, otherParty)).toBeVisible();
  }
});

test('cancelling three days ahead refunds half @check-05', async ({ world, open }) => {
  const { member, booking, path } = await arrange(world, 'Half Back', 3);
  const page = await open(member.id, path);
  await button(page, 'More actions').click();
  await button(page, /Cancel booking/).click();
  await expect(amount(page, 'Your refund $192.50')).toBeVisible();
  await button(page, 'Cancel and refund $192.50').click();
  await expect(state(page)).toHaveText('Cancelled');
  await expect(amount(page, 'Refund $192.50')).toBeVisible();
  await expect.poll(() => refundsAtGateway(world, booking)).toEqual([19250]);
});

test('a review updates the rating, and a second is refused @check-09', async ({ world, open }) => {
  const { act, member, path } = await arrange(world, 'Four Stars', -1);
  const page = await open(member.id, path);
  await button(page, 'Mark complete').click();
  await expect(state(page)).toHaveText('Completed');
  const otherDevice = await open(member.id, `${path}/review`);
  await otherDevice.getByRole('radio', { name: '1 star' }).click();

  await page.getByRole('radio', { name: '4 stars' }).click();
  await page.getByLabel('Your review (optional)').fill('Kept the floor full.');
  await button(page, 'Post review').click();
  await expect(page.getByRole('img', { name: '4 out of 5 stars' })).toBeVisible();
  await button(otherDevice, 'Post review').click();
  await expect(otherDevice.getByRole('alert')).toContainText(
    'You have already reviewed this booking.',
  );

  const profile = await open(act.id, `/acts/${act.id}`);
  await expect(shown(profile, /^4\.0/)).toBeVisible();
  await expect(shown(profile, '1 review')).toBeVisible();
  await button(profile, 'Reply').click();
  await profile.getByLabel('Your reply').fill('Come again!');
  await button(profile, 'Post reply').click();
  await expect(shown(page, 'Come again!')).toBeVisible();
});

test('when the act cancels first, the member is told why their own step failed and is offered others', async ({
  world,
  open,
}) => {
  const { act, member, booking, path } = await arrange(world, 'Cold Feet', 3);
  await indexAct(
    world,
    (await addAct(world, { stageName: 'Ready Steady', ratingAvg: 5, ratingCount: 50 })).id,
  );
  const page = await open(member.id, path);
  await button(page, 'More actions').click();
  await button(page, /Cancel booking/).click();
  await world.call(act.id, 'bookings', 'cancel', {
    bookingId: booking.id,
    shownRefundCents: 38500,
  });
  await button(page, /^Cancel and refund/).click();
  await expect(shown(page, 'This booking has been cancelled.')).toBeVisible();
  await button(page, 'Close').click();
  await expect(amount(page, 'Refund $385.00')).toBeVisible();
  await expect(page.getByRole('link', { name: /\$100/ }).first()).toBeVisible();
});

test('a reported problem is decided in the console, with the split shown first', async ({
  world,
  open,
}) => {
  const { member, booking, path } = await arrange(world, 'Early Exit', -1);
  const [page, desk] = await Promise.all([
    open(member.id, path),
    open((await addVerified(world, 'admin')).id, '/admin?section=disputes', {
      viewport: { width: 1280, height: 900 },
    }),
  ]);
  await button(page, 'More actions').click();
  await button(page, /Report a problem/).click();
  await button(page, 'Send to support').click();
  await expect(shown(page, 'Describe it in at least 10 characters.')).toBeVisible();
  await page.getByLabel('What went wrong?').fill('They left after two hours.');
  await button(page, 'Send to support').click();
  await expect(state(page)).toHaveText('Disputed');

  await button(desk, /Sam Carter and Early Exit/).click();
  await desk.getByLabel('Refund in percent').fill('40');
  for (const line of [
    'Refund to the customer $154.00',
    'Payout to the entertainer $189.00',
    'Footlight keeps $42.00',
  ]) {
    await expect(amount(desk, line)).toBeVisible();
  }
  await desk
    .getByLabel('Explanation for both sides')
    .fill('Two of three and a half hours were played.');
  await button(desk, 'Decide').click();
  await button(desk, 'Confirm decision').click();
  await expect(shown(page, 'Support decided on a 40% refund')).toBeVisible();
  await expect.poll(() => refundsAtGateway(world, booking)).toEqual([15400]);
});

test('a request on a date blocked since is accepted after unblocking it', async ({
  world,
  open,
}) => {
  const { act, booking, path } = await arrange(world, 'Day Off', 10, 'requested');
  const date = dayIn(booking.startAt, booking.timeZone);
  await world
    .collection('blockedDates')
    .doc(`${act.id}_${date}`)
    .set({ entertainerId: act.id, date, reason: null });
  const page = await open(act.id, path);

  await expect(shown(page, 'You have blocked this date.')).toBeVisible();
  await button(page, /^Unblock /).click();
  await button(page, 'Accept · earn $315.00').click();

  await expect(state(page)).toHaveText('Accepted');
});

test("the request form masks contact details in a service's text", async ({ world, open }) => {
  const act = await addAct(world, {
    stageName: 'Side Door',
    service: { title: 'Call 212-555-0142', description: 'Or write to act@example.com' },
  });
  const page = await open((await addPerson(world)).id, `/acts/${act.id}/request`);

  await expect(page.getByRole('radio')).toContainText('Call •••Or write to •••');
});

test('a start after midnight names its night', async ({ world, open }) => {
  const act = await addAct(world, { stageName: 'Small Hours' });
  const page = await open(
    (await addPerson(world)).id,
    `/acts/${act.id}/request?day=${fridayAfterNext()}`,
  );

  await enterTimes(page, '01:00', '03:00');

  await expect(shown(page, 'In the night from Thursday to Friday')).toBeVisible();
});
