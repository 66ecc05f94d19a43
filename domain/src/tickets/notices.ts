import type { Notices } from '../notifications/records';

export const ticketsNotices = {
  ticketsReady: {
    topic: 'tickets',
    en: ['You’re going to {{title}}', '{{qty}} × {{tierName}}, ready to show at the door.'],
    de: ['Du bist bei {{title}} dabei', '{{qty}} × {{tierName}}, bereit für den Einlass.'],
  },
  ticketsVoided: {
    topic: 'tickets',
    en: [
      'Tickets for {{title}} were taken back',
      'No longer valid: {{qty}} × {{tierName}}. Any money goes back to whoever paid.',
    ],
    de: [
      'Tickets für {{title}} wurden storniert',
      'Nicht mehr gültig: {{qty}} × {{tierName}}. Wer bezahlt hat, bekommt das Geld zurück.',
    ],
  },
  ticketClaimed: {
    topic: 'tickets',
    en: ['Your friend has the ticket', 'Your ticket for {{title}} was claimed and has a new code.'],
    de: [
      'Dein Ticket ist angekommen',
      'Dein Ticket für {{title}} wurde angenommen und hat einen neuen Code.',
    ],
  },
  ticketEventChanged: {
    topic: 'tickets',
    en: [
      '{{title}} has a new date or venue',
      'It is now on {{startAt}} at {{venueName}}. Keep your tickets, or take a refund until it starts.',
    ],
    de: [
      '{{title}} hat einen neuen Termin oder Ort',
      'Neu: {{startAt}}, {{venueName}}. Behalte deine Tickets oder lass sie dir bis zum Beginn erstatten.',
    ],
  },
  ticketEventCancelled: {
    topic: 'tickets',
    en: ['{{title}} is cancelled', 'Your tickets are void. Whoever paid gets a full refund.'],
    de: [
      '{{title}} wurde abgesagt',
      'Deine Tickets sind ungültig. Wer bezahlt hat, bekommt alles zurück.',
    ],
  },
} satisfies Notices;
