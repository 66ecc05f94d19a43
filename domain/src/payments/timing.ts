import { after, DAY, HOUR, MINUTE } from '../core';

export const SEND_RETRY_DELAYS = [MINUTE, 5 * MINUTE, 30 * MINUTE, 2 * HOUR];

/** When to try a refund or payout again; null hands it to support. */
export function nextSendAt(failures: number, now: Date): Date | null {
  const delay = SEND_RETRY_DELAYS[failures - 1];
  return delay === undefined ? null : after(now, delay);
}

/** When to ask about an unfinished payment again: on every sweep at first, then ever more rarely. */
export function nextPaymentCheckAt(createdAt: Date, now: Date): Date | null {
  const age = now.getTime() - createdAt.getTime();
  if (age < 15 * MINUTE) return createdAt;
  return age < 14 * DAY ? after(now, age / 4) : null;
}
