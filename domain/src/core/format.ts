import { getDateTimeFormat, getNumberFormat } from './intl';
import { formatMoney } from './money';
import type { Details } from './refusal';
import { DAY, dayIn, MINUTE, minuteIn, type Day, type Span } from './time';

/** Money and times in people's words. A zone left out is the reader's; another zone is named. */
export interface Format {
  locale: string;
  timeZone: string;
  /** $100.00 */
  money(cents: number, currency: string): string;
  /** $100, or $99.50 */
  price(cents: number, currency: string): string;
  number(value: number, options?: Intl.NumberFormatOptions): string;
  /** Sat, Jun 12 */
  date(instant: Date, zone?: string, parts?: Intl.DateTimeFormatOptions): string;
  day(day: Day, parts?: Intl.DateTimeFormatOptions): string;
  /** 6:00 PM */
  time(instant: Date, zone?: string): string;
  /** A time of day from minutes after midnight. */
  clock(minute: number): string;
  dateTime(instant: Date, zone?: string): string;
  /** Sat, Jun 12, 6:00 PM – 9:30 PM */
  span(span: Span, zone?: string): string;
  details(details: Details): Record<string, string>;
}

const DATE = { weekday: 'short', day: 'numeric', month: 'short' } as const;
const TIME = { hour: 'numeric', minute: '2-digit' } as const;

/** With `now`, a date outside the current year shows its year by default. */
export function createFormat(locale: string, timeZone: string, now?: Date): Format {
  const currentYear = now && dayIn(now, timeZone).slice(0, 4);
  const getDefaultParts = (day: Day): Intl.DateTimeFormatOptions =>
    currentYear && !day.startsWith(currentYear) ? { ...DATE, year: 'numeric' } : DATE;

  const formatInstant = (instant: Date, zone: string, parts: Intl.DateTimeFormatOptions): string =>
    getDateTimeFormat(locale, { ...parts, timeZone: zone }).format(instant);

  const format: Format = {
    locale,
    timeZone,
    money: (cents, currency) => formatMoney(cents, locale, currency),
    price: (cents, currency) => formatMoney(cents, locale, currency, true),
    number: (value, options) => getNumberFormat(locale, options).format(value),
    date: (instant, zone = timeZone, parts = getDefaultParts(dayIn(instant, zone))) =>
      formatInstant(instant, zone, parts),
    day: (day, parts = getDefaultParts(day)) => formatInstant(new Date(day), 'UTC', parts),
    time(instant, zone = timeZone) {
      const differs = minuteIn(instant, zone) !== minuteIn(instant, timeZone);
      return formatInstant(instant, zone, differs ? { ...TIME, timeZoneName: 'short' } : TIME);
    },
    clock: (minute) => formatInstant(new Date(minute * MINUTE), 'UTC', TIME),
    dateTime: (instant, zone) => `${format.date(instant, zone)}, ${format.time(instant, zone)}`,
    span({ startAt, endAt }, zone = timeZone) {
      const end = endAt.getTime() - startAt.getTime() < DAY ? format.time : format.dateTime;
      return `${format.date(startAt, zone)}, ${formatInstant(startAt, zone, TIME)} – ${end(endAt, zone)}`;
    },
    details(details) {
      const word = (name: string, value: Details[string]): string => {
        if (value instanceof Date) return format.dateTime(value, details.timeZone?.toString());
        if (typeof value === 'string') return value;
        return name.endsWith('Cents')
          ? format.money(value, String(details.currency))
          : format.number(value);
      };
      return Object.fromEntries(
        Object.entries(details).map(([name, value]) => [name, word(name, value)]),
      );
    },
  };
  return format;
}
