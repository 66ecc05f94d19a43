import { z } from 'zod';

export const MAX_DISPLAY_NAME = 60;
export const LANGUAGES = ['en', 'de'] as const;

/** The roles that people may pick. Everyone is a Member, and only an operator makes an admin. */
export const TRADING_ROLES = ['entertainer', 'promoter'] as const;
export type TradingRole = (typeof TRADING_ROLES)[number];

const displayName = z.string().trim().min(1).max(MAX_DISPLAY_NAME);

/** Stored as `+12125550142`, or null when left empty. */
const phone = z
  .string()
  .max(40)
  .transform((text) => text.replace(/\(0\)|[\s()./-]/g, '').replace(/^00/, '+') || null)
  .pipe(
    z
      .string()
      .regex(/^\+\d{6,15}$/)
      .nullable(),
  );

export const personalDetailsSchema = z.object({ displayName, phone });

export const introductionSchema = z.object({
  displayName,
  acceptsTerms: z.boolean().refine((isAccepted) => isAccepted),
});
