import type { Notices } from '../notifications/records';

export const supportNotices = {
  supportReplied: {
    topic: 'messages',
    en: ['Support replied', 'There is an answer in your support chat.'],
    de: ['Der Support hat geantwortet', 'In deinem Support-Chat wartet eine Antwort.'],
  },
  reportKept: {
    topic: 'account',
    en: ['We looked at your report', 'We found no breach of the terms. Thank you for telling us.'],
    de: [
      'Wir haben deine Meldung geprüft',
      'Wir haben keinen Verstoß gefunden. Danke für deinen Hinweis.',
    ],
  },
  reportUpheld: {
    topic: 'account',
    en: [
      'We acted on your report',
      'What you reported has been taken down. Thank you for telling us.',
    ],
    de: [
      'Wir haben auf deine Meldung reagiert',
      'Der gemeldete Inhalt wurde entfernt. Danke für deinen Hinweis.',
    ],
  },
  contentRemoved: {
    topic: 'account',
    en: [
      'Support took something down',
      '“{{excerpt}}” broke the terms. Write to us if you disagree.',
    ],
    de: [
      'Der Support hat etwas entfernt',
      '„{{excerpt}}“ verstößt gegen die Bedingungen. Schreib uns, wenn du das anders siehst.',
    ],
  },
} satisfies Notices;
