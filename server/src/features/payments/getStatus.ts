import { commonRefusal } from '@footlight/domain';
import type { Handler } from '../../core/feature';
import { findAttempts, progressOf } from './attempts';
import { settlePayment } from './settlePayment';

export const getStatus: Handler<'payments', 'getStatus'> = async (call, purchase) => {
  const { latest } = await findAttempts(call, purchase);
  if (!latest) throw commonRefusal('notFound');
  return progressOf(await settlePayment(call, latest));
};
