import type { Details } from '../core';

export interface AppNotification {
  id: string;
  userId: string;
  kind: string;
  details: Details;
  /** The screen it opens, as a link's path: `/bookings/abc`. */
  path: string;
  readAt: Date | null;
  /** Set by the trigger that pushes it. */
  pushedAt?: Date;
  createdAt: Date;
}

/** Its id is a hash of the token. Nobody but the server reads it. */
export interface PushDevice {
  id: string;
  userId: string;
  token: string;
  timeZone: string;
  /** Known only to the device, which ends the registration with it. */
  registrationId: string;
  registeredAt: Date;
}

export const NOTICE_TOPICS = [
  'bookings',
  'messages',
  'tickets',
  'events',
  'money',
  'account',
] as const;
export type NoticeTopic = (typeof NOTICE_TOPICS)[number];

/** A title and a body with `{{detail}}` gaps. They live here because the app and pushes share them. */
export interface NoticeWording {
  topic: NoticeTopic;
  en: [title: string, body: string];
  de: [title: string, body: string];
}

export type Notices = Record<string, NoticeWording>;

export interface NotificationsCollections {
  notifications: AppNotification;
  pushDevices: PushDevice;
}
