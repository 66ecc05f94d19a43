import { z } from 'zod';
import { after, HOUR, MINUTE } from '../core';

export const CODE_DIGITS = 6;
export const CODE_TRIES = 5;
export const CODE_LIFETIME = 10 * MINUTE;
export const RESEND_GAP = 30_000;
export const CODES_PER_HOUR = 5;

export const signInEmailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());

/** The digits in whatever was typed or pasted: `123 456`, or a whole line of the mail. */
export function codeDigitsIn(text: string): string {
  return text.normalize('NFKC').replace(/\D/g, '');
}

export const signInCodeSchema = z
  .string()
  .max(40)
  .transform(codeDigitsIn)
  .pipe(z.string().length(CODE_DIGITS));

/** How long an address must wait for another code, given its last ones, newest first. */
export function waitForNextCode(sentAt: Date[], now: Date): number {
  const left = (sent: Date | undefined, pause: number): number =>
    sent ? after(sent, pause).getTime() - now.getTime() : 0;
  return Math.max(0, left(sentAt[0], RESEND_GAP), left(sentAt[CODES_PER_HOUR - 1], HOUR));
}
