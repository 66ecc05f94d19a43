import type { Routes } from '../Routes';

export type TicketsParams = {
  MyTickets: undefined;
  EventTickets: { eventId: string };
  Order: { orderId: string };
};

export const ticketsRoutes: Routes<TicketsParams> = {};
