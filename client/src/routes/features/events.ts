import type { Routes } from '../Routes';

export type EventsParams = {
  Events: undefined;
  EventDetail: { eventId: string };
  EventEditor: { eventId?: string } | undefined;
  EventOverview: { eventId: string };
  LineupInvitations: undefined;
};

export const eventsRoutes: Routes<EventsParams> = {};
