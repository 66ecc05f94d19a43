import { CheckoutScreen } from '../../screens/payments/CheckoutScreen';
import { EarningsScreen } from '../../screens/payments/EarningsScreen';
import { PaymentHistoryScreen } from '../../screens/payments/PaymentHistoryScreen';
import { ReceiptScreen } from '../../screens/payments/ReceiptScreen';
import type { CheckoutReturn } from '../../services/payments/checkout';
import type { Routes } from '../Routes';

/** `returned` is set in the address that a provider sends people back to. */
export type PaymentsParams = {
  Checkout: { kind: 'booking' | 'order'; id: string; returned?: CheckoutReturn };
  Earnings: { returned?: string } | undefined;
  PaymentHistory: undefined;
  Receipt: { paymentId: string };
};

export const paymentsRoutes: Routes<PaymentsParams> = {
  Checkout: { path: 'checkout/:kind/:id', screen: CheckoutScreen },
  Earnings: { path: 'earnings', screen: EarningsScreen },
  PaymentHistory: { path: 'payments', screen: PaymentHistoryScreen },
  Receipt: { path: 'payments/:paymentId', screen: ReceiptScreen },
};
