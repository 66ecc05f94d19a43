import { BlockedPeopleScreen } from '../../screens/chat/BlockedPeopleScreen';
import { ChatScreen } from '../../screens/chat/ChatScreen';
import { InboxScreen } from '../../screens/chat/InboxScreen';
import { StartChatScreen } from '../../screens/chat/StartChatScreen';
import type { Routes } from '../Routes';

export type ChatParams = {
  Inbox: undefined;
  Chat: { conversationId: string };
  StartChat: { actId?: string; bookingId?: string };
  BlockedPeople: undefined;
};

export const chatRoutes: Routes<ChatParams> = {
  BlockedPeople: { path: 'blocked', screen: BlockedPeopleScreen },
  Chat: { path: 'chats/:conversationId', screen: ChatScreen },
  Inbox: { path: 'inbox', screen: InboxScreen },
  StartChat: { path: 'new-chat', screen: StartChatScreen },
};
