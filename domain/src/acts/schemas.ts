import { z } from 'zod';
import { currencyDigits, parseAmount } from '../core';
import { ACT_LIMITS } from './limits';
import { ACT_CATEGORIES, type Service } from './records';

export const actDetailsSchema = z.object({
  stageName: z.string().trim().min(1).max(ACT_LIMITS.stageName),
  categories: z
    .array(z.enum(ACT_CATEGORIES))
    .min(1)
    .max(ACT_LIMITS.categories)
    .refine((chosen) => new Set(chosen).size === chosen.length),
  bio: z.string().trim().max(ACT_LIMITS.bio),
  travelRadiusKm: z.int().min(1).max(ACT_LIMITS.travelRadiusKm),
  gapMinutes: z.int().min(0).max(ACT_LIMITS.gapMinutes),
});

export function centsPerUnit(currency: string): number {
  return 10 ** currencyDigits(currency);
}

/** A rate as typed, in minor units. Null when it can't be read or is out of range. */
export function parseRate(text: string, locale: string, currency: string): number | null {
  const cents = parseAmount(text, locale, currency) ?? 0;
  const units = cents / centsPerUnit(currency);
  return units >= 1 && units <= ACT_LIMITS.rateUnits ? cents : null;
}

export type ServiceTerms = Omit<Service, 'id' | 'entertainerId'>;
export type TypedService = Omit<ServiceTerms, 'rateCents' | 'minHours'> & {
  rateCents: string;
  minHours: string;
};

export function serviceFormSchema(
  locale: string,
  currency: string,
): z.ZodType<ServiceTerms, TypedService> {
  return z.object({
    title: z.string().trim().min(1).max(ACT_LIMITS.serviceTitle),
    description: z.string().trim().max(ACT_LIMITS.serviceDescription),
    rateType: z.enum(['hourly', 'flat']),
    rateCents: z
      .string()
      .transform((text) => parseRate(text, locale, currency))
      .pipe(z.int()),
    minHours: z
      .string()
      .trim()
      .regex(/^(\d{1,2}([.,]\d{1,2})?)?$/)
      .transform((text) => (text ? Number(text.replace(',', '.')) : null))
      .pipe(z.number().positive().max(ACT_LIMITS.minHours).nullable()),
    active: z.boolean(),
  });
}
