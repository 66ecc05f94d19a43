import { z } from 'zod';
import { action, idSchema, type Actions } from '../core';
import type { DoorTicket } from '../door/records';
import { MAX_TICKETS_AN_ORDER } from '../tickets/selling';

const MAX_EXPORT_PAGE_SIZE = 10_000;

export interface OrderTickets {
  tickets: DoorTicket[];
  /** The event's takings have left for the promoter, so no refund can start. */
  isPaidOut: boolean;
}

export const salesActions = {
  orderTickets: action<OrderTickets>()(z.object({ orderId: idSchema })),
  refund: action<{ qty: number; refundCents: number }>()(
    z.object({ orderId: idSchema, ticketIds: z.array(idSchema).min(1).max(MAX_TICKETS_AN_ORDER) }),
  ),
  /** Returns one page, newest first. Concatenating the pages' `csv` gives the file. */
  exportOrders: action<{ csv: string; nextCursor: string | null }>()(
    z.object({
      eventId: idSchema,
      language: z.enum(['en', 'de']),
      cursor: idSchema.nullish(),
      pageSize: z.int().min(1).max(MAX_EXPORT_PAGE_SIZE).default(MAX_EXPORT_PAGE_SIZE),
    }),
    30,
  ),
} satisfies Actions;
