import type { AccountCollections } from './account/records';
import type { ActsCollections } from './acts/records';
import type { AdminCollections } from './admin/records';
import type { BookingsCollections } from './bookings/records';
import type { ChatCollections } from './chat/records';
import type { DiscoverCollections } from './discover/records';
import type { DoorCollections } from './door/records';
import type { EventsCollections } from './events/records';
import type { MaintenanceCollections } from './maintenance/records';
import type { NotificationsCollections } from './notifications/records';
import type { PaymentsCollections } from './payments/records';
import type { ReviewsCollections } from './reviews/records';
import type { SalesCollections } from './sales/records';
import type { SupportCollections } from './support/records';
import type { TicketsCollections } from './tickets/records';
import type { VerificationCollections } from './verification/records';

/** Every collection and its record. In a subcollection's name, `*` stands for the parent's id. */
export type Collections = AccountCollections &
  ActsCollections &
  AdminCollections &
  BookingsCollections &
  ChatCollections &
  DiscoverCollections &
  DoorCollections &
  EventsCollections &
  MaintenanceCollections &
  NotificationsCollections &
  PaymentsCollections &
  ReviewsCollections &
  SalesCollections &
  SupportCollections &
  TicketsCollections &
  VerificationCollections;

export type CollectionName = keyof Collections;
