import type { Notices } from '../notifications/records';

export const chatNotices = {
  newMessage: {
    topic: 'messages',
    en: ['New message', '{{name}} wrote to you.'],
    de: ['Neue Nachricht', '{{name}} hat dir geschrieben.'],
  },
} satisfies Notices;
