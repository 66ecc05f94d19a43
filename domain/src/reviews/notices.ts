import type { Notices } from '../notifications/records';

export const reviewsNotices = {
  reviewReceived: {
    topic: 'bookings',
    en: ['New review from {{customerName}}', '{{rating}} out of 5 stars. You can reply once.'],
    de: [
      'Neue Bewertung von {{customerName}}',
      '{{rating}} von 5 Sternen. Du kannst einmal antworten.',
    ],
  },
  reviewAnswered: {
    topic: 'bookings',
    en: ['{{stageName}} replied', 'Read the answer to your review.'],
    de: ['{{stageName}} hat geantwortet', 'Lies die Antwort auf deine Bewertung.'],
  },
} satisfies Notices;
