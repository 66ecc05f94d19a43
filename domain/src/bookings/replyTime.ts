import { MINUTE } from '../core';

/** A moving average, so that the figure follows how an act behaves now. */
export function nextUsualReplyMinutes(
  usual: number | null,
  askedAt: Date,
  answeredAt: Date,
): number {
  const minutes = (answeredAt.getTime() - askedAt.getTime()) / MINUTE;
  return Math.max(1, Math.round(usual === null ? minutes : 0.75 * usual + 0.25 * minutes));
}
