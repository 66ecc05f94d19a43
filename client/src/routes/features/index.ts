import { accountRoutes, type AccountParams } from './account';
import { actsRoutes, type ActsParams } from './acts';
import { adminRoutes, type AdminParams } from './admin';
import { bookingsRoutes, type BookingsParams } from './bookings';
import { calendarRoutes, type CalendarParams } from './calendar';
import { chatRoutes, type ChatParams } from './chat';
import { discoverRoutes, type DiscoverParams } from './discover';
import { doorRoutes, type DoorParams } from './door';
import { eventsRoutes, type EventsParams } from './events';
import { notificationsRoutes, type NotificationsParams } from './notifications';
import { paymentsRoutes, type PaymentsParams } from './payments';
import { salesRoutes, type SalesParams } from './sales';
import { supportRoutes, type SupportParams } from './support';
import { ticketsRoutes, type TicketsParams } from './tickets';
import { verificationRoutes, type VerificationParams } from './verification';

type AppParams = {
  Tabs: { screen: 'Discover' | 'Events' | 'Calendar' | 'Inbox' | 'Profile' } | undefined;
} & AccountParams &
  ActsParams &
  AdminParams &
  BookingsParams &
  CalendarParams &
  ChatParams &
  DiscoverParams &
  DoorParams &
  EventsParams &
  NotificationsParams &
  PaymentsParams &
  SalesParams &
  SupportParams &
  TicketsParams &
  VerificationParams;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- How React Navigation takes an app's types.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends AppParams {}
  }
}

export const routes = {
  ...accountRoutes,
  ...actsRoutes,
  ...adminRoutes,
  ...bookingsRoutes,
  ...calendarRoutes,
  ...chatRoutes,
  ...discoverRoutes,
  ...doorRoutes,
  ...eventsRoutes,
  ...notificationsRoutes,
  ...paymentsRoutes,
  ...salesRoutes,
  ...supportRoutes,
  ...ticketsRoutes,
  ...verificationRoutes,
};
