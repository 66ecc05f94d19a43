import { formatMoney } from '@footlight/domain';
import { Router } from 'express';
import { escapeHtml, page, type Site } from '../site';
import { webhookAbout, type Charge } from './LocalPayments';

const SHORT_DELAY_MS = 600;
const LATE_DELAY_MS = 20_000;

function chargeHtml({ description, amountCents, currency, state }: Charge): string {
  const amount = escapeHtml(formatMoney(amountCents, 'en-US', currency));
  const choices =
    state === 'paid'
      ? '<p>This is already paid.</p>'
      : `<button class="main" name="choice" value="pay">Pay ${amount}</button>
<button name="choice" value="decline">Decline</button>
<button name="choice" value="late">Pay late (${LATE_DELAY_MS / 1000} seconds)</button>`;
  return `<p>This page stands in for a payment provider. No money moves.</p>
<section>${escapeHtml(description)}<h2>${amount}</h2>
<form method="post">${choices}<button name="choice" value="leave">Back to Footlight</button></form></section>`;
}

export function paymentPage({ standIns: { payments }, addresses }: Site): Router {
  async function finish(gatewayId: string, state: 'paid' | 'failed'): Promise<void> {
    await payments.finish(gatewayId, state);
    // A webhook can be lost, here as anywhere: polling and the sweep make up for it.
    void fetch(addresses.functionUrl('paymentWebhook'), {
      method: 'POST',
      ...webhookAbout(gatewayId),
    }).catch(() => undefined);
  }

  return Router().all('/:gatewayId', async ({ method, params: { gatewayId }, body }, response) => {
    const charge = await payments.charge(gatewayId).catch(() => null);
    if (!charge) return void response.status(404).send(page('No such payment', ''));
    if (method !== 'POST') return void response.send(page('Test payment', chargeHtml(charge)));
    const choice = (body as { choice?: string } | undefined)?.choice;
    const isCancelled = choice === 'leave' && charge.state === 'pending';
    if (choice === 'decline' || isCancelled) await finish(gatewayId, 'failed');
    if (choice === 'pay' || choice === 'late') {
      const delay = choice === 'pay' ? SHORT_DELAY_MS : LATE_DELAY_MS;
      setTimeout(() => void finish(gatewayId, 'paid'), delay);
    }
    response.redirect(303, charge.returnUrl);
  });
}
