import type { Notices } from '../notifications/records';

export const doorNotices = {
  doorStaffJoined: {
    topic: 'events',
    en: ['New door staff', 'Someone accepted your invitation to work the door at {{title}}.'],
    de: ['Neu im Einlassteam', 'Jemand hat deine Einladung zum Einlass bei {{title}} angenommen.'],
  },
} satisfies Notices;
