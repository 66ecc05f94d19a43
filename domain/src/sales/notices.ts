import type { Notices } from '../notifications/records';

export const salesNotices = {
  tierSoldOut: {
    topic: 'events',
    en: ['{{tier}} is sold out', 'Every {{tier}} ticket for {{title}} is gone.'],
    de: ['{{tier}} ist ausverkauft', 'Für {{title}} sind alle Tickets der Kategorie {{tier}} weg.'],
  },
  orderRefundedBySupport: {
    topic: 'events',
    en: [
      'Support refunded tickets for {{title}}',
      'Taken off your sales and your payout: {{qty}} × {{tierName}}.',
    ],
    de: [
      'Der Support hat Tickets für {{title}} erstattet',
      'Von Verkäufen und Auszahlung abgezogen: {{qty}} × {{tierName}}.',
    ],
  },
} satisfies Notices;
