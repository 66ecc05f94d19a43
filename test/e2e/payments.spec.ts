import { finishAtProvider, linkPayoutAccount, markFailed } from '../../dev/world/payments';
import { addVerified } from '../../dev/world/people';
import { list, load } from '../../server/src/core/read';
import { sendPayout } from '../../server/src/features/payments/sendPayout';
import { expect, test } from '../support/browser';
import { payAtProvider } from '../support/checkout';
import { addGig, addPlayedGig } from '../support/money';

const stageName = 'Penny Ledger';
const shown = (page, text) => page.getByText(text).filter({ visible: true });

test('a declined payment is tried again, and ends on the booking with a receipt', async ({
  world,
  open,
}) => {
  const { customer, booking, stateNow } = await addGig(world, { stageName });
  const page = await open(customer.id, `/checkout/booking/${booking.id}`);
  await payAtProvider(page, 'failed');
  await expect(page.getByRole('heading', { name: 'Payment declined' })).toBeVisible();
  expect(await stateNow()).toBe('accepted');

  await page.getByRole('button', { name: 'Try again · $385.00' }).click();
  await payAtProvider(page);
  await expect(page).toHaveURL(new RegExp(`/bookings/${booking.id}`));
  expect(await stateNow()).toBe('paid');

  await page.goto('/payments');
  await page.getByRole('button', { name: /Penny Ledger.*\$385\.00/ }).click();
  await expect(page.getByRole('group', { name: 'Service fee $35.00' })).toBeVisible();
});

test('the webhook settles a payment after the app has gone', async ({ world, open, request }) => {
  const { customer, booking, stateNow } = await addGig(world, { stageName });
  const page = await open(customer.id, `/checkout/booking/${booking.id}`);
  await page.waitForURL(/\/pay\//);
  const providerUrl = page.url();
  await page.close();
  await request.post(providerUrl, { form: { choice: 'pay' }, maxRedirects: 0 });
  await expect.poll(stateNow).toBe('paid');
});

test("the browser's Back waits, and money that comes too late is explained and refunded", async ({
  world,
  open,
}) => {
  const { customer, booking } = await addGig(world, { stageName });
  const page = await open(customer.id, `/checkout/booking/${booking.id}`);
  await page.waitForURL(/\/pay\//);
  await page.goBack();
  await expect(page.getByRole('heading', { name: 'Waiting for your payment' })).toBeVisible();

  await world.call(customer.id, 'bookings', 'withdraw', { bookingId: booking.id });
  await finishAtProvider(world, `booking_${booking.id}_1`);
  await expect(shown(page, 'The payment came too late. $385.00 goes back')).toBeVisible();
  await page.getByRole('button', { name: 'See the refund' }).click();
  await expect(page.getByRole('group', { name: 'Paid after refunds $0.00' })).toBeVisible();
});

test('a payout waits visibly, and goes when an account is linked', async ({ world, open }) => {
  const { act, payoutId } = await addPlayedGig(world, { stageName });
  await sendPayout(world, payoutId);
  const page = await open(act.id, '/earnings');
  await page.getByRole('button', { name: /Waiting for a payout account/ }).click();
  await expect(page.getByRole('group', { name: 'Commission -$35.00' })).toBeVisible();
  await page.getByRole('button', { name: 'Close' }).click();

  await page.getByRole('button', { name: 'Link a payout account' }).click();
  await page.getByRole('button', { name: 'Link this account' }).click();
  await expect(page.getByRole('button', { name: /\$315\.00.*Sent / })).toBeVisible();
  await expect(shown(page, 'Test Bank •• 4321')).toBeVisible();
  expect(await world.standIns.payouts.receivedBy(act.id)).toBe(31500);
});

test('the earnings total includes payouts beyond the first query limit', async ({
  world,
  open,
}) => {
  const { act, payoutId } = await addPlayedGig(world, { stageName });
  await linkPayoutAccount(world, act.id);
  await sendPayout(world, payoutId);
  const payouts = world.collection('payouts');
  const sentPayout = await load(payouts.doc(payoutId));
  const batch = world.db.batch();
  for (let index = 1; index <= 249; index++)
    batch.set(payouts.doc(`${payoutId}-${index}`), sentPayout);
  await batch.commit();

  const page = await open(act.id, '/earnings');

  // 250 payouts of $315.00.
  await expect(shown(page, '$78,750.00').first()).toBeVisible();
});

test('support retries a failed payout and a failed refund from its queue', async ({
  world,
  open,
}) => {
  const { act, payoutId } = await addPlayedGig(world, {
    stageName,
    service: { title: 'Harbour set' },
  });
  await linkPayoutAccount(world, act.id);
  await markFailed(world, 'payouts', payoutId);
  const agent = await addVerified(world, 'admin');
  const page = await open(agent.id, '/admin?section=money', {
    viewport: { width: 1280, height: 800 },
  });
  await page.getByRole('button', { name: /Harbour set/ }).click();
  await page.getByRole('button', { name: 'Retry $315.00' }).click();
  await expect(shown(page, 'Payout sent')).toBeVisible();
  expect(await world.standIns.payouts.receivedBy(act.id)).toBe(31500);

  const { customer, booking } = await addGig(world, {
    stageName,
    state: 'paid',
    service: { rateCents: 12300 },
  });
  await world.standIns.payments.disturb({ method: 'refund', mode: 'fail', about: booking.id });
  await world.call(customer.id, 'bookings', 'cancel', {
    bookingId: booking.id,
    shownRefundCents: 47355,
  });
  const [refund] = await list(world.collection('refunds').where('payerId', '==', customer.id));
  await markFailed(world, 'refunds', refund.id);
  await page.getByRole('button', { name: /^Failed refund.*\$473\.55/ }).click();
  await expect(shown(page, 'The payment: Penny Ledger')).toBeVisible();
  await page.getByRole('button', { name: 'Retry $473.55' }).click();
  await expect(shown(page, 'It failed again')).toBeVisible();
  await page.getByRole('button', { name: 'Look up who is owed' }).click();
  await expect(shown(page, customer.email)).toBeVisible();
});
