import type { Notices } from '../notifications/records';

export const verificationNotices = {
  identityApproved: {
    topic: 'account',
    en: ["You're verified", 'Your ID check passed, and your badge is on.'],
    de: ['Du bist verifiziert', 'Deine Ausweisprüfung war erfolgreich, dein Abzeichen ist aktiv.'],
  },
  identityRejected: {
    topic: 'account',
    en: ['Your ID check needs another try', '{{reason}}'],
    de: ['Deine Ausweisprüfung braucht einen neuen Versuch', '{{reason}}'],
  },
  identityRevoked: {
    topic: 'account',
    en: ['Your verification was revoked', '{{reason}}'],
    de: ['Deine Verifizierung wurde entzogen', '{{reason}}'],
  },
} satisfies Notices;
