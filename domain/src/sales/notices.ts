import type { Notices } from '../notifications/records';

export const salesNotices = {
  tierSoldOut: {
    topic: 'events',
    en: ['{{tier}} is sold out', 'Every {{tier}} ticket for {{title}} is gone.'],
    de: ['{{tier}} ist ausverkauft', 'Für {{title}} sind alle Tickets der Kategorie {{tier}} weg.'],
  },
} satisfies Notices;
