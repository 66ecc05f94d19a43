import { paymentsRefusal, Refusal } from '@footlight/domain';
import { logFailure } from '../../core/log';

/** Turns a provider's failure into a refusal that tells the person to try again. */
export function askProvider<Answer>(question: Promise<Answer>): Promise<Answer> {
  return question.catch((error: unknown) => {
    if (error instanceof Refusal) throw error;
    logFailure('Asking the provider', error);
    throw paymentsRefusal('providerUnavailable');
  });
}
