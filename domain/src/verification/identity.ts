import { z } from 'zod';
import type { Day } from '../core';

export const MINIMUM_AGE = 18;
export const MAX_LEGAL_NAME = 100;
export const MAX_DECISION_REASON = 300;

export const legalNameSchema = z.string().trim().min(2).max(MAX_LEGAL_NAME);
export const birthDateSchema = z.iso.date().regex(/^(19|20)/);
export const decisionReasonSchema = z.string().trim().min(3).max(MAX_DECISION_REASON);

/** Someone born on 29 February comes of age on 1 March. */
export function isOfAge(dob: Day, today: Day): boolean {
  return `${Number(dob.slice(0, 4)) + MINIMUM_AGE}${dob.slice(4)}` <= today;
}
