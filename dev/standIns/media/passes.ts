import { MINUTE } from '@footlight/domain';
import { createHmac, randomBytes } from 'node:crypto';

const SECRET = randomBytes(32);
const LIFETIME = 15 * MINUTE;

const sign = (key: string, until: number): string =>
  createHmac('sha256', SECRET).update(`${key} ${until}`).digest('hex');

/** A query string that opens one private file for a while: an image tag can't send a token. */
export function issuePass(key: string): string {
  const until = Date.now() + LIFETIME;
  return `until=${until}&pass=${sign(key, until)}`;
}

export function isValidPass(key: string, { until, pass }: Record<string, unknown>): boolean {
  return Number(until) > Date.now() && pass === sign(key, Number(until));
}
