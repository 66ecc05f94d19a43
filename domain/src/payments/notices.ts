import type { Notices } from '../notifications/records';

export const paymentsNotices = {
  paymentTooLate: {
    topic: 'money',
    en: [
      'Your payment came too late',
      '{{title}} could no longer be confirmed, so {{amountCents}} is on its way back to you.',
    ],
    de: [
      'Deine Zahlung kam zu spät',
      '{{title}} ließ sich nicht mehr bestätigen. Du bekommst {{amountCents}} zurück.',
    ],
  },
  paymentAfterSellOut: {
    topic: 'money',
    en: [
      'Sold out before your payment arrived',
      'Your seats for {{title}} were no longer held, so {{amountCents}} is on its way back to you.',
    ],
    de: [
      'Ausverkauft, bevor deine Zahlung ankam',
      'Deine Plätze für {{title}} waren nicht mehr reserviert. Du bekommst {{amountCents}} zurück.',
    ],
  },
  paymentRepeated: {
    topic: 'money',
    en: [
      'You paid twice',
      '{{title}} was already paid, so {{amountCents}} is on its way back to you.',
    ],
    de: [
      'Du hast doppelt bezahlt',
      '{{title}} war schon bezahlt. Du bekommst {{amountCents}} zurück.',
    ],
  },
  paymentMismatched: {
    topic: 'money',
    en: [
      'Your payment did not match the price',
      '{{amountCents}} for {{title}} is on its way back to you.',
    ],
    de: [
      'Deine Zahlung passte nicht zum Preis',
      'Du bekommst {{amountCents}} für {{title}} zurück.',
    ],
  },
  refundSent: {
    topic: 'money',
    en: ['Refund sent', '{{amountCents}} for {{title}} went back to the way you paid.'],
    de: [
      'Erstattung gesendet',
      '{{amountCents}} für {{title}} gingen an dein Zahlungsmittel zurück.',
    ],
  },
  refundDelayed: {
    topic: 'money',
    en: [
      'Your refund is delayed',
      '{{amountCents}} for {{title}} could not be sent and is now with support.',
    ],
    de: [
      'Deine Erstattung verzögert sich',
      '{{amountCents}} für {{title}} ließen sich nicht senden. Der Fall liegt beim Support.',
    ],
  },
  payoutSent: {
    topic: 'money',
    en: ['Payout sent', '{{amountCents}} for {{title}} is on its way to your account.'],
    de: ['Auszahlung gesendet', '{{amountCents}} für {{title}} sind auf dem Weg zu deinem Konto.'],
  },
  payoutDelayed: {
    topic: 'money',
    en: [
      'Your payout is delayed',
      '{{amountCents}} for {{title}} could not be sent and is now with support.',
    ],
    de: [
      'Deine Auszahlung verzögert sich',
      '{{amountCents}} für {{title}} ließen sich nicht senden. Der Fall liegt beim Support.',
    ],
  },
  payoutNeedsAccount: {
    topic: 'money',
    en: ['{{amountCents}} is waiting for you', 'Link a payout account to be paid for {{title}}.'],
    de: [
      '{{amountCents}} warten auf dich',
      'Verknüpfe ein Auszahlungskonto, um dein Geld für {{title}} zu bekommen.',
    ],
  },
} satisfies Notices;
