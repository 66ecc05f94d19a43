import type { Notices } from '../notifications/records';

const topic = 'bookings';

export const bookingsNotices = {
  bookingRequested: {
    topic,
    en: [
      'New request from {{customerName}}',
      '{{serviceTitle}} on {{startAt}}. You would earn {{payoutCents}}.',
    ],
    de: [
      'Neue Anfrage von {{customerName}}',
      '{{serviceTitle}} am {{startAt}}. Du würdest {{payoutCents}} verdienen.',
    ],
  },
  bookingAccepted: {
    topic,
    en: ['{{stageName}} accepted', 'Pay {{totalCents}} by {{dueAt}} to confirm your booking.'],
    de: [
      '{{stageName}} hat zugesagt',
      'Zahle {{totalCents}} bis {{dueAt}}, um deine Buchung zu bestätigen.',
    ],
  },
  bookingDeclined: {
    topic,
    en: [
      '{{stageName}} declined',
      'Your request for {{startAt}} was declined. Nothing was charged.',
    ],
    de: [
      '{{stageName}} hat abgelehnt',
      'Deine Anfrage für {{startAt}} wurde abgelehnt. Es wurde nichts berechnet.',
    ],
  },
  bookingDisplaced: {
    topic,
    en: [
      '{{stageName}} is no longer free',
      'Another booking took {{startAt}}. See who else is free that day.',
    ],
    de: [
      '{{stageName}} ist nicht mehr frei',
      'Eine andere Buchung belegt {{startAt}}. Sieh nach, wer an dem Tag frei ist.',
    ],
  },
  bookingWithdrawn: {
    topic,
    en: ['{{customerName}} withdrew', 'The request for {{startAt}} is off, and the time is free.'],
    de: [
      '{{customerName}} hat zurückgezogen',
      'Die Anfrage für {{startAt}} entfällt, die Zeit ist frei.',
    ],
  },
  bookingRetracted: {
    topic,
    en: [
      '{{stageName}} had to cancel',
      'Nothing was charged for {{startAt}}. See who else is free that day.',
    ],
    de: [
      '{{stageName}} musste absagen',
      'Für {{startAt}} wurde nichts berechnet. Sieh nach, wer an dem Tag frei ist.',
    ],
  },
  bookingUnanswered: {
    topic,
    en: ['Request expired', 'The request to {{stageName}} for {{startAt}} got no answer in time.'],
    de: [
      'Anfrage abgelaufen',
      'Die Anfrage an {{stageName}} für {{startAt}} wurde nicht rechtzeitig beantwortet.',
    ],
  },
  bookingUnpaid: {
    topic,
    en: [
      'Booking expired',
      "{{serviceTitle}} on {{startAt}} wasn't paid in time, so the time is free again.",
    ],
    de: [
      'Buchung abgelaufen',
      '{{serviceTitle}} am {{startAt}} wurde nicht rechtzeitig bezahlt. Die Zeit ist wieder frei.',
    ],
  },
  bookingPaid: {
    topic,
    en: ['Booking confirmed', '{{stageName}} plays for {{customerName}} on {{startAt}}.'],
    de: ['Buchung bestätigt', '{{stageName}} tritt am {{startAt}} für {{customerName}} auf.'],
  },
  bookingCancelledByCustomer: {
    topic,
    en: [
      '{{customerName}} cancelled',
      'The gig on {{startAt}} is off. Your share is {{earnedCents}}.',
    ],
    de: [
      '{{customerName}} hat storniert',
      'Der Auftritt am {{startAt}} entfällt. Dein Anteil: {{earnedCents}}.',
    ],
  },
  bookingCancelledByAct: {
    topic,
    en: [
      '{{stageName}} had to cancel',
      'You get all {{refundedCents}} back. See who else is free on {{startAt}}.',
    ],
    de: [
      '{{stageName}} musste absagen',
      'Du bekommst die vollen {{refundedCents}} zurück. Sieh nach, wer am {{startAt}} frei ist.',
    ],
  },
  bookingReviewWanted: {
    topic,
    en: [
      'How was {{stageName}}?',
      'Your booking is complete. A review helps the next host choose.',
    ],
    de: [
      'Wie war {{stageName}}?',
      'Deine Buchung ist abgeschlossen. Eine Bewertung hilft anderen bei der Wahl.',
    ],
  },
  bookingCompleted: {
    topic,
    en: ['Gig complete', 'You earned {{earnedCents}} playing for {{customerName}}.'],
    de: ['Auftritt abgeschlossen', 'Du hast bei {{customerName}} {{earnedCents}} verdient.'],
  },
  bookingDisputed: {
    topic,
    en: [
      'A problem was reported',
      'Support will look at the gig on {{startAt}}. The payout waits until then.',
    ],
    de: [
      'Ein Problem wurde gemeldet',
      'Der Support prüft den Auftritt am {{startAt}}. Die Auszahlung wartet so lange.',
    ],
  },
  bookingDecidedForCustomer: {
    topic,
    en: [
      'Support has decided',
      'Your refund for the booking with {{stageName}} is {{refundedCents}}.',
    ],
    de: [
      'Der Support hat entschieden',
      'Deine Erstattung für die Buchung mit {{stageName}}: {{refundedCents}}.',
    ],
  },
  bookingDecidedForAct: {
    topic,
    en: ['Support has decided', 'Your payout for the gig on {{startAt}} is {{earnedCents}}.'],
    de: [
      'Der Support hat entschieden',
      'Deine Auszahlung für den Auftritt am {{startAt}}: {{earnedCents}}.',
    ],
  },
  bookingReplyDue: {
    topic,
    en: ['{{customerName}} is waiting', 'Answer by {{dueAt}}, or the request expires.'],
    de: ['{{customerName}} wartet', 'Antworte bis {{dueAt}}, sonst läuft die Anfrage ab.'],
  },
  bookingPaymentDue: {
    topic,
    en: ["Don't lose {{stageName}}", 'Pay {{totalCents}} by {{dueAt}}, or the time is released.'],
    de: [
      'Sichere dir {{stageName}}',
      'Zahle {{totalCents}} bis {{dueAt}}, sonst wird die Zeit freigegeben.',
    ],
  },
  bookingShowSoon: {
    topic,
    en: ['Nearly show time', '{{stageName}} plays for {{customerName}} on {{startAt}}.'],
    de: ['Bald ist Showtime', '{{stageName}} tritt am {{startAt}} für {{customerName}} auf.'],
  },
  bookingWrapUp: {
    topic,
    en: [
      'How did it go with {{stageName}}?',
      'Mark the booking complete, or report a problem by {{dueAt}}.',
    ],
    de: [
      'Wie lief es mit {{stageName}}?',
      'Schließe die Buchung ab oder melde bis {{dueAt}} ein Problem.',
    ],
  },
} satisfies Notices;
