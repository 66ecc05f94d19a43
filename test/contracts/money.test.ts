import { LocalPayments, webhookAbout } from '../../dev/standIns/money/LocalPayments';
import { LocalPayouts } from '../../dev/standIns/money/LocalPayouts';
import { testStack } from '../support/testStack';
import { describePaymentGateway } from './paymentGateway';
import { describePayoutGateway } from './payoutGateway';

const payments = new LocalPayments(testStack.url('standIns'));
const payouts = new LocalPayouts(testStack.url('standIns'));

describePaymentGateway('The stand-in', {
  gateway: payments,
  finish: (gatewayId, outcome) => payments.finish(gatewayId, outcome),
  webhookAbout: async (gatewayId) => webhookAbout(gatewayId),
  refundedCents: async (gatewayId) =>
    Object.values((await payments.charge(gatewayId)).refunds).reduce(
      (sum, cents) => sum + cents,
      0,
    ),
});

describePayoutGateway('The stand-in', {
  gateway: payouts,
  link: (userId) => payouts.link(userId),
  receivedBy: (userId) => payouts.receivedBy(userId),
});
