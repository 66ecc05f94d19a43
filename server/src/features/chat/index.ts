import type { Feature } from '../../core/feature';
import { blockedPeople, setBlocked } from './blocking';
import { markRead } from './markRead';
import { openConversation } from './openConversation';
import { sendMessage } from './sendMessage';

export const chat: Feature<'chat'> = {
  handlers: { open: openConversation, send: sendMessage, markRead, setBlocked, blockedPeople },
};
