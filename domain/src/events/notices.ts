import type { Notices } from '../notifications/records';

export const eventsNotices = {
  lineupInvited: {
    topic: 'events',
    en: ['Join the lineup of {{title}}?', 'You are invited to play on {{startAt}}.'],
    de: ['Ins Line-up von {{title}}?', 'Du bist eingeladen, am {{startAt}} aufzutreten.'],
  },
  lineupMoved: {
    topic: 'events',
    en: ['{{title}} has changed', 'It is now on {{startAt}} at {{place}}. Are you still in?'],
    de: ['{{title}} hat sich geändert', 'Neu: {{startAt}}, {{place}}. Bist du noch dabei?'],
  },
  lineupAccepted: {
    topic: 'events',
    en: ['An act said yes', 'They now show on the lineup of {{title}}.'],
    de: ['Ein Act hat zugesagt', 'Er steht jetzt im Line-up von {{title}}.'],
  },
  lineupDeclined: {
    topic: 'events',
    en: ["An act can't make it", 'See who is on the lineup of {{title}}.'],
    de: ['Ein Act hat abgesagt', 'Sieh nach, wer im Line-up von {{title}} steht.'],
  },
  lineupWithdrawn: {
    topic: 'events',
    en: ['Invitation withdrawn', 'You are no longer on the lineup of {{title}}.'],
    de: ['Einladung zurückgezogen', 'Du stehst nicht mehr im Line-up von {{title}}.'],
  },
  lineupCalledOff: {
    topic: 'events',
    en: ['{{title}} is off', 'The promoter called off the event on {{startAt}}.'],
    de: ['{{title}} fällt aus', 'Das Event am {{startAt}} wurde abgesagt.'],
  },
} satisfies Notices;
