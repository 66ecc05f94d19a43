import { Refusal } from '@footlight/domain';
import * as logger from 'firebase-functions/logger';
import { z } from 'zod';

const identifierSchema = z.string().regex(/^[A-Za-z_/-]{1,60}$/);
const statusCodeSchema = z.int().min(0).max(999);

/** An adapter can throw anything, so a field is kept only in a form that can't quote its request. */
const errorSchema = z.object({
  name: identifierSchema.optional().catch(undefined),
  code: identifierSchema.or(statusCodeSchema).optional().catch(undefined),
  message: z.string().catch(''),
  stack: z.string().catch(''),
});

const STACK_FRAME = /^ {4}at .*:\d+:\d+\)?$/;

/** Logs where `error` arose and not its message, which may quote an address, a name or a code. */
export function logFailure(operation: string, error: unknown): void {
  const { name, code, message, stack } = errorSchema.parse({
    ...Object(error),
    ...(error instanceof Error && { name: error.name, message: error.message, stack: error.stack }),
  });
  logger.write({
    severity: 'ERROR',
    message: `${operation} failed`,
    name,
    code: error instanceof Refusal ? error.reason : code,
    frames: stack
      .replace(message, '')
      .split('\n')
      .filter((line) => STACK_FRAME.test(line)),
  });
}
