import { SEND_RETRY_DELAYS, type Outgoing, type Payment, type Purchase } from '@footlight/domain';
import { load } from '../../server/src/core/read';
import { sendPayouts, sendRefunds } from '../../server/src/features/payments/jobs';
import { receiveWebhook } from '../../server/src/features/payments/receiveWebhook';
import { chargeIdOf, webhookAbout } from '../standIns/money/LocalPayments';
import type { World } from './world';

/** Goes as far as the provider's page, and returns the payment's id. */
export async function startPayment(
  world: World,
  uid: string,
  { kind, id }: Purchase,
): Promise<string> {
  const returnUrl = `footlight://checkout/${kind}/${id}?returned=yes`;
  return (await world.call(uid, 'payments', 'createPayment', { kind, id, returnUrl })).id;
}

/** The payer finishes at the provider, and nothing tells the server yet. */
export function finishAtProvider(
  world: World,
  paymentId: string,
  outcome: 'paid' | 'failed' = 'paid',
): Promise<void> {
  return world.standIns.payments.finish(chargeIdOf(paymentId), outcome);
}

/** The payer finishes at the provider, and its webhook arrives. */
export async function finishPayment(
  world: World,
  paymentId: string,
  outcome?: 'paid' | 'failed',
): Promise<Payment> {
  await finishAtProvider(world, paymentId, outcome);
  await receiveWebhook(world, webhookAbout(chargeIdOf(paymentId)));
  return load(world.collection('payments').doc(paymentId));
}

export async function pay(
  world: World,
  uid: string,
  purchase: Purchase,
  outcome?: 'paid' | 'failed',
): Promise<Payment> {
  return finishPayment(world, await startPayment(world, uid, purchase), outcome);
}

export async function linkPayoutAccount(world: World, uid: string): Promise<void> {
  await world.standIns.payouts.link(uid);
  await world.call(uid, 'payments', 'confirmPayoutLink', {});
}

/** Moves the clock through every retry, so that what is due ends up sent or with support. */
export async function exhaustRetries(world: World): Promise<void> {
  for (const delay of [0, ...SEND_RETRY_DELAYS]) {
    world.advance(delay);
    await sendRefunds(world);
    await sendPayouts(world);
  }
}

/** Leaves a refund or payout as its last failed try would, without the errors that those tries log. */
export async function markFailed(
  world: World,
  name: 'refunds' | 'payouts',
  id: string,
): Promise<void> {
  const failed: Partial<Outgoing> = {
    state: 'failed',
    failures: SEND_RETRY_DELAYS.length + 1,
    dueAt: null,
  };
  await world.db.collection(name).doc(id).update(failed);
}
