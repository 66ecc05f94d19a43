import type { Routes } from '../Routes';

export type NotificationsParams = {
  Notifications: undefined;
};

export const notificationsRoutes: Routes<NotificationsParams> = {};
