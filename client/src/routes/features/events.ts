import { EventsScreen } from '../../screens/events/browse/EventsScreen';
import { EventDetailScreen } from '../../screens/events/detail/EventDetailScreen';
import { EventEditorScreen } from '../../screens/events/editor/EventEditorScreen';
import type { EditorStep } from '../../screens/events/editor/steps';
import { InvitationsScreen } from '../../screens/events/invitations/InvitationsScreen';
import { EventOverviewScreen } from '../../screens/events/overview/EventOverviewScreen';
import type { Routes } from '../Routes';

export type EventsParams = {
  Events: undefined;
  EventDetail: { eventId: string };
  EventEditor: { eventId?: string; step?: EditorStep; tierId?: string } | undefined;
  EventOverview: { eventId: string };
  LineupInvitations: undefined;
};

export const eventsRoutes: Routes<EventsParams> = {
  Events: { path: 'events', screen: EventsScreen },
  EventDetail: { path: 'events/:eventId', screen: EventDetailScreen },
  EventEditor: { path: 'promoter/editor', screen: EventEditorScreen },
  EventOverview: { path: 'promoter/events/:eventId', screen: EventOverviewScreen },
  LineupInvitations: { path: 'invitations', screen: InvitationsScreen },
};
