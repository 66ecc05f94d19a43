import { LOGINS } from '../../dev/logins';
import { finishAtProvider } from '../../dev/world/payments';
import { addVerified } from '../../dev/world/people';
import { test } from '../support/browser';
import { addGig, addPlayedGig } from '../support/money';
import { capture } from './capture';

test('Checkout', async ({ world, open }) => {
  const { customer, booking } = await addGig(world, { stageName: 'Penny Ledger' });
  const page = await open(customer.id, `/checkout/booking/${booking.id}`);
  await page.waitForURL(/\/pay\//);
  await capture(page, 'checkout-test-provider');
  await page.goBack();
  await page.getByText('Waiting for your payment').waitFor();
  await capture(page, 'checkout-waiting');
  await finishAtProvider(world, `booking_${booking.id}_1`, 'failed');
  await page.getByText('Payment declined').waitFor();
  await capture(page, 'checkout-declined');
});

test('payments and a receipt', async ({ open }) => {
  const page = await open(LOGINS.member.id, '/payments');
  const refunded = page.getByRole('button', { name: /refunded/ }).first();
  await refunded.waitFor();
  await capture(page, 'payments');
  await refunded.click();
  await page.getByRole('heading', { name: 'Refunds', exact: true }).waitFor();
  await capture(page, 'receipt');
});

test('Earnings', async ({ open }) => {
  const page = await open(LOGINS.entertainer.id, '/earnings');
  await page.getByRole('heading', { name: 'Sent' }).waitFor();
  await capture(page, 'earnings');
  await page.getByRole('button', { name: /Sent / }).first().click();
  await capture(page, 'earnings-payout');
});

test('Earnings without an account', async ({ world, open }) => {
  const { act } = await addPlayedGig(world, { stageName: 'Penny Ledger' });
  const narrow = await open(act.id, '/earnings', {
    locale: 'de-DE',
    viewport: { width: 320, height: 700 },
  });
  await narrow.getByText('Noch kein Auszahlungskonto').waitFor();
  await capture(narrow, 'earnings-waiting-german');
  const empty = await open((await addVerified(world, 'promoter')).id, '/earnings');
  await empty.getByText('No earnings yet').waitFor();
  await capture(empty, 'earnings-empty');
});

test("support's queue of refunds and payouts", async ({ open }) => {
  const page = await open(LOGINS.admin.id, '/admin?section=money', {
    viewport: { width: 1280, height: 800 },
  });
  await page
    .getByRole('button', { name: /^Failed (refund|payout)/ })
    .last()
    .click();
  await capture(page, 'admin-money');
});
