import * as logger from 'firebase-functions/logger';

/** Logs where an error arose and not its message, which may quote an address, a name or a code. */
export function logFailure(work: string, error: unknown): void {
  const { name, code, stack } = Object(error) as Partial<Error> & { code?: unknown };
  const frames = stack?.split('\n').filter((line) => /^\s+at /.test(line));
  logger.write({ severity: 'ERROR', message: `${work} failed`, name, code, frames });
}
