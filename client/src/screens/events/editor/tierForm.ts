import {
  dayIn,
  daySchema,
  instantAt,
  maxTicketPriceCents,
  minuteIn,
  parseAmount,
  tierDetailsSchema,
  type Day,
  type Format,
  type LiveEvent,
  type TicketTier,
  type TierDetailsInput,
} from '@footlight/domain';
import { z } from 'zod';

export interface TierForm {
  name: string;
  price: string;
  quantity: string;
  /** Null sells until the event ends. */
  deadline: { day: Day | null; minute: number | null } | null;
}

export function deadlineAt(instant: Date, timeZone: string): TierForm['deadline'] {
  return { day: dayIn(instant, timeZone), minute: minuteIn(instant, timeZone) };
}

export function tierFormOf(
  event: LiveEvent,
  tier: TicketTier | undefined,
  format: Format,
): TierForm {
  if (!tier) return { name: '', price: '', quantity: '', deadline: null };
  return {
    name: tier.name,
    price: format.price(tier.priceCents, tier.currency),
    quantity: String(tier.quantity),
    deadline: tier.salesEndAt < event.endAt ? deadlineAt(tier.salesEndAt, event.timeZone) : null,
  };
}

export function tierFormSchema(
  event: LiveEvent,
  locale: string,
): z.ZodType<TierDetailsInput, TierForm> {
  const { name, priceCents, quantity } = tierDetailsSchema.shape;
  const deadline = z
    .object({
      day: z.string().nullable().pipe(daySchema),
      minute: z.number().nullable().pipe(z.number()),
    })
    .transform(({ day, minute }) => instantAt(day, minute, event.timeZone))
    .pipe(z.date().max(event.endAt));
  return z
    .object({
      name,
      price: z
        .string()
        .transform((text) => parseAmount(text, locale, event.currency))
        .pipe(priceCents.max(maxTicketPriceCents(event.currency))),
      quantity: z
        .string()
        .transform((text) => Number(text.replace(/[.,\s](?=\d{3})/g, '')))
        .pipe(quantity),
      deadline: deadline.nullable(),
    })
    .transform(({ price, deadline: salesEndAt, ...tier }) => ({
      ...tier,
      priceCents: price,
      salesEndAt: salesEndAt?.toISOString(),
    }));
}
