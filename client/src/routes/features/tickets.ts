import { ClaimTicketScreen } from '../../screens/tickets/ClaimTicketScreen';
import { EventTicketsScreen } from '../../screens/tickets/EventTicketsScreen';
import { MyTicketsScreen } from '../../screens/tickets/MyTicketsScreen';
import { OrderScreen } from '../../screens/tickets/order/OrderScreen';
import type { Routes } from '../Routes';

export type TicketsParams = {
  MyTickets: undefined;
  EventTickets: { eventId: string; orderId?: string };
  Order: { orderId: string };
  ClaimTicket: { ticketId: string; token: string };
};

export const ticketsRoutes: Routes<TicketsParams> = {
  MyTickets: { path: 'tickets', screen: MyTicketsScreen },
  EventTickets: { path: 'tickets/:eventId', screen: EventTicketsScreen },
  Order: { path: 'orders/:orderId', screen: OrderScreen },
  ClaimTicket: { path: 'claim/:ticketId/:token', screen: ClaimTicketScreen },
};
