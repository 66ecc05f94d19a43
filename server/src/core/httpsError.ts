import { commonRefusal, packDates, Refusal } from '@footlight/domain';
import { HttpsError, type FunctionsErrorCode } from 'firebase-functions/https';
import { logFailure } from './log';

const STATUS: Record<string, FunctionsErrorCode> = {
  signedOut: 'unauthenticated',
  notAllowed: 'permission-denied',
  notFound: 'not-found',
  malformed: 'invalid-argument',
  tooLarge: 'invalid-argument',
  tooFast: 'resource-exhausted',
  quotaExceeded: 'resource-exhausted',
  unexpected: 'internal',
};

export function toHttpsError(operation: string, error: unknown): HttpsError {
  if (!(error instanceof Refusal)) {
    logFailure(operation, error);
    return toHttpsError(operation, commonRefusal('unexpected'));
  }
  const { feature, reason, details, message } = error;
  return new HttpsError(
    STATUS[reason] ?? 'failed-precondition',
    message,
    packDates({ feature, reason, details }),
  );
}
