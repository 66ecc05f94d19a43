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

interface CsvOptions {
  timeZone: string;
  language: Language;
  /** False for every page after the first. */
  hasHeader: boolean;
}

export function formatOrdersCsv(
  rows: SalesRow[],
  { timeZone, language, hasHeader }: CsvOptions,
): string {
  const { delimiter, decimalMark, formerUser, kinds, header } = DIALECTS[language];
  const digits = rows[0] ? currencyDigits(rows[0].currency) : 0;
  const formatAmount = (cents: number): string =>
    (cents / 10 ** digits).toFixed(digits).replace('.', decimalMark);
  const formatTime = (instant: Date): string =>
    new Date(minuteIn(instant, timeZone) * MINUTE).toISOString().slice(11, 16);
  const lines = rows.map((row) => [
    `${dayIn(row.soldAt, timeZone)} ${formatTime(row.soldAt)}`,
    row.buyerName ?? formerUser,
    row.tierName,
    row.isGuest ? kinds.guest : kinds.bought,
    row.qty,
    row.refundedQty,
    formatAmount(row.cents),
    formatAmount(row.refundedCents),
    formatAmount(row.cents - row.refundedCents),
    row.currency,
    row.id,
  ]);
  return stringify(hasHeader ? [header, ...lines] : lines, {
    delimiter,
    bom: hasHeader,
    escape_formulas: true,
    record_delimiter: 'windows',
    // Whichever mark a spreadsheet splits on, no part of a name becomes a cell of its own.
    quoted_match: /[,;\t\r\n]/,
  });
}
