import { NotificationChoicesScreen } from '../../screens/notifications/NotificationChoicesScreen';
import { NotificationsScreen } from '../../screens/notifications/NotificationsScreen';
import type { Routes } from '../Routes';

export type NotificationsParams = {
  Notifications: undefined;
  NotificationChoices: undefined;
};

export const notificationsRoutes: Routes<NotificationsParams> = {
  Notifications: { path: 'notifications', screen: NotificationsScreen },
  NotificationChoices: { path: 'settings/notifications', screen: NotificationChoicesScreen },
};
