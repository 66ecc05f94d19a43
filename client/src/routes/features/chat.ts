import type { Routes } from '../Routes';

export type ChatParams = {
  Inbox: undefined;
  Chat: { conversationId: string };
  StartChat: { actId?: string; bookingId?: string };
  BlockedPeople: undefined;
};

export const chatRoutes: Routes<ChatParams> = {};
