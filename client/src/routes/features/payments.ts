import type { Routes } from '../Routes';

export type PaymentsParams = {
  Checkout: { kind: 'booking' | 'order'; id: string };
  Earnings: undefined;
  PaymentHistory: undefined;
  Receipt: { paymentId: string };
};

export const paymentsRoutes: Routes<PaymentsParams> = {};
