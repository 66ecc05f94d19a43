import {
  currencyDigits,
  dayIn,
  MINUTE,
  minuteIn,
  type Language,
  type SalesRow,
} from '@footlight/domain';
import { stringify } from 'csv-stringify/sync';

// A German spreadsheet splits on semicolons and reads a comma as the decimal mark.
const DIALECTS = {
  en: {
    delimiter: ',',
    decimalMark: '.',
    formerUser: 'Former user',
    kinds: { bought: 'Bought', guest: 'Guest list' },
    header: [
      'Time',
      'Name',
      'Tier',
      'Kind',
      'Tickets',
      'Tickets refunded',
      'Gross',
      'Refunded',
      'Net',
      'Currency',
      'Order',
    ],
  },
  de: {
    delimiter: ';',
    decimalMark: ',',
    formerUser: 'Ehemaliges Mitglied',
    kinds: { bought: 'Gekauft', guest: 'Gästeliste' },
    header: [
      'Zeit',
      'Name',
      'Kategorie',
      'Art',
      'Tickets',
      'Tickets erstattet',
      'Brutto',
      'Erstattet',
      'Netto',
      'Währung',
      'Bestellung',
    ],
  },
} satisfies Record<Language, object>;

/** Times are the venue's. */
export function ordersCsv(rows: SalesRow[], timeZone: string, language: Language): string {
  const { delimiter, decimalMark, formerUser, kinds, header } = DIALECTS[language];
  const digits = rows[0] ? currencyDigits(rows[0].currency) : 0;
  const amount = (cents: number): string =>
    (cents / 10 ** digits).toFixed(digits).replace('.', decimalMark);
  const clock = (instant: Date): string =>
    new Date(minuteIn(instant, timeZone) * MINUTE).toISOString().slice(11, 16);
  const lines = rows.map((row) => [
    `${dayIn(row.soldAt, timeZone)} ${clock(row.soldAt)}`,
    row.buyerName ?? formerUser,
    row.tierName,
    row.isGuest ? kinds.guest : kinds.bought,
    row.qty,
    row.refundedQty,
    amount(row.cents),
    amount(row.refundedCents),
    amount(row.cents - row.refundedCents),
    row.currency,
    row.id,
  ]);
  return stringify([header, ...lines], {
    delimiter,
    bom: true,
    escape_formulas: true,
    record_delimiter: 'windows',
    // Whichever mark a spreadsheet splits on, no part of a name becomes a cell of its own.
    quoted_match: /[,;\t\r\n]/,
  });
}
