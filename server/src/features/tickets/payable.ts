import { paymentsRefusal } from '@footlight/domain';
import type { Payable } from '../payments/payable';

/** No order can be placed yet, so nothing is due and no money is taken. */
export const orderPayable: Payable = {
  bill: () => Promise.reject(paymentsRefusal('nothingDue')),
  reads: () => [],
  settle: async (_context, _transaction, { paid }) =>
    new Map(paid.map(({ id }) => [id, 'tooLate'])),
};
