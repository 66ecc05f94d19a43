import type { Feature } from '../../core/feature';
import { createPayment } from './createPayment';
import { getStatus } from './getStatus';
import { checkPayments, sendPayouts, sendRefunds } from './jobs';
import { confirmPayoutLink, startPayoutLink } from './linkPayoutAccount';
import { receiveWebhook } from './receiveWebhook';
import { retrySending } from './retrySending';

export const payments: Feature<'payments'> = {
  handlers: { createPayment, getStatus, startPayoutLink, confirmPayoutLink, retrySending },
  jobs: { checkPayments, sendRefunds, sendPayouts },
  webhooks: { paymentWebhook: receiveWebhook },
};
